import type { FakeApiServer } from './FakeApiServer';

export type TryOnTables = object;

export const registerTryOnRoutes: (server: FakeApiServer) => TryOnTables = () => ({});
