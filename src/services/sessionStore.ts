export interface StoredSession {
  token: string;
  userId: string;
}

export interface SessionStore {
  loadSession(): Promise<StoredSession | null>;
  saveSession(session: StoredSession): Promise<void>;
  deleteSession(): Promise<void>;
}
