import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildMedia } from '@dev/fakes/api/mediaRoutes';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

let api;
beforeEach(() => {
  api = createFakeApi('staff');
});

describe('salon photos', () => {
  const launchLink = 'tenfold://staff/photos';
  const listPhotoIds = () => api.staff.salon.photos.map(({ id }) => id);

  test('appends several uploads in order', async () => {
    const { photos } = await renderApp(api, { launchLink });
    photos.selectedUris = ['file:///1.jpg', 'file:///2.jpg'];

    await pressControl('Add photos');

    await waitFor(() => expect(listPhotoIds()).toEqual(['cover-1', 'upload-1', 'upload-2']));
  });

  test('moves a new cover to index 0', async () => {
    api.staff.salon.photos.push(buildMedia('cover-2'));
    await renderApp(api, { launchLink });

    await pressControl('Make cover, Photo 2');

    await waitFor(() => expect(listPhotoIds()).toEqual(['cover-2', 'cover-1']));
  });

  test('disables uploads at 8 photos', async () => {
    api.staff.salon.photos = Array.from('12345678', buildMedia);
    await renderApp(api, { launchLink });

    expect(await screen.findByRole('button', { name: 'Add photos' })).toBeDisabled();
  });

  test('offers Settings when the camera is denied', async () => {
    const { links } = await renderApp(api, { launchLink, permissions: { camera: 'denied' } });

    await pressControl('Take a photo');
    await pressControl('Open Settings');

    expect(links.openedUrls).toEqual(['app-settings:']);
  });
});

describe('portfolio', () => {
  const launchLink = 'tenfold://staff/portfolio';
  const buildItem = () => ({ id: 'item-1', photo: buildMedia('photo-1'), caption: 'French tips' });

  test('retries a failed photo without a second upload', async () => {
    api.server.setError('POST /staff/portfolio', 'internal_error');
    await renderApp(api, { launchLink });
    await pressControl('Add photos');
    await screen.findByText("1 photo wasn't added");
    api.server.setError('POST /staff/portfolio', null);

    await pressControl('Retry');

    await screen.findByText('Add a caption');
    expect(api.server.listRequests('POST /media')).toHaveLength(1);
  });

  test('saves a caption', async () => {
    api.staff.salon.portfolio.push(buildItem());
    await renderApp(api, { launchLink });

    await pressControl('French tips');
    await fillField('Caption', 'Chrome tips');
    await pressControl('Save');

    expect(await screen.findByText('Chrome tips')).toBeVisible();
  });

  test('deletes an item after a confirmation', async () => {
    api.staff.salon.portfolio.push(buildItem());
    await renderApp(api, { launchLink });

    await pressControl('French tips');
    await pressControl('Delete photo');
    await pressControl('Yes, delete it');

    expect(await screen.findByText('Show your best work')).toBeVisible();
  });
});
