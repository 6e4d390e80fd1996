import { nativeSessionStore } from './nativeSessionStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

const session = { token: 'session-token', userId: 'user-1' };

test('loads the saved session', async () => {
  await nativeSessionStore.saveSession(session);

  expect(await nativeSessionStore.loadSession()).toEqual(session);
});

test('loads null after deleteSession', async () => {
  await nativeSessionStore.saveSession(session);

  await nativeSessionStore.deleteSession();

  expect(await nativeSessionStore.loadSession()).toBeNull();
});
