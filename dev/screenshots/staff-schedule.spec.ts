import { expect } from '@playwright/test';

import { captureScreen, createSeedSession } from './capture';
import { locateButton, locateText, pressButton } from '../../e2e/support/actions';
import { callApi, createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';

test('today', async ({ openApp }) => {
  const page = await openApp({
    user: await createSeedSession('staff'),
    permissions: { notifications: 'granted' },
  });
  await expect(locateButton(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'today');

  await pressButton(page, /requests?, Needs your answer/);
  await captureScreen(page, 'booking-requests');
  await locateButton(page, 'Decline').first().click();
  await captureScreen(page, 'booking-decline');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add walk-in');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'guest-booking');
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await expect(locateText(page, /You're offline/)).toBeVisible();
  await captureScreen(page, 'today-offline');
});

test('today-empty', async ({ openApp }) => {
  const page = await openApp({ user: (await createFixture()).staff });
  await expect(locateText(page, 'No bookings this day')).toBeVisible();
  await captureScreen(page, 'today-empty');

  await pressButton(page, 'Not now');
  await pressButton(page, /change date/);
  await pressButton(page, 'Next month');
  await page.getByRole('radio', { name: 'Wednesday' }).last().click();
  await expect(locateText(page, 'No bookings this day')).toBeVisible();
  await captureScreen(page, 'today-other-date');
});

test('staff-booking', async ({ openApp }) => {
  const { staff } = await createFixture({
    salonName: 'The Extraordinarily Luxurious Nail Atelier of South Congress',
    customerName: 'María de los Ángeles Fernández-Villalobos y Montgomery Smith',
    booking: { status: 'confirmed', startsInMin: -15 },
    voucherPointsCost: 1000,
  });
  const page = await openApp({ user: staff });
  await expect(locateButton(page, /María/)).toBeVisible();
  await captureScreen(page, 'today-long-names');

  await pressButton(page, /María/);
  await expect(locateButton(page, 'No-show')).toBeVisible();
  await captureScreen(page, 'staff-booking');

  await pressButton(page, 'Cancel booking');
  await captureScreen(page, 'staff-booking-cancel');
});

test('booking-conflicts', async ({ openApp }) => {
  const { staff } = await createFixture({ booking: { status: 'confirmed', startsInMin: 180 } });
  await callApi('PATCH /staff/salon', { user: staff, body: { hours: {} } });
  const page = await openApp({ user: staff, launchLink: 'tenfold://staff/salon' });
  await expect(locateButton(page, 'Your changes affect 1 booking')).toBeVisible();
  await captureScreen(page, 'salon-editor-conflicts');

  await pressButton(page, 'Your changes affect 1 booking');
  await captureScreen(page, 'booking-conflicts');
});
