import type { Notification } from '@/services/api/schema';

import { type FakeApiServer, findRow } from './FakeApiServer';
import { TODAY } from './rowBuilders';

export interface NotificationTables {
  readonly inbox: Notification[];
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    type: 'staff_checked_in',
    title: 'New check-in',
    body: 'Maya Reyes is waiting.',
    link: 'tenfold://staff/queue',
    isRead: false,
    createdAt: new Date(`${TODAY}T10:26`).toISOString(),
    ...overrides,
  };
}

export function registerNotificationRoutes(server: FakeApiServer): NotificationTables {
  const inbox: Notification[] = [];

  server.setHandler('GET /notifications', () => ({
    items: inbox,
    unreadCount: inbox.filter(({ isRead }) => !isRead).length,
  }));
  server.setHandler('POST /notifications/read', (): undefined => {
    for (const notification of inbox) notification.isRead = true;
  });
  server.setHandler('POST /notifications/{id}/read', ({ id }): undefined => {
    findRow(inbox, id).isRead = true;
  });
  server.setHandler('PUT /me/push-token', () => undefined);
  server.setHandler('DELETE /me/push-token', () => undefined);
  return { inbox };
}
