import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { PointsEntry, Rewards } from '@/services/api/schema';
import { type PagedQuery, usePagedQuery } from '@/services/api/usePagedQuery';

export function useRewards(): UseQueryResult<Rewards> {
  const api = useApi();
  return useQuery({ queryKey: ['rewards'], queryFn: () => readBody(api.GET('/rewards')) });
}

export function usePointsEntries(): PagedQuery<PointsEntry> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['points'],
    fetchPage: (cursor) => readBody(api.GET('/points', { params: { query: { cursor } } })),
  });
}
