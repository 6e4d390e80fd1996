import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Salon, SalonUpdate } from '@/services/api/schema';
import { showSuccessToast } from '@/utils/feedback';

const queryKey = ['salons', 'staff'] as const;

export function useStaffSalon(): UseQueryResult<Salon> {
  const api = useApi();
  return useQuery({ queryKey, queryFn: () => readBody(api.GET('/staff/salon')) });
}

export function useUpdateSalon(
  successMessage: string,
  { showsErrorInline = false } = {},
): UseMutationResult<Salon, Error, SalonUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readBody(api.PATCH('/staff/salon', { body })),
    onSuccess: (salon) => {
      queryClient.setQueryData(queryKey, salon);
      showSuccessToast(successMessage);
    },
    meta: { showsErrorInline },
  });
}
