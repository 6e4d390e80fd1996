import { expect } from '@playwright/test';

import { captureScreen, createSeedSession } from './capture';
import { locateButton, locateText, pressButton } from '../../e2e/support/actions';
import { createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';

const launchLink = 'tenfold://profile';

test('profile', async ({ openApp }) => {
  const page = await openApp({
    user: await createSeedSession('customer'),
    launchLink,
    permissions: { notifications: 'granted' },
  });
  await expect(locateButton(page, 'Edit name and phone')).toBeVisible();
  await captureScreen(page, 'profile');

  await pressButton(page, 'Edit name and phone');
  await captureScreen(page, 'profile-edit');
  await pressButton(page, 'Back');

  await pressButton(page, /^Language/);
  await captureScreen(page, 'profile-language');
});

test('profile-staff', async ({ openApp }) => {
  const page = await openApp({
    user: await createSeedSession('staff'),
    launchLink,
    permissions: { notifications: 'denied' },
  });
  await expect(locateButton(page, /^Open Settings/)).toBeVisible();
  await captureScreen(page, 'profile-staff-permission-denied');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out');
});

test('delete-account', async ({ openApp }) => {
  const { customer } = await createFixture({
    pointsBalance: 123_450,
    voucherPointsCost: 1000,
    giftCardCents: 5000,
    booking: { status: 'confirmed', startsInMin: 180 },
  });
  const page = await openApp({ user: customer, launchLink });
  await pressButton(page, 'Delete account');
  await expect(locateText(page, '123,450 points')).toBeVisible();
  await captureScreen(page, 'delete-account');

  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirm');
});

test('inbox', async ({ openApp }) => {
  const page = await openApp({ user: await createSeedSession('customer'), launchLink: 'tenfold://inbox' });
  await expect(locateButton(page, 'Mark all as read')).toBeVisible();
  await captureScreen(page, 'inbox');
});

test('inbox-empty', async ({ openApp }) => {
  const page = await openApp({ user: (await createFixture()).staff, launchLink: 'tenfold://inbox' });
  await expect(locateText(page, "You're all caught up")).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});
