import type { User } from '@/services/api/schema';

import { type AccountTables, registerAccountRoutes } from './accountRoutes';
import { type CustomerTables, registerCustomerRoutes } from './customerRoutes';
import { FakeApiServer } from './FakeApiServer';
import { registerMediaRoutes } from './mediaRoutes';
import { type NotificationTables, registerNotificationRoutes } from './notificationRoutes';
import { registerStaffRoutes, type StaffTables } from './staffRoutes';
import { registerTryOnRoutes, type TryOnTables } from './tryOnRoutes';

/** The server and the in-memory tables that its routes read and write. */
export interface FakeApi {
  server: FakeApiServer;
  account: AccountTables;
  customer: CustomerTables;
  notifications: NotificationTables;
  staff: StaffTables;
  tryOn: TryOnTables;
}

export function createFakeApi(role: User['role'] = 'customer'): FakeApi {
  const server = new FakeApiServer();
  registerMediaRoutes(server);
  return {
    server,
    account: registerAccountRoutes(server, role),
    customer: registerCustomerRoutes(server),
    notifications: registerNotificationRoutes(server),
    staff: registerStaffRoutes(server),
    tryOn: registerTryOnRoutes(server),
  };
}
