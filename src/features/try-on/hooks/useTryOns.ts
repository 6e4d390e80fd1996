import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { TryOn } from '@/services/api/schema';
import { type PagedQuery, usePagedQuery } from '@/services/api/usePagedQuery';

export const tryOnKeys = {
  lists: ['tryOns', 'list'],
  details: ['tryOns', 'detail'],
  previews: ['tryOns', 'preview'],
} as const;

/** Lists the saved try-ons, the recent ones, or both when `isSaved` is undefined. */
export function useTryOns(isSaved?: boolean): PagedQuery<TryOn> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...tryOnKeys.lists, { isSaved }],
    fetchPage: (cursor) => readBody(api.GET('/tryons', { params: { query: { isSaved, cursor } } })),
  });
}

export function useTryOn(id: string | undefined, initialData?: TryOn): UseQueryResult<TryOn> {
  const api = useApi();
  return useQuery({
    queryKey: [...tryOnKeys.details, id],
    queryFn: id ? () => readBody(api.GET('/tryons/{id}', { params: { path: { id } } })) : skipToken,
    initialData,
  });
}
