import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildMedia } from '@dev/fakes/api/mediaRoutes';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';
import { suspendRoute } from '@dev/testing/suspendRoute';

const launchLink = 'tenfold://salons/salon-1';

test('"Call" dials the salon', async () => {
  const { links } = await renderApp(createFakeApi(), { launchLink });

  await pressControl('Call');

  expect(links.openedUrls).toEqual(['tel:+15125550142']);
});

test("shares the salon's link", async () => {
  const { sharing } = await renderApp(createFakeApi(), { launchLink });

  await pressControl('Share');

  expect(sharing.sharedTexts).toEqual([expect.stringContaining(launchLink)]);
});

test('lists the closed dates with the hours', async () => {
  const api = createFakeApi();
  api.customer.salons[0].closures = [{ id: 'closure-1', startDate: '2027-01-18', endDate: '2027-01-19' }];
  await renderApp(api, { launchLink });

  await pressControl('Hours', 'tab');

  expect(screen.getByText('Mon, Jan 18 – Tue, Jan 19')).toBeVisible();
});

test('opens a portfolio photo with its caption', async () => {
  const api = createFakeApi();
  api.customer.salons[0].portfolio = ['Cherry red', 'Daisies'].map((caption) => ({
    id: caption,
    caption,
    photo: buildMedia(caption),
  }));
  await renderApp(api, { launchLink });

  await pressControl('Daisies');

  expect(await screen.findByText('2 of 2')).toBeVisible();
  expect(screen.getByText('Daisies')).toBeVisible();
});

test('loads a failed photo again after a reconnection', async () => {
  const findCoverImage = () =>
    screen.UNSAFE_queryAllByType(Image).find(({ props }) => props.source.uri?.endsWith('cover-1'));
  const { network } = await renderApp(createFakeApi(), { launchLink });
  await screen.findByText('Gel manicure');
  act(() => network.setConnected(false));
  act(() => findCoverImage().props.onError());

  network.setConnected(true);

  await waitFor(() => expect(findCoverImage()).toBeDefined());
});

test('fills the heart before the server responds', async () => {
  const api = createFakeApi();
  suspendRoute(api, 'PUT /salons/{id}/favourite');
  await renderApp(api, { launchLink });

  await pressControl('Save Petal & Polish to favourites');

  expect(await screen.findByLabelText('Remove Petal & Polish from favourites')).toBeVisible();
});

test('reverts the heart when saving fails', async () => {
  const api = createFakeApi();
  api.server.setError('PUT /salons/{id}/favourite', 'internal_error');
  await renderApp(api, { launchLink });

  await pressControl('Save Petal & Polish to favourites');

  await screen.findByText(/Something went wrong/);
  expect(await screen.findByLabelText('Save Petal & Polish to favourites')).toBeVisible();
});
