import { screen, waitFor } from '@testing-library/react-native';

import { buildStaffVisit } from '@dev/fakes/api/checkoutRoutes';
import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildStaffBooking } from '@dev/fakes/api/scheduleRoutes';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

async function renderBooking(overrides) {
  const api = createFakeApi('staff');
  const booking = buildStaffBooking(overrides);
  api.staff.bookings.push(booking);
  api.staff.visits.push(buildStaffVisit());
  return { booking, ...(await renderApp(api, { launchLink: 'tenfold://staff/bookings/booking-1' })) };
}

test.each([
  ['note', { note: 'Gel to remove' }, 'Gel to remove'],
  [
    'look',
    { design: { name: 'Aura', imageUrl: '/aura', shape: 'almond', length: 'long' } },
    'Their look · Almond · Long',
  ],
  ['visit count and phone number', {}, '4 visits · (512) 555-0199'],
])('shows the %s', async (_name, overrides, expectedText) => {
  await renderBooking(overrides);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test("dials the customer's number", async () => {
  const { links } = await renderBooking();

  await pressControl('Call Maya Reyes');

  expect(links.openedUrls).toEqual(['tel:+15125550199']);
});

test.each([
  ['completed', 'Complete', 'Mark completed'],
  ['no_show', 'No-show', 'Mark no-show'],
])('sets the status %s after a confirmation', async (expectedStatus, actionLabel, confirmLabel) => {
  const { booking } = await renderBooking();

  await pressControl(actionLabel);
  await pressControl(confirmLabel);

  await waitFor(() => expect(booking.status).toBe(expectedStatus));
});

test('omits a decision that nextStatuses lacks', async () => {
  await renderBooking({ nextStatuses: ['completed', 'cancelled'] });
  await screen.findByText('Complete');

  expect(screen.queryByText('No-show')).toBeNull();
});

test('sends the typed reason with a cancellation', async () => {
  const { booking } = await renderBooking();

  await pressControl('Cancel booking');
  await fillField('Reason', 'Power cut');
  await pressControl('Yes, cancel it');

  await waitFor(() => expect(booking).toMatchObject({ status: 'cancelled', cancelReason: 'Power cut' }));
});

test('requires a reason for a cancellation', async () => {
  await renderBooking();

  await pressControl('Cancel booking');
  await pressControl('Yes, cancel it');

  expect(await screen.findByText('Fill this in to continue')).toBeVisible();
});

test('opens the checkout of a checked-in customer', async () => {
  await renderBooking({ pendingVisitId: 'visit-1' });

  await pressControl('Approve visit');

  expect(await screen.findByText('Bill before tip')).toBeVisible();
});
