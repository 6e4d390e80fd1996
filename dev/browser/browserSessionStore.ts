import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SessionStore, StoredSession } from '@/services/sessionStore';

const STORAGE_KEY = 'session';

export const browserSessionStore: SessionStore = {
  loadSession: async () =>
    JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null') as StoredSession | null,
  saveSession: (session) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
  deleteSession: () => AsyncStorage.removeItem(STORAGE_KEY),
};
