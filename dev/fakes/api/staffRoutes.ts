import { type CheckoutTables, registerCheckoutRoutes } from './checkoutRoutes';
import type { FakeApiServer } from './FakeApiServer';
import { registerSalonEditorRoutes, type SalonEditorTables } from './salonEditorRoutes';
import { registerScheduleRoutes, type ScheduleTables } from './scheduleRoutes';

export type StaffTables = ScheduleTables & CheckoutTables & SalonEditorTables;

export function registerStaffRoutes(server: FakeApiServer): StaffTables {
  return {
    ...registerScheduleRoutes(server),
    ...registerCheckoutRoutes(server),
    ...registerSalonEditorRoutes(server),
  };
}
