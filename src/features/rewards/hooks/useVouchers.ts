import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Voucher, VoucherRequest } from '@/services/api/schema';
import { useDetailCacheWriter } from '@/services/api/useDetailCacheWriter';
import { useIdempotentMutation } from '@/services/api/useIdempotentMutation';

export function useVouchers(): UseQueryResult<Voucher[]> {
  const api = useApi();
  const cacheDetails = useDetailCacheWriter('vouchers');
  return useQuery({
    queryKey: ['vouchers', 'active'],
    queryFn: async () => {
      const { items } = await readBody(api.GET('/vouchers'));
      cacheDetails(items);
      return items;
    },
  });
}

export function useVoucher(voucherId: string): UseQueryResult<Voucher> {
  const api = useApi();
  return useQuery({
    queryKey: ['vouchers', voucherId],
    queryFn: () => readBody(api.GET('/vouchers/{id}', { params: { path: { id: voucherId } } })),
  });
}

export function useCreateVoucher(): UseMutationResult<Voucher, Error, VoucherRequest> {
  const api = useApi();
  const cacheDetails = useDetailCacheWriter('vouchers');
  return useIdempotentMutation({
    mutationFn: (body: VoucherRequest, header) =>
      readBody(api.POST('/vouchers', { body, params: { header } })),
    onSuccess: (voucher) => cacheDetails([voucher]),
    meta: { showsErrorInline: true },
  });
}
