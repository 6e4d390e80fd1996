import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import type { QueryScope } from './queryClient';

const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** The persisted scopes. Each stores only its most recent queries, because Android cannot read a value above 2 MB. */
const maxQueryCountByScope = new Map<QueryScope, number>([
  ['me', 1],
  ['rewards', 1],
  ['points', 1],
  ['offerClaims', 1],
  ['salons', 15],
  ['offers', 40],
  ['vouchers', 40],
  ['bookings', 60],
]);

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache',
  throttleTime: 500,
});

/** Disables garbage collection for the persisted scopes, because it would also remove a query from storage. */
export function retainPersistedQueries(queryClient: QueryClient): void {
  for (const scope of maxQueryCountByScope.keys())
    queryClient.setQueryDefaults([scope], { gcTime: Infinity });
}

/** The stored cache is restored only for the same `userId` and app version. */
export function createPersistOptions(
  queryClient: QueryClient,
  userId: string | undefined,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  function shouldDehydrateQuery({ queryKey: [scope], state: { dataUpdatedAt } }: Query): boolean {
    const maxQueryCount = maxQueryCountByScope.get(scope);
    if (!maxQueryCount || Date.now() - dataUpdatedAt > MAX_AGE_MS) return false;
    const newerQueries = queryClient
      .getQueryCache()
      .findAll({ queryKey: [scope], predicate: ({ state }) => state.dataUpdatedAt > dataUpdatedAt });
    return newerQueries.length < maxQueryCount;
  }

  return {
    persister,
    maxAge: MAX_AGE_MS,
    buster: [userId, Constants.expoConfig?.version].join(' '),
    dehydrateOptions: { shouldDehydrateQuery },
  };
}
