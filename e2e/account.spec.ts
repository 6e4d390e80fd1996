import { expect } from '@playwright/test';

import { fillField, locateButton, locateText, pressButton, signIn } from './support/actions';
import { callApi, createFixture } from './support/devServer';
import { test } from './support/test';

const launchLink = 'tenfold://profile';

test('acceptance check 12: a deleted account is signed out and cannot sign in', async ({ openApp }) => {
  const { customer } = await createFixture({ pointsBalance: 1200 });
  const page = await openApp({ user: customer, launchLink });

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(locateText(page, 'Your account has been deleted')).toBeVisible();
  await signIn(page, customer.email);

  await expect(locateText(page, /^This account has been deleted/)).toBeVisible();
});

test('signing out revokes the session', async ({ openApp }) => {
  const { staff } = await createFixture();
  const page = await openApp({ user: staff });

  await pressButton(page, 'Profile');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');

  await expect(locateButton(page, 'Send me a code')).toBeVisible();
  await expect(callApi('GET /me', { user: staff })).rejects.toThrow('401');
});

test('a typed phone number appears in the profile in its standard form', async ({ openApp }) => {
  const { customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink });

  await pressButton(page, 'Edit name and phone');
  await fillField(page, 'Phone (optional)', '+1 512.555.0199');
  await pressButton(page, 'Save');

  await expect(locateText(page, /\(512\) 555-0199/)).toBeVisible();
});

test('the selected language is stored on the account', async ({ openApp }) => {
  const { customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink });

  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();

  await expect.poll(() => callApi('GET /me', { user: customer })).toMatchObject({ language: 'vi' });
});
