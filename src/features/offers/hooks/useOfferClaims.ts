import { type UseMutationResult, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import { invalidateApiQueries } from '@/services/api/queryClient';
import type { OfferClaim } from '@/services/api/schema';
import { useIdempotentMutation } from '@/services/api/useIdempotentMutation';

export function useOfferClaims(): UseQueryResult<OfferClaim[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['offerClaims'],
    queryFn: async () => (await readBody(api.GET('/offer-claims'))).items,
  });
}

/** The mutation's variable is the offer ID. It stays pending until the offer has been refetched. */
export function useClaimOffer(): UseMutationResult<OfferClaim, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    mutationFn: (id: string, header) =>
      readBody(api.POST('/offers/{id}/claims', { params: { path: { id }, header } })),
    onSettled: () => invalidateApiQueries(queryClient),
    meta: { skipsInvalidation: true },
  });
}
