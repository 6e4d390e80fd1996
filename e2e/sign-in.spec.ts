import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { fillField, locateButton, pressButton, signIn } from './support/actions';
import { callApi, createFixture } from './support/devServer';
import { test } from './support/test';

test('a new customer signs up with an e-mailed code and a display name', async ({ openApp }) => {
  const page = await openApp();

  await signIn(page, `${randomUUID()}@example.com`);
  await fillField(page, 'Your name', 'Maya Reyes');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('tab', { name: 'Try-On' })).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ openApp }) => {
  const { customer } = await createFixture();
  await callApi('DELETE /auth/session', { user: customer });

  const page = await openApp({ user: customer });

  await expect(locateButton(page, 'Send me a code')).toBeVisible();
});
