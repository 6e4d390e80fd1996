import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Visit } from '@/services/api/schema';
import { useDetailCacheWriter } from '@/services/api/useDetailCacheWriter';
import { useIdempotentMutation } from '@/services/api/useIdempotentMutation';

export function usePendingVisits(): UseQueryResult<Visit[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['visits', 'pending'],
    queryFn: async () => (await readBody(api.GET('/visits'))).items,
  });
}

export function useVisit(visitId: string): UseQueryResult<Visit> {
  const api = useApi();
  return useQuery({
    queryKey: ['visits', visitId],
    queryFn: () => readBody(api.GET('/visits/{id}', { params: { path: { id: visitId } } })),
  });
}

/** The mutation's variable is the check-in code. */
export function useCreateVisit(): UseMutationResult<Visit, Error, string> {
  const api = useApi();
  const cacheDetails = useDetailCacheWriter('visits');
  return useIdempotentMutation({
    mutationFn: (code: string, header) =>
      readBody(api.POST('/visits', { body: { code }, params: { header } })),
    onSuccess: (visit) => cacheDetails([visit]),
    meta: { showsErrorInline: true },
  });
}
