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
import type { OfferClaim, StaffVisit } from '@/services/api/schema';
import { showSuccessToast } from '@/utils/feedback';

export function useVisitQueue(): UseQueryResult<StaffVisit[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['visits', 'queue'],
    queryFn: async () => (await readBody(api.GET('/staff/visits'))).items,
  });
}

export function useStaffVisit(id: string | undefined): UseQueryResult<StaffVisit> {
  const api = useApi();
  return useQuery({
    queryKey: ['visits', 'staff', id],
    queryFn: id ? () => readBody(api.GET('/staff/visits/{id}', { params: { path: { id } } })) : skipToken,
    gcTime: 0, // A cached visit would prefill the checkout with outdated values.
  });
}

export function useVisitOfferClaims(id: string | undefined): UseQueryResult<OfferClaim[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['offerClaims', 'visit', id],
    queryFn: id
      ? async () =>
          (await readBody(api.GET('/staff/visits/{id}/offer-claims', { params: { path: { id } } }))).items
      : skipToken,
    gcTime: 0,
  });
}

/** Its variable is the visit ID. */
export function useRejectVisit(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => api.POST('/staff/visits/{id}/reject', { params: { path: { id } } }),
    onSuccess: () => showSuccessToast(t('checkout.reject.success')),
    meta: { showsErrorInline: true },
  });
}
