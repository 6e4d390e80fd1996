import { MutationCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './ApiError';

/** The first element of every query key. "device" holds values read from the phone instead of the API. */
export type QueryScope =
  | 'me'
  | 'deletionPreview'
  | 'salons'
  | 'slots'
  | 'bookings'
  | 'bookingPrice'
  | 'visits'
  | 'rewards'
  | 'points'
  | 'vouchers'
  | 'offers'
  | 'offerClaims'
  | 'giftCards'
  | 'payments'
  | 'designs'
  | 'tryOns'
  | 'notifications'
  | 'checkinCode'
  | 'checkouts'
  | 'checkoutPreview'
  | 'device';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryScope, ...unknown[]];
    mutationMeta: {
      /** The caller renders the error, so no toast appears. */
      showsErrorInline?: boolean;
      /** The mutation updates the cache itself, or changes nothing in it. */
      skipsInvalidation?: boolean;
    };
  }
}

const STALE_TIME_MS = 10_000;

/**
 * After each mutation the client refetches every mounted query, so that no list shows a state from before a save.
 * That includes a failed mutation, since a conflict means that the cache was outdated.
 */
export function createQueryClient(showError: (error: Error) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The retry pauses until the server is reachable again.
        retry: (failureCount, error) =>
          failureCount < 1 && hasErrorCode(error, 'network_unreachable', 'timeout'),
      },
      // With the default networkMode, an offline mutation would be queued and sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSettled: (_data, error, _variables, _onMutateResult, { meta }) => {
        if (error && !meta?.showsErrorInline) showError(error);
        if (!meta?.skipsInvalidation) void invalidateApiQueries(queryClient);
      },
    }),
  });
  queryClient.setQueryDefaults(['device'], { networkMode: 'always', staleTime: 0 });
  return queryClient;
}

export function invalidateApiQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => query.queryKey[0] !== 'device' });
}
