import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { GiftCard, GiftCardTransfer, GiftCardTxn } from '@/services/api/schema';
import { useDetailCacheWriter } from '@/services/api/useDetailCacheWriter';
import { useIdempotentMutation } from '@/services/api/useIdempotentMutation';
import { type PagedQuery, usePagedQuery } from '@/services/api/usePagedQuery';

export function useGiftCards(): PagedQuery<GiftCard> {
  const api = useApi();
  const cacheDetails = useDetailCacheWriter('giftCards');
  return usePagedQuery({
    queryKey: ['giftCards', 'list'],
    fetchPage: async (cursor) => {
      const page = await readBody(api.GET('/gift-cards', { params: { query: { cursor } } }));
      cacheDetails(page.items);
      return page;
    },
  });
}

export function useGiftCard(id: string): UseQueryResult<GiftCard> {
  const api = useApi();
  return useQuery({
    queryKey: ['giftCards', id],
    queryFn: () => readBody(api.GET('/gift-cards/{id}', { params: { path: { id } } })),
  });
}

export function useGiftCardTxns(id: string): UseQueryResult<GiftCardTxn[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['giftCards', id, 'transactions'],
    queryFn: async () =>
      (await readBody(api.GET('/gift-cards/{id}/transactions', { params: { path: { id } } }))).items,
  });
}

export function useTransferGiftCard(id: string): UseMutationResult<unknown, Error, GiftCardTransfer> {
  const api = useApi();
  return useIdempotentMutation({
    mutationFn: (body: GiftCardTransfer, header) =>
      api.POST('/gift-cards/{id}/transfer', { body, params: { path: { id }, header } }),
    meta: { showsErrorInline: true },
  });
}
