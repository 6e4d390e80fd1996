import { focusManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildStaffVisit } from '@dev/fakes/api/checkoutRoutes';
import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildVisit } from '@dev/fakes/api/loyaltyRoutes';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

const pushMessage = { title: 'New check-in', body: 'Maya Reyes is waiting.', link: 'tenfold://staff/queue' };

async function renderStaffApp(options) {
  const api = createFakeApi('staff');
  const services = await renderApp(api, options);
  await screen.findByText('No bookings this day');
  return { api, ...services, socket: services.network.sockets.at(-1) };
}

afterEach(() => focusManager.setFocused(undefined));

describe('live events', () => {
  test.each(['visit_changed', 'connected'])('%s updates the count on the Queue tab', async (type) => {
    const { api, socket } = await renderStaffApp();
    api.staff.visits.push(buildStaffVisit());

    socket.emitEvent({ type });

    expect(await screen.findByLabelText('Queue, 1 waiting')).toBeVisible();
  });

  test("visit_approved opens a customer's points screen", async () => {
    const api = createFakeApi();
    const { network } = await renderApp(api);
    await waitFor(() => expect(network.sockets).toHaveLength(1));
    api.customer.visits.push(buildVisit({ status: 'approved', amountCents: 4200, pointsAwarded: 420 }));

    network.sockets[0].emitEvent({ type: 'visit_approved', resourceId: 'visit-1' });

    expect(await screen.findByText('points are yours')).toBeVisible();
  });

  test('close code 4401 returns to sign-in', async () => {
    const { socket } = await renderStaffApp();

    socket.emitClose(4401);

    expect(await screen.findByText('Send me a code')).toBeVisible();
  });

  test('the socket closes in the background', async () => {
    const { socket } = await renderStaffApp();

    focusManager.setFocused(false);

    await waitFor(() => expect(socket.isClosed).toBe(true));
  });
});

describe('push', () => {
  test('registers the token once the permission card is accepted', async () => {
    const { api } = await renderStaffApp();

    await pressControl('Turn on');

    await waitFor(() =>
      expect(api.server.listRequests('PUT /me/push-token')).toMatchObject([
        { body: { token: 'dev-push-token', platform: Platform.OS } },
      ]),
    );
  });

  test('shows no system prompt when the permission card is dismissed', async () => {
    const { permissions } = await renderStaffApp();

    await pressControl('Not now');

    expect(await permissions.getStatus('notifications')).toBe('undetermined');
  });

  test('removes the token when the permission is denied', async () => {
    const { api } = await renderStaffApp({ permissions: { notifications: 'denied' } });

    await waitFor(() => expect(api.server.listRequests('DELETE /me/push-token')).toHaveLength(1));
  });

  test('a tapped message opens its link', async () => {
    const { push } = await renderStaffApp();

    push.fireMessage({ ...pushMessage, isOpened: true });

    expect(await screen.findByText('Nobody is waiting')).toBeVisible();
  });

  test('the toast of a foreground message opens its link', async () => {
    const { push } = await renderStaffApp();
    push.fireMessage({ ...pushMessage, isOpened: false });

    await userEvent.press(await screen.findByText('New check-in'));

    expect(await screen.findByText('Nobody is waiting')).toBeVisible();
  });
});
