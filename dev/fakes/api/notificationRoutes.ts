import type { FakeApiServer } from './FakeApiServer';

export type NotificationTables = object;

export const registerNotificationRoutes: (server: FakeApiServer) => NotificationTables = () => ({});
