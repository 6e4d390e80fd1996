import type { FakeApiServer } from './FakeApiServer';

export type StaffTables = object;

export const registerStaffRoutes: (server: FakeApiServer) => StaffTables = () => ({});
