import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildTryOn } from '@dev/fakes/api/tryOnRoutes';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

async function openGallery() {
  const api = createFakeApi();
  api.tryOn.tryOns = [
    buildTryOn(),
    buildTryOn({ id: 'try-on-2', design: api.tryOn.designs[1], isSaved: true }),
  ];
  await renderApp(api, { launchLink: 'tenfold://try-ons' });
  return api;
}

test('lists only the saved try-ons under Saved', async () => {
  await openGallery();

  await pressControl('Saved', 'radio');

  expect(await screen.findByText('Cherry')).toBeVisible();
  expect(screen.queryByText('Peach Aura')).toBeNull();
});

test('removes a deleted try-on from the list', async () => {
  await openGallery();
  await pressControl(/Peach Aura/);

  await pressControl('Delete this look');
  await pressControl('Delete');

  expect(await screen.findByText('No recent looks')).toBeVisible();
});

test('reuses the photo and boxes of a try-on for another design', async () => {
  const api = await openGallery();
  await pressControl(/Peach Aura/);

  await pressControl('Try other designs');
  await pressControl('Daisy', 'radio');

  await screen.findByLabelText(/Daisy on your hand/);
  expect(api.server.listRequests('POST /tryons')).toMatchObject([
    { body: { mediaId: 'hand-1', nailBoxes: buildTryOn().nailBoxes } },
  ]);
});

test('reports a try-on that no longer exists', async () => {
  await renderApp(createFakeApi(), { launchLink: 'tenfold://try-ons/expired' });

  expect(await screen.findByText('Nothing here')).toBeVisible();
});
