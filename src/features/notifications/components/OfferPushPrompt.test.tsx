import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

const promptTitle = 'Hear about offers first?';

async function saveFirstFavourite(options) {
  const api = createFakeApi();
  await renderApp(api, { launchLink: 'tenfold://salons/salon-1', ...options });
  await pressControl('Save Petal & Polish to favourites');
  await screen.findByText(promptTitle);
  return api;
}

test('opts in to push about offers', async () => {
  const api = await saveFirstFavourite();

  await pressControl('Notify me');

  await waitFor(() => expect(api.account.user.pushPreferences.offers).toBe(true));
});

test('does not opt in when the system prompt is refused', async () => {
  const api = await saveFirstFavourite({ promptResults: { notifications: 'denied' } });

  await pressControl('Notify me');

  await waitFor(() => expect(screen.queryByText(promptTitle)).not.toBeOnTheScreen());
  expect(api.server.listRequests('PATCH /me')).toEqual([]);
});
