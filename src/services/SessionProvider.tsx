import { createContext, type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { useResetUserPreferences } from './preferences';
import { useServices } from './ServicesContext';
import type { StoredSession } from './sessionStore';

interface SessionState {
  session: StoredSession | null;
  startSession: (session: StoredSession) => Promise<void>;
  /** Removes the session from the phone. It does not revoke it on the server. */
  endSession: () => Promise<void>;
}

const SessionContext = createContext<SessionState | null>(null);

interface Props {
  initialSession: StoredSession | null;
  children: ReactNode;
}

export function SessionProvider({ initialSession, children }: Props): ReactElement {
  const { sessionStore } = useServices();
  const resetUserPreferences = useResetUserPreferences();
  const [session, setSession] = useState(initialSession);

  const state = useMemo<SessionState>(
    () => ({
      session,
      startSession: async (newSession) => {
        await sessionStore.saveSession(newSession);
        setSession(newSession);
      },
      endSession: async () => {
        setSession(null);
        resetUserPreferences();
        await sessionStore.deleteSession();
      },
    }),
    [session, sessionStore, resetUserPreferences],
  );

  return <SessionContext value={state}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
