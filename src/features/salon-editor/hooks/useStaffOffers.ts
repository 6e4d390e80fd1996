import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Offer, OfferRequest } from '@/services/api/schema';
import { useIdempotentMutation } from '@/services/api/useIdempotentMutation';
import { type PagedQuery, usePagedQuery } from '@/services/api/usePagedQuery';
import { showSuccessToast } from '@/utils/feedback';

export function useStaffOfferList(): PagedQuery<Offer> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['offers', 'staffList'],
    fetchPage: (cursor) => readBody(api.GET('/staff/offers', { params: { query: { cursor } } })),
  });
}

export function useStaffOffer(id: string | undefined): UseQueryResult<Offer> {
  const api = useApi();
  return useQuery({
    queryKey: ['offers', 'staff', id],
    queryFn: id ? () => readBody(api.GET('/staff/offers/{id}', { params: { path: { id } } })) : skipToken,
    gcTime: 0, // A cached offer would prefill the form with outdated values.
  });
}

/** Replaces the offer with `id`, or creates one when `id` is undefined. */
export function useSaveOffer(id: string | undefined): UseMutationResult<void, Error, OfferRequest> {
  const api = useApi();
  return useIdempotentMutation({
    mutationFn: async (body: OfferRequest, header) => {
      if (id) await api.PUT('/staff/offers/{id}', { params: { path: { id } }, body });
      else await api.POST('/staff/offers', { params: { header }, body });
    },
    onSuccess: () => showSuccessToast(t('salonEditor.offers.saved')),
  });
}

/** Its variable is the offer ID. */
export function useEndOffer(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => api.POST('/staff/offers/{id}/end', { params: { path: { id } } }),
    onSuccess: () => showSuccessToast(t('salonEditor.offers.end.success')),
    meta: { showsErrorInline: true },
  });
}
