import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import type { QueryScope } from './queryClient';

const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
/** Android cannot read an AsyncStorage value above 2 MB, so only the most recent salon queries are stored. */
const MAX_SALON_QUERY_COUNT = 15;

const persistedScopes: QueryScope[] = [
  'me',
  'salons',
  'rewards',
  'points',
  'bookings',
  'vouchers',
  'offers',
  'offerClaims',
];

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache',
  throttleTime: 500,
});

/** Disables garbage collection for the persisted scopes, because it would also remove a query from storage. */
export function retainPersistedQueries(queryClient: QueryClient): void {
  for (const scope of persistedScopes) queryClient.setQueryDefaults([scope], { gcTime: Infinity });
}

/** The stored cache is restored only for the same `userId` and app version. */
export function createPersistOptions(
  queryClient: QueryClient,
  userId: string | undefined,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  function countNewerSalonQueries(updatedAtMs: number): number {
    return queryClient
      .getQueryCache()
      .findAll({ queryKey: ['salons'], predicate: ({ state }) => state.dataUpdatedAt > updatedAtMs }).length;
  }

  return {
    persister,
    maxAge: MAX_AGE_MS,
    buster: [userId, Constants.expoConfig?.version].join(' '),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey: [scope], state }) => {
        if (state.data === undefined || !persistedScopes.includes(scope)) return false;
        return scope !== 'salons' || countNewerSalonQueries(state.dataUpdatedAt) < MAX_SALON_QUERY_COUNT;
      },
    },
  };
}
