import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { User, UserUpdate } from '@/services/api/schema';

export function useUpdateProfile(): UseMutationResult<User, Error, UserUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readBody(api.PATCH('/me', { body })),
    onSuccess: (user) => queryClient.setQueryData(['me'], user),
  });
}
