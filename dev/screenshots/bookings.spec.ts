import { expect } from '@playwright/test';

import { captureScreen, createSeedSession } from './capture';
import { locateButton, locateText, pressButton } from '../../e2e/support/actions';
import { locateSlot } from '../../e2e/support/customerActions';
import { createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';

test('book', async ({ openApp }) => {
  const { customer, salon } = await createFixture({
    voucherPointsCost: 1000,
    offer: { kind: 'standard', isClaimed: true },
  });
  const page = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}/book` });
  await expect(locateText(page, 'What would you like?')).toBeVisible();
  await captureScreen(page, 'book-service');

  await pressButton(page, /^Gel manicure/);
  await locateSlot(page, '3:00 PM').click();
  await captureScreen(page, 'book-time');

  await pressButton(page, 'Pick a date');
  await captureScreen(page, 'book-calendar');

  await pressButton(page, 'Close');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Reward voucher' }).click();
  await expect(locateText(page, '$32.00')).toBeVisible();
  await captureScreen(page, 'book-review');

  await pressButton(page, 'Request booking');
  await expect(locateText(page, 'Request sent')).toBeVisible();
  await captureScreen(page, 'book-success');
});

test('bookings', async ({ openApp }) => {
  const page = await openApp({ user: await createSeedSession('customer'), launchLink: 'tenfold://bookings' });
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(locateButton(page, /Dip powder/)).toBeVisible();
  await captureScreen(page, 'bookings-past');

  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await captureScreen(page, 'bookings');

  await pressButton(page, /Gel manicure/);
  await captureScreen(page, 'booking-detail');

  await pressButton(page, 'Cancel booking');
  await captureScreen(page, 'booking-cancel');

  await pressButton(page, 'Keep booking');
  await pressButton(page, 'Reschedule');
  await expect(locateText(page, 'Afternoon')).toBeVisible();
  await captureScreen(page, 'booking-reschedule');
});

for (const status of ['confirmed', 'declined'] as const) {
  test(`booking-detail-${status}-today`, async ({ openApp }) => {
    const { customer, bookingId } = await createFixture({ booking: { status, startsInMin: 90 } });
    const page = await openApp({ user: customer, launchLink: `tenfold://bookings/${bookingId}` });
    await expect(locateButton(page, 'Call')).toBeVisible();
    await captureScreen(page, `booking-detail-${status}-today`);
  });
}
