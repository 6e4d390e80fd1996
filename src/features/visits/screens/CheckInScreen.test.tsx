import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

function openCheckIn(api) {
  return renderApp(api, { launchLink: 'tenfold://check-in', permissions: { camera: 'granted' } });
}

async function scanQrCode(content) {
  fireEvent.changeText(await screen.findByLabelText('QR code content'), content);
}

test('checks in with the code of a scanned link', async () => {
  const api = createFakeApi();
  await openCheckIn(api);

  await scanQrCode('tenfold://check-in/482913');

  await screen.findByText("You're checked in");
  expect(api.server.listRequests('POST /visits')).toMatchObject([{ body: { code: '482913' } }]);
});

test('checks in once when the link launches the app', async () => {
  const api = createFakeApi();

  await renderApp(api, { launchLink: 'tenfold://check-in/482913' });

  await screen.findByText("You're checked in");
  expect(api.server.listRequests('POST /visits')).toMatchObject([{ body: { code: '482913' } }]);
});

test('sends no request for an unrelated QR code', async () => {
  const api = createFakeApi();
  await openCheckIn(api);

  await scanQrCode('WIFI:S:Salon;P:482913;;');

  await screen.findByText("That isn't a Tenfold check-in code.");
  expect(api.server.listRequests('POST /visits')).toEqual([]);
});

test('shows the message for an expired typed code', async () => {
  const api = createFakeApi();
  api.server.setError('POST /visits', 'checkin_code_expired');
  await openCheckIn(api);

  await pressControl('Enter code', 'radio');
  await fillField('6-digit code', '482 913');

  expect(await screen.findByText('Code expired, ask staff to refresh')).toBeVisible();
});

test.each([
  [{ status: 'approved', amountCents: 4200, pointsAwarded: 420 }, 'visit_approved', '+420'],
  [{ status: 'rejected' }, 'visit_changed', 'Visit not approved'],
])('replaces the waiting state when the visit becomes %j', async (decision, eventType, expectedText) => {
  const api = createFakeApi();
  const { network } = await renderApp(api, { launchLink: 'tenfold://check-in/482913' });
  await screen.findByText("You're checked in");
  const visit = Object.assign(api.customer.visits[0], decision);

  act(() => network.sockets.at(-1).emitEvent({ type: eventType, resourceId: visit.id }));

  expect(await screen.findByText(expectedText)).toBeVisible();
});
