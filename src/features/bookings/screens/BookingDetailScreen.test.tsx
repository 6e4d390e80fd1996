import { screen } from '@testing-library/react-native';

import { buildBooking } from '@dev/fakes/api/bookingRoutes';
import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildLocalTime } from '@dev/fakes/api/rowBuilders';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

function openBooking(overrides = {}, api = createFakeApi()) {
  api.customer.upcomingBookings.push(
    buildBooking({ localStart: buildLocalTime('10:00', '2099-01-16'), ...overrides }),
  );
  return renderApp(api, { launchLink: 'tenfold://bookings/booking-1' });
}

test('adds the booking to the calendar', async () => {
  const { startAt, endAt } = buildBooking();
  const { calendar } = await openBooking();

  await pressControl('Add to calendar');

  expect(calendar.events).toEqual([
    {
      title: 'Gel manicure at Petal & Polish',
      location: '1208 E 6th St, Austin, TX 78702',
      startDate: new Date(startAt),
      endDate: new Date(endAt),
    },
  ]);
});

test('reports a denied calendar permission', async () => {
  const { calendar } = await openBooking();
  calendar.isPermissionDenied = true;

  await pressControl('Add to calendar');

  expect(await screen.findByText('Calendar access is off')).toBeOnTheScreen();
});

test('has a call button after the cancel deadline', async () => {
  const { links } = await openBooking({ canCancel: false });

  await pressControl('Call (512) 555-0142');

  expect(links.openedUrls).toEqual(['tel:+15125550142']);
});

test('shows the error of a failed cancellation in the sheet', async () => {
  const api = createFakeApi();
  api.server.setError('POST /bookings/{id}/cancel', 'cancel_deadline_passed');
  await openBooking({}, api);

  await pressControl('Cancel booking');
  await pressControl('Yes, cancel it');

  expect(await screen.findByText('Contact the salon')).toBeVisible();
});

test("shows the salon's reason for cancelling", async () => {
  await openBooking({ status: 'cancelled', cancelReason: 'Power outage' });

  expect(await screen.findByText('Power outage')).toBeVisible();
});

test('disables Check in before the day of the booking', async () => {
  await openBooking({ canCheckIn: false });

  await screen.findByText('Check-in opens on the day of your visit');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});
