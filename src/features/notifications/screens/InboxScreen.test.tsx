import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildNotification } from '@dev/fakes/api/notificationRoutes';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

async function openInbox() {
  const api = createFakeApi('staff');
  api.notifications.inbox.push(
    buildNotification(),
    buildNotification({ id: 'notification-2', title: 'New request' }),
  );
  await renderApp(api);
  await pressControl('Notifications, 2 unread');
  return api.notifications.inbox;
}

test("opens a notification's link", async () => {
  await openInbox();

  await pressControl('New check-in');

  expect(await screen.findByText('Nobody is waiting')).toBeVisible();
});

test('marks only the opened notification as read', async () => {
  const inbox = await openInbox();

  await pressControl('New check-in');

  await waitFor(() => expect(inbox).toMatchObject([{ isRead: true }, { isRead: false }]));
});

test('clears the unread count after "Mark all as read"', async () => {
  await openInbox();

  await pressControl('Mark all as read');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeVisible();
});
