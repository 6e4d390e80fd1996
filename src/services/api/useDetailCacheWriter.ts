import { useQueryClient } from '@tanstack/react-query';

import type { QueryScope } from './queryClient';

/** Returns a function that caches each item under [scope, id], so that its detail screen opens at once and offline. */
export function useDetailCacheWriter(scope: QueryScope): (items: { id: string }[]) => void {
  const queryClient = useQueryClient();
  return (items) => {
    for (const item of items) queryClient.setQueryData([scope, item.id], item);
  };
}
