import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { renderApp } from '@dev/testing/renderApp';

function setCheckinCode(api, code) {
  api.server.setHandler('GET /staff/checkin-code', () => ({
    code,
    link: `tenfold://check-in/${code}`,
    rotatesInMs: 500,
    rotationPeriodMs: 60_000,
  }));
}

async function renderCheckinCode() {
  const api = createFakeApi('staff');
  setCheckinCode(api, '482913');
  const { network } = await renderApp(api, { launchLink: 'tenfold://staff/checkin-code' });
  await screen.findByText('482 913');
  return { api, network };
}

test('shows the next code after rotatesInMs', async () => {
  const { api } = await renderCheckinCode();

  setCheckinCode(api, '730155');

  expect(await screen.findByText('730 155')).toBeVisible();
});

test('hides a code that cannot rotate offline', async () => {
  const { network } = await renderCheckinCode();

  network.setConnected(false);

  await screen.findByText('No connection');
  expect(screen.queryByText('482 913')).toBeNull();
});
