import * as SecureStore from 'expo-secure-store';

import type { SessionStore, StoredSession } from '../sessionStore';

const STORAGE_KEY = 'session';

export const nativeSessionStore: SessionStore = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY);
    return json ? (JSON.parse(json) as StoredSession) : null;
  },
  saveSession: (session) =>
    SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(session), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteSession: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
