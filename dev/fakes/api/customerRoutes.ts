import type { FakeApiServer } from './FakeApiServer';

export type CustomerTables = object;

export const registerCustomerRoutes: (server: FakeApiServer) => CustomerTables = () => ({});
