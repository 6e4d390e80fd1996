import type { FakeApi } from '../fakes/api/createFakeApi';
import type { Route } from '../fakes/api/routeTypes';

const rejectCallbacks: (() => void)[] = [];

// A request that reached its timeout would put a later test's app offline.
afterEach(() => rejectCallbacks.splice(0).forEach((reject) => reject()));

/** Makes the requests to `route` stay pending until the test ends. */
export function suspendRoute(api: FakeApi, route: Route): void {
  api.server.setHandler(route, () => new Promise<never>((_resolve, reject) => rejectCallbacks.push(reject)));
}
