import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { captureScreen } from './capture';
import { fillField, locateText, pressButton, signIn } from '../../e2e/support/actions';
import { test } from '../../e2e/support/test';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await expect(locateText(page, 'Great nails that pay you back')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.context().setOffline(true);
  await expect(locateText(page, /You're offline/)).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('verify-code', async ({ openApp }) => {
  const page = await openApp();
  await fillField(page, 'E-mail address', 'maya@example.com');
  await pressButton(page, 'Send me a code');
  await fillField(page, '6-digit code', '482');
  await captureScreen(page, 'verify-code');

  await fillField(page, '6-digit code', '482913');
  await expect(locateText(page, /That code isn't right/)).toBeVisible();
  await captureScreen(page, 'verify-code-failed');
});

test('complete-profile', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, `${randomUUID()}@example.com`);
  await expect(locateText(page, 'Welcome to Tenfold')).toBeVisible();
  await captureScreen(page, 'complete-profile');
});
