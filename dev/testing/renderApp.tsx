import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { SessionStore, StoredSession } from '@/services/sessionStore';

import { TestNetworkService } from './TestNetworkService';
import type { FakeApi } from '../fakes/api/createFakeApi';
import { createFakeServices, type FakeDeviceSettings, type FakeServices } from '../fakes/createFakeServices';

const phoneMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

interface Options extends Omit<FakeDeviceSettings, 'apiUrl'> {
  isSignedIn?: boolean;
  isConnected?: boolean;
}

interface TestServices extends FakeServices {
  network: TestNetworkService;
  sessionStore: SessionStore;
}

const startedApis = new Set<FakeApi>();

beforeEach(async () => {
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

// The servers outlive their tests, so that a late request cannot put the next test's app offline.
afterAll(() => startedApis.forEach((api) => api.server.stop()));

function createSessionStore(initialSession: StoredSession | null): SessionStore {
  let storedSession = initialSession;
  function setSession(session: StoredSession | null): Promise<void> {
    storedSession = session;
    return Promise.resolve();
  }
  return {
    loadSession: () => Promise.resolve(storedSession),
    saveSession: setSession,
    deleteSession: () => setSession(null),
  };
}

/** Renders the whole app against `api`, signed in as its user by default. Returns the fake device services. */
export async function renderApp(
  api: FakeApi,
  { isSignedIn = true, isConnected = true, ...deviceSettings }: Options = {},
): Promise<TestServices> {
  startedApis.add(api);
  const services: TestServices = {
    ...createFakeServices({ apiUrl: await api.server.start(), ...deviceSettings }),
    network: new TestNetworkService(isConnected),
    sessionStore: createSessionStore(
      isSignedIn ? { token: 'session-token', userId: api.account.user.id } : null,
    ),
  };
  render(
    <SafeAreaProvider initialMetrics={phoneMetrics}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await act(() => Promise.resolve());
  return services;
}
