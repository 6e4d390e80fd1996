import { screen, waitFor } from '@testing-library/react-native';

import { buildBooking } from '@dev/fakes/api/bookingRoutes';
import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';
import { suspendRoute } from '@dev/testing/suspendRoute';

test('shows the points that the next tier needs', async () => {
  await renderApp(createFakeApi());

  expect(await screen.findByText('760 more for $20 off')).toBeVisible();
});

test('requests every section before any of them responds', async () => {
  const api = createFakeApi();
  const routes = ['GET /rewards', 'GET /bookings', 'GET /offers', 'GET /visits'];
  for (const route of routes) suspendRoute(api, route);

  await renderApp(api);

  await waitFor(() =>
    expect(routes.filter((route) => api.server.listRequests(route).length > 0)).toEqual(routes),
  );
});

test("shows the nearest salon's city as the area", async () => {
  await renderApp(createFakeApi(), { permissions: { location: 'granted' } });

  expect(await screen.findByRole('button', { name: 'Austin, TX' })).toBeVisible();
});

test('lists each completed service once under "Book again"', async () => {
  const api = createFakeApi();
  api.customer.pastBookings.push(
    buildBooking({ id: 'booking-1', status: 'cancelled', serviceId: 'service-2', serviceName: 'Dip powder' }),
    buildBooking({ id: 'booking-2', status: 'completed' }),
    buildBooking({ id: 'booking-3', status: 'completed' }),
  );

  await renderApp(api);

  expect(await screen.findByLabelText(/^Book .+ again$/)).toHaveAccessibleName('Book Gel manicure again');
});

test('the Favourites shortcut shows how to save the first salon', async () => {
  await renderApp(createFakeApi());

  await pressControl('Favourites');

  expect(await screen.findByText('Tap the heart on a salon to save it')).toBeVisible();
});

test('"Book again" asks for a service when the previous one is archived', async () => {
  const api = createFakeApi();
  api.customer.pastBookings.push(buildBooking({ status: 'completed', serviceId: 'archived-service' }));
  await renderApp(api);

  await pressControl('Book Gel manicure again');

  expect(await screen.findByText('What would you like?')).toBeVisible();
});

test('loads the balance on Retry after a failure', async () => {
  const api = createFakeApi();
  api.server.setError('GET /rewards', 'internal_error');
  await renderApp(api);
  await screen.findByText("That didn't load");
  api.server.setError('GET /rewards', null);

  await pressControl('Retry');

  expect(await screen.findByLabelText('Your points: 1,240')).toBeVisible();
});
