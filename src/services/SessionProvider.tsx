import { createContext, type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { useResetUserPreferences } from './preferences';
import { useServices } from './ServicesContext';
import type { StoredSession } from './sessionStore';

interface SessionState {
  session: StoredSession | null;
  startSession: (session: StoredSession) => Promise<void>;
  /** Removes `session` from the phone, unless another has replaced it. It does not revoke it on the server. */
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
  const latestSession = useRef(initialSession);

  const state = useMemo<SessionState>(
    () => ({
      session,
      startSession: async (newSession) => {
        await sessionStore.saveSession(newSession);
        latestSession.current = newSession;
        setSession(newSession);
      },
      endSession: async () => {
        // A request of an earlier session can receive its 401 after the next sign-in.
        if (latestSession.current !== session) return;
        latestSession.current = null;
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
