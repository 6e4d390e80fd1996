import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { locateButton, locateText, pressButton } from './support/actions';
import { callApi, createFixture, type Fixture } from './support/devServer';
import { enterBill } from './support/staffActions';
import { test } from './support/test';

async function checkInCustomer({ staff, customer }: Fixture): Promise<void> {
  const { code } = await callApi('GET /staff/checkin-code', { user: staff });
  await callApi('POST /visits', { user: customer, body: { code } });
}

test('acceptance check 2: approving a $42.00 visit gives 420 points, one history entry and a push', async ({
  openApp,
}) => {
  const { staff, customer } = await createFixture({ isCheckedIn: true });
  const pushToken = randomUUID();
  const customerPage = await openApp({
    user: customer,
    pushToken,
    permissions: { notifications: 'granted' },
  });
  await expect(customerPage.getByRole('tab', { name: 'Home' })).toBeVisible();
  const staffPage = await openApp({ user: staff, launchLink: 'tenfold://staff/queue' });

  await pressButton(staffPage, /Maya Reyes/);
  await enterBill(staffPage, '42.00');
  await pressButton(staffPage, 'Approve · +420 pts');

  await expect(locateText(customerPage, '+420')).toBeVisible();
  expect((await callApi('GET /points', { user: customer })).items).toMatchObject([{ delta: 420 }]);
  await expect
    .poll(() => callApi(`GET /dev/push?token=${pushToken}`))
    .toMatchObject([{ title: expect.stringContaining('420') }]);
});

test('a check-in appears in the open Queue without a refresh', async ({ openApp }) => {
  const fixture = await createFixture();
  const page = await openApp({ user: fixture.staff, launchLink: 'tenfold://staff/queue' });
  await expect(locateText(page, 'Nobody is waiting')).toBeVisible();

  await checkInCustomer(fixture);

  await expect(locateButton(page, /Maya Reyes/)).toBeVisible();
});

test("a check-in's notification opens the Queue from the staff inbox", async ({ openApp }) => {
  const fixture = await createFixture();
  await checkInCustomer(fixture);
  const page = await openApp({ user: fixture.staff });

  await pressButton(page, 'Notifications, 1 unread');
  await pressButton(page, /Maya Reyes/);

  await expect(locateText(page, '1 waiting')).toBeVisible();
});

test("a cancellation's notification opens the booking with the salon's reason", async ({ openApp }) => {
  const { staff, customer } = await createFixture({ booking: { status: 'confirmed', startsInMin: 180 } });
  const customerPage = await openApp({ user: customer, launchLink: 'tenfold://inbox' });
  const staffPage = await openApp({ user: staff });

  await pressButton(staffPage, /Maya Reyes/);
  await pressButton(staffPage, 'Cancel booking');
  await staffPage.getByRole('radio', { name: 'Technician unavailable' }).click();
  await pressButton(staffPage, 'Yes, cancel it');
  await pressButton(customerPage, /^Booking cancelled/);

  await expect(locateText(customerPage, /Technician unavailable/)).toBeVisible();
});

test('revoking the session signs an open app out', async ({ openApp }) => {
  const { staff } = await createFixture();
  const page = await openApp({ user: staff });
  await expect(locateText(page, 'No bookings this day')).toBeVisible();

  await callApi('DELETE /auth/session', { user: staff });

  await expect(locateButton(page, 'Send me a code')).toBeVisible();
});
