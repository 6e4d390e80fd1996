import { expect } from '@playwright/test';

import { fillField, locateButton, locateText, openTab, pressButton } from './support/actions';
import { callApi, createFixture } from './support/devServer';
import { uploadArtwork } from './support/staffActions';
import { test } from './support/test';

test('a closed date has no slots for the customer', async ({ openApp }) => {
  const { salon, staff, customer } = await createFixture();
  const staffPage = await openApp({ user: staff, launchLink: 'tenfold://staff/closures' });

  await pressButton(staffPage, 'Add closed dates');
  await pressButton(staffPage, 'Save');
  await expect(locateText(staffPage, 'Closed dates added')).toBeVisible();

  const customerPage = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}/book` });
  await pressButton(customerPage, /^Gel manicure/);
  await expect(customerPage.getByRole('radio', { name: /, Closed$/ })).toBeDisabled();
});

test("a walk-in added in four taps removes the customer's overlapping slots", async ({ openApp }) => {
  const { salon, staff, customer } = await createFixture();
  const staffPage = await openApp({ user: staff });

  await pressButton(staffPage, 'Add walk-in');
  await staffPage.getByRole('radio', { name: 'Gel manicure' }).click();
  await staffPage.getByRole('radio', { name: '3:00 PM' }).click();
  await pressButton(staffPage, 'Book for 3:00 PM');
  await expect(locateText(staffPage, 'Added to the schedule')).toBeVisible();

  const customerPage = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}/book` });
  await pressButton(customerPage, /^Gel manicure/);
  await expect(customerPage.getByRole('radio', { name: '4:00 PM' })).toBeVisible();
  await expect(customerPage.getByRole('radio', { name: /^3:\d\d PM/ })).toHaveCount(0);
});

test("uploaded photos appear in the customer's view of the portfolio", async ({ openApp }) => {
  const { salon, staff, customer } = await createFixture({ hasNoPhotos: true });
  const staffPage = await openApp({ user: staff, launchLink: 'tenfold://staff/portfolio' });

  await uploadArtwork(staffPage, ['portfolio-daisy.jpg', 'portfolio-aura.jpg']);
  await expect(locateText(staffPage, '2 photos added')).toBeVisible();

  const customerPage = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}` });
  await expect(locateButton(customerPage, /^Portfolio photo/)).toHaveCount(2);
});

test("a new service appears on the customer's menu", async ({ openApp }) => {
  const { salon, staff, customer } = await createFixture();
  const staffPage = await openApp({ user: staff, launchLink: 'tenfold://staff/services' });

  await pressButton(staffPage, 'Add a service');
  await fillField(staffPage, 'Service name', 'Bridal party');
  await fillField(staffPage, 'Price', '$1,250');
  await pressButton(staffPage, 'Save');
  await expect(locateText(staffPage, 'Service saved')).toBeVisible();

  const customerPage = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}/book` });
  await expect(locateButton(customerPage, /^Bridal party.*\$1,250/)).toBeVisible();
});

test('hours copied to all days appear for the customer', async ({ openApp }) => {
  const { salon, staff, customer } = await createFixture();
  const staffPage = await openApp({ user: staff, launchLink: 'tenfold://staff/hours' });

  await pressButton(staffPage, 'Monday opening time, 9:00 AM');
  await staffPage.getByRole('radio', { name: ':30' }).click();
  await pressButton(staffPage, 'Done');
  await pressButton(staffPage, 'Copy to all days, Monday');
  await pressButton(staffPage, 'Save');
  await expect(locateText(staffPage, 'Hours saved')).toBeVisible();

  const customerPage = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}` });
  await openTab(customerPage, 'Hours');
  await expect(locateText(customerPage, '9:30 AM – 7:00 PM')).toHaveCount(7);
});

test("automatic confirmation confirms a customer's booking at once", async ({ openApp }) => {
  const { salon, staff, customer } = await createFixture();
  const staffPage = await openApp({ user: staff, launchLink: 'tenfold://staff/settings' });
  await staffPage.getByRole('switch', { name: 'Confirm automatically' }).click();
  await pressButton(staffPage, 'Save');
  await expect(locateText(staffPage, 'Settings saved')).toBeVisible();
  const customerPage = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}/book` });

  await pressButton(customerPage, /^Gel manicure/);
  await customerPage.getByRole('radio', { name: '4:00 PM' }).click();
  await pressButton(customerPage, 'Continue');
  await pressButton(customerPage, 'Confirm booking');

  await expect(locateText(customerPage, "You're booked")).toBeVisible();
});

test('a published offer appears on the salon page', async ({ openApp }) => {
  const { salon, staff, customer } = await createFixture();
  const staffPage = await openApp({ user: staff, launchLink: 'tenfold://staff/offers' });

  await pressButton(staffPage, 'New offer');
  await fillField(staffPage, 'Title', 'Chrome week');
  await pressButton(staffPage, 'Publish offer');
  await expect(locateText(staffPage, 'Active')).toBeVisible();

  const customerPage = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}` });
  await openTab(customerPage, 'Offers');
  await expect(locateText(customerPage, 'Chrome week')).toBeVisible();
});

test("an offer's end time is in the salon's zone, not the phone's", async ({ openApp }) => {
  const { staff } = await createFixture();
  const page = await openApp({ user: staff, timezone: 'Asia/Kolkata', launchLink: 'tenfold://staff/offers' });
  await pressButton(page, 'New offer');
  await fillField(page, 'Title', 'Chrome week');

  await pressButton(page, /^End time/);
  for (const name of ['6', ':00', 'PM']) await page.getByRole('radio', { name, exact: true }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Publish offer');

  await expect
    .poll(() => callApi('GET /staff/offers', { user: staff }))
    .toMatchObject({ items: [{ localEnd: { time: '18:00' } }] });
});
