import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

const launchLink = 'tenfold://try-on';

test('uploads nothing when consent is declined', async () => {
  const api = createFakeApi();
  await renderApp(api, { launchLink });

  await pressControl('Choose from library');
  await pressControl('Not now');

  expect(await screen.findByText('See it on your own hand')).toBeVisible();
  expect(api.server.listRequests('POST /media')).toEqual([]);
});

test('asks for consent only before the first upload', async () => {
  const api = createFakeApi();
  await renderApp(api, { launchLink });
  await pressControl('Take a photo');
  await pressControl('Agree and continue');
  await pressControl('Close');

  await pressControl('Choose from library');

  await screen.findByText('Book this look');
  expect(api.server.listRequests('POST /media')).toHaveLength(2);
});

test('offers Settings when the camera permission is denied', async () => {
  await renderApp(createFakeApi(), { launchLink, permissions: { camera: 'denied' } });

  await pressControl('Take a photo');
  await pressControl('Agree and continue');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('opens the editor after a failed upload is retried', async () => {
  const api = createFakeApi();
  api.server.setError('POST /media', 'internal_error');
  await renderApp(api, { launchLink });
  await pressControl('Choose from library');
  await pressControl('Agree and continue');
  await screen.findByText("Your photo didn't upload");
  api.server.setError('POST /media', null);

  await pressControl('Retry');

  expect(await screen.findByText('Book this look')).toBeVisible();
});

test('disables the photo sources offline', async () => {
  const { network } = await renderApp(createFakeApi(), { launchLink });
  await screen.findByText('Take a photo');

  network.setConnected(false);

  await screen.findByText(/You're offline/);
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Sample hand, tan skin' })).toBeDisabled();
});
