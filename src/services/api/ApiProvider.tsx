import { onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createContext, type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { showErrorToast } from '@/utils/feedback';

import { useServices } from '../ServicesContext';
import { useSession } from '../SessionProvider';
import { hasErrorCode } from './ApiError';
import { type ApiClient, createApiClient } from './client';
import { createPersistOptions, retainPersistedQueries } from './offlineCache';
import { createQueryClient } from './queryClient';
import { useOnlineTracking } from './useOnlineTracking';

const REQUEST_TIMEOUT_MS = 15_000;

const ApiContext = createContext<ApiClient | null>(null);

interface Props {
  children: ReactNode;
}

/** Provides the API client and the query cache. A new session remounts both, so no data passes between users. */
export function ApiProvider({ children }: Props): ReactElement {
  const { session } = useSession();
  return <SessionApiProvider key={session?.token}>{children}</SessionApiProvider>;
}

function SessionApiProvider({ children }: Props): ReactElement {
  const { apiUrl, network } = useServices();
  const { session, endSession } = useSession();

  const [api] = useState(() =>
    createApiClient({
      apiUrl,
      network,
      token: session?.token,
      timeoutMs: REQUEST_TIMEOUT_MS,
      onError: (error) => {
        if (hasErrorCode(error, 'unauthorized')) void endSession();
        if (hasErrorCode(error, 'network_unreachable', 'timeout')) onlineManager.setOnline(false);
      },
    }),
  );
  useOnlineTracking(api, network);

  const [queryClient] = useState(() => {
    const newClient = createQueryClient(showErrorToast);
    retainPersistedQueries(newClient);
    return newClient;
  });
  const persistOptions = useMemo(
    () => createPersistOptions(queryClient, session?.userId),
    [queryClient, session],
  );

  useEffect(() => {
    // Saving the empty cache also supersedes a throttled write of the previous user's data.
    if (!session) void persistQueryClientSave({ ...persistOptions, queryClient });
  }, [session, persistOptions, queryClient]);

  return (
    <ApiContext value={api}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </ApiContext>
  );
}

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiProvider');
}
