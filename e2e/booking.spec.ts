import { expect } from '@playwright/test';

import { fillField, locateButton, locateText, openTab, pressButton } from './support/actions';
import { continueWithSlot, locateSlot } from './support/customerActions';
import { callApi, createFixture } from './support/devServer';
import { test } from './support/test';

const DAY_MIN = 24 * 60;

test('a customer requests a booking and sees staff confirm it', async ({ openApp }) => {
  const { salon, customer, staff } = await createFixture();
  const page = await openApp({ user: customer });
  const staffPage = await openApp({ user: staff });

  await openTab(page, 'Discover');
  await fillField(page, 'Salon, city or ZIP code', salon.city);
  await pressButton(page, /^Rosewater Nails/);
  await pressButton(page, 'Book');
  await pressButton(page, /^Gel manicure/);
  await continueWithSlot(page, '3:00 PM');
  await pressButton(page, 'Request booking');
  await pressButton(page, 'View booking');
  await pressButton(staffPage, 'Accept');

  await expect(locateText(page, 'See you today')).toBeVisible();
});

test('acceptance check 6: of two simultaneous requests for one slot, one sees "Slot taken"', async ({
  openApp,
}) => {
  const { salon, customer, otherCustomer } = await createFixture();
  const users = [customer, otherCustomer];
  const pages = await Promise.all(
    users.map((user) => openApp({ user, launchLink: `tenfold://salons/${salon.id}` })),
  );
  for (const page of pages) {
    await pressButton(page, 'Book Gel manicure');
    await page.getByRole('radio', { name: /free$/ }).nth(1).click();
    await continueWithSlot(page, '10:00 AM');
  }

  const outcomes = await Promise.all(
    pages.map(async (page) => {
      await pressButton(page, 'Request booking');
      return locateText(page, /^(Request sent|Slot taken)$/).textContent();
    }),
  );

  expect(outcomes.sort()).toEqual(['Request sent', 'Slot taken']);
  const bookingLists = await Promise.all(users.map((user) => callApi('GET /bookings', { user })));
  expect(bookingLists.flatMap(({ items }) => items)).toMatchObject([{ status: 'requested' }]);
});

test('acceptance check 7: a booking that starts in 90 minutes cannot be cancelled', async ({ openApp }) => {
  const { customer } = await createFixture({ booking: { status: 'confirmed', startsInMin: 90 } });
  const page = await openApp({ user: customer });

  await openTab(page, 'Bookings');
  await pressButton(page, /Gel manicure/);

  await expect(locateButton(page, 'Cancel booking')).toBeDisabled();
  await expect(locateText(page, 'Contact the salon')).toBeVisible();
});

test('a cancelled booking leaves the upcoming list', async ({ openApp }) => {
  const { customer } = await createFixture({ booking: { status: 'confirmed', startsInMin: DAY_MIN } });
  const page = await openApp({ user: customer, launchLink: 'tenfold://bookings' });
  await expect(page.getByRole('radio', { name: 'Upcoming' })).toBeChecked();

  await pressButton(page, /Gel manicure/);
  await pressButton(page, 'Cancel booking');
  await pressButton(page, 'Yes, cancel it');
  await pressButton(page, 'Back');

  await expect(locateText(page, 'Nothing booked yet')).toBeVisible();
});

test('a voucher added in the review step reduces the price of the booking', async ({ openApp }) => {
  const { salon, customer } = await createFixture({ voucherPointsCost: 1000 });
  const page = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}` });

  await pressButton(page, 'Book Gel manicure');
  await continueWithSlot(page, '3:00 PM');
  await page.getByRole('checkbox', { name: '$10 Reward voucher' }).click();
  await pressButton(page, 'Request booking');
  await pressButton(page, 'View booking');

  await expect(locateText(page, '$32.00')).toBeVisible();
});

test('a rescheduled booking has the new time and waits for the salon again', async ({ openApp }) => {
  const { customer, bookingId } = await createFixture({
    booking: { status: 'confirmed', startsInMin: DAY_MIN },
  });
  const page = await openApp({ user: customer, launchLink: `tenfold://bookings/${bookingId}` });

  await pressButton(page, 'Reschedule');
  await locateSlot(page, '4:00 PM').click();
  await pressButton(page, 'Move it');

  await expect(locateText(page, 'Waiting for the salon')).toBeVisible();
  await expect(locateText(page, /4:00–5:00 PM/)).toBeVisible();
});

test('"Book again" requests a booking in 4 taps from Home', async ({ openApp }) => {
  const { customer } = await createFixture({ booking: { status: 'completed', startsInMin: -7 * DAY_MIN } });
  const page = await openApp({ user: customer });

  await pressButton(page, 'Book Gel manicure again');
  await locateSlot(page, '3:00 PM').click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Request booking');

  await expect(locateText(page, 'Request sent')).toBeVisible();
});

test('the last date in the calendar scrolls into the date strip', async ({ openApp }) => {
  const { salon, customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}` });
  await pressButton(page, 'Book Gel manicure');

  await pressButton(page, 'Pick a date');
  await pressButton(page, 'Next month');
  await page.getByRole('dialog').getByRole('radio', { disabled: false }).last().click();

  await expect(page.getByRole('radio', { name: /free$/, checked: true })).toBeInViewport();
});
