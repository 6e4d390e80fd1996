import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { t } from 'i18next';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Checkout, CheckoutPreview, CheckoutRequest, CodeLookup } from '@/services/api/schema';
import { useIdempotentMutation } from '@/services/api/useIdempotentMutation';
import { type PagedQuery, usePagedQuery } from '@/services/api/usePagedQuery';
import { playSuccessHaptic, showSuccessToast } from '@/utils/feedback';

export function useCheckoutList(): PagedQuery<Checkout> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['checkouts'],
    fetchPage: (cursor) => readBody(api.GET('/staff/checkouts', { params: { query: { cursor } } })),
  });
}

/** While isPlaceholderData is true, the totals are those of the previous request. */
export function useCheckoutPreview(body: CheckoutRequest): UseQueryResult<CheckoutPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['checkoutPreview', body],
    queryFn: () => readBody(api.POST('/staff/checkouts/preview', { body })),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useCreateCheckout(): UseMutationResult<Checkout, Error, CheckoutRequest> {
  const api = useApi();
  return useIdempotentMutation({
    mutationFn: (body: CheckoutRequest, header) =>
      readBody(api.POST('/staff/checkouts', { params: { header }, body })),
  });
}

/** Its variable is the checkout ID. */
export function useVoidCheckout(): UseMutationResult<Checkout, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => readBody(api.POST('/staff/checkouts/{id}/void', { params: { path: { id } } })),
    onSuccess: ({ visitId }) =>
      showSuccessToast(visitId ? t('checkout.void.visitSuccess') : t('checkout.void.success')),
    meta: { showsErrorInline: true },
  });
}

/** Its variable is the typed or scanned code. */
export function useLookUpCode(): UseMutationResult<CodeLookup, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (code) => readBody(api.POST('/staff/code-lookups', { body: { code } })),
    onSuccess: playSuccessHaptic,
    meta: { showsErrorInline: true, skipsInvalidation: true },
  });
}
