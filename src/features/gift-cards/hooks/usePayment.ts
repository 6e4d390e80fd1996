import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { GiftCardPurchase, Payment } from '@/services/api/schema';
import { useIdempotentMutation } from '@/services/api/useIdempotentMutation';
import { type Preference, usePreference } from '@/services/preferences';
import { useServices } from '@/services/ServicesContext';

/** The last payment that can still be completed, so that it survives closing the app. */
export const openPaymentIdPreference: Preference<string | null> = {
  key: 'openPaymentId',
  scope: 'user',
  defaultValue: null,
};

export function isPaymentOpen({ status }: Payment): boolean {
  return status === 'pending' || status === 'failed';
}

export function usePurchaseGiftCard(): UseMutationResult<Payment, Error, GiftCardPurchase> {
  const api = useApi();
  const [, setOpenPaymentId] = usePreference(openPaymentIdPreference);
  return useIdempotentMutation({
    mutationFn: (body: GiftCardPurchase, header) =>
      readBody(api.POST('/gift-cards', { body, params: { header } })),
    onSuccess: ({ id }) => setOpenPaymentId(id),
  });
}

/** The mutation is pending until the processor's page has closed and the payment has been refetched. */
export function useOpenPaymentPage(): UseMutationResult<void, Error, Payment> {
  const { apiUrl, paymentBrowser } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ id, checkoutUrl }) => {
      if (checkoutUrl) await paymentBrowser.openPaymentPage(new URL(checkoutUrl, apiUrl).href);
      await queryClient.invalidateQueries({ queryKey: ['payments', id] });
    },
  });
}

/** With `pollIntervalMs`, it refetches until the payment has a final status. */
export function usePayment(paymentId: string, pollIntervalMs?: number): UseQueryResult<Payment> {
  const api = useApi();
  const queryClient = useQueryClient();
  const [openPaymentId, setOpenPaymentId] = usePreference(openPaymentIdPreference);
  const query = useQuery({
    queryKey: ['payments', paymentId],
    queryFn: () => readBody(api.GET('/payments/{id}', { params: { path: { id: paymentId } } })),
    refetchInterval: ({ state }) => (state.data && isPaymentOpen(state.data) ? pollIntervalMs : false),
  });

  const hasOpenPaymentEnded =
    paymentId === openPaymentId && query.data !== undefined && !isPaymentOpen(query.data);
  useEffect(() => {
    if (!hasOpenPaymentEnded) return;
    setOpenPaymentId(null);
    void queryClient.invalidateQueries({ queryKey: ['giftCards'] });
  }, [hasOpenPaymentEnded, setOpenPaymentId, queryClient]);

  return query;
}
