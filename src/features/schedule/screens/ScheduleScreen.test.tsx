import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildSlot } from '@dev/fakes/api/rowBuilders';
import { buildStaffBooking } from '@dev/fakes/api/scheduleRoutes';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

const requestFields = { status: 'requested', nextStatuses: ['confirmed', 'declined'] };

let api;
beforeEach(() => {
  api = createFakeApi('staff');
});

test("shows the day's revenue", async () => {
  await renderApp(api);

  expect(await screen.findByText('$486')).toBeVisible();
});

test('shows the bookings of a selected date', async () => {
  api.staff.bookings.push(buildStaffBooking(buildSlot('14:00', '2027-01-19')));
  await renderApp(api);

  await pressControl('Saturday, January 16, change date');
  await pressControl('Tuesday, January 19', 'radio');

  expect(await screen.findByText('Maya Reyes')).toBeVisible();
});

test('loads the schedule on Retry after a failure', async () => {
  api.server.setError('GET /staff/schedule', 'internal_error');
  await renderApp(api);
  await screen.findByText("That didn't load");
  api.server.setError('GET /staff/schedule', null);

  await pressControl('Retry');

  expect(await screen.findByText('No bookings this day')).toBeVisible();
});

test('lists the conflicting bookings from the banner', async () => {
  api.staff.conflicts.push(buildStaffBooking({ customerName: 'Dana Kim' }));
  await renderApp(api);

  await pressControl('Your changes affect 1 booking');

  expect(await screen.findByText('Dana Kim')).toBeVisible();
});

describe('a request', () => {
  beforeEach(() => {
    api.staff.bookings.push(buildStaffBooking(requestFields));
  });

  test('is accepted with one press', async () => {
    await renderApp(api);

    await pressControl('Accept');

    expect(await screen.findByText('Confirmed')).toBeVisible();
  });

  test('is declined after a confirmation', async () => {
    await renderApp(api);

    await pressControl('Decline');
    await pressControl('Decline request');

    await waitFor(() => expect(api.staff.bookings[0].status).toBe('declined'));
  });

  test('cannot be accepted offline', async () => {
    const { network } = await renderApp(api);
    await screen.findByText('Accept');

    network.setConnected(false);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled());
  });
});

describe('a walk-in', () => {
  test('is booked into the first free slot with two presses', async () => {
    await renderApp(api);
    await screen.findByText('No bookings this day');

    await pressControl('Add walk-in');
    await pressControl('Book for 11:00 AM');

    await waitFor(() =>
      expect(api.server.listRequests('POST /staff/bookings')).toMatchObject([
        { body: { guestName: 'Walk-in', serviceId: 'service-1', startAt: buildSlot('11:00').startAt } },
      ]),
    );
  });

  test('appears in the schedule under the typed name', async () => {
    await renderApp(api, { launchLink: 'tenfold://staff/guest-booking' });

    await fillField('Guest name', 'Jo Walker');
    await pressControl('2:00 PM', 'radio');
    await pressControl('Book for 2:00 PM');

    expect(await screen.findByText('Jo Walker')).toBeVisible();
  });

  test('needs a new time after its slot is taken', async () => {
    await renderApp(api, { launchLink: 'tenfold://staff/guest-booking' });
    await screen.findByText('Book for 11:00 AM');
    api.server.setError('POST /staff/bookings', 'slot_taken');
    api.server.setHandler('GET /staff/slots', () => ({ items: [buildSlot('14:00')] }));

    await pressControl('Book for 11:00 AM');

    expect(await screen.findByRole('button', { name: 'Pick a time' })).toBeDisabled();
  });
});
