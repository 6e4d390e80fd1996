import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildSalon } from '@dev/fakes/api/rowBuilders';
import { FakeSalonMap } from '@dev/fakes/FakeSalonMap';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

function openDiscover(api, location = 'granted', settings = {}) {
  return renderApp(api, { launchLink: 'tenfold://discover', permissions: { location }, ...settings });
}

test('explains the location permission before requesting it', async () => {
  const { permissions } = await openDiscover(createFakeApi(), 'undetermined');

  await screen.findByText('Find salons near you');

  expect(permissions.statuses.location).toBe('undetermined');
});

test('opens Settings when the location permission is denied', async () => {
  const { links } = await openDiscover(createFakeApi(), 'denied');

  await pressControl('Open Settings');

  expect(links.openedUrls).toEqual(['app-settings:']);
});

test('reports a failed location fix', async () => {
  const { location } = await openDiscover(createFakeApi(), 'undetermined');
  jest.spyOn(location, 'getPosition').mockRejectedValue(new Error('Location services are disabled'));

  await pressControl('Use my location');

  expect(await screen.findByText("We can't find you")).toBeVisible();
});

test('sends the position rounded to 3 decimals', async () => {
  const api = createFakeApi();

  await openDiscover(api, 'granted', { position: { lat: 30.262_71, lng: -97.736_18 } });

  await waitFor(() =>
    expect(api.server.listRequests('GET /salons')[0]?.query).toEqual({ lat: '30.263', lng: '-97.736' }),
  );
});

test('sorts the salons by distance on the device', async () => {
  const api = createFakeApi();
  api.customer.salons.unshift(buildSalon({ id: 'salon-2', lat: 30.3 }));

  await openDiscover(api);

  await screen.findByText('2 salons near you');
  expect(screen.getAllByText(/^\d\.\d mi$/).map(({ props }) => props.children)).toEqual(['0.4 mi', '2.7 mi']);
});

test('shows the list alone without a map key', async () => {
  await openDiscover(createFakeApi(), 'granted', { hasMap: false });

  await screen.findByText('1 salon near you');

  expect(screen.queryByLabelText(/^(Map|List)/)).toBeNull();
});

test('shows the list alone after the map fails to load', async () => {
  await openDiscover(createFakeApi());
  await screen.findByLabelText('Map pin: Petal & Polish');

  act(() => screen.UNSAFE_getByType(FakeSalonMap).props.onLoadFailure());

  expect(screen.queryByLabelText(/^Map pin/)).toBeNull();
  expect(screen.getByText('Petal & Polish')).toBeVisible();
});

test('"Start over" clears a search without results', async () => {
  const api = createFakeApi();
  api.customer.salons.length = 0;
  await openDiscover(api, 'denied');
  await fillField('Salon, city or ZIP code', 'Atlantis');

  await pressControl('Start over');

  expect(screen.getByLabelText('Salon, city or ZIP code')).toHaveDisplayValue('');
});

test('a free time on a card opens the review step', async () => {
  await openDiscover(createFakeApi());

  await pressControl('Book Gel manicure, Today at 2:30 PM');

  expect(await screen.findByText('2:30–3:30 PM')).toBeVisible();
});
