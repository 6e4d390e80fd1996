import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { useApi } from '@/services/api/ApiProvider';
import type { SalonClosureRequest } from '@/services/api/schema';
import { useIdempotentMutation } from '@/services/api/useIdempotentMutation';
import { showSuccessToast } from '@/utils/feedback';

export function useCreateClosure(): UseMutationResult<unknown, Error, SalonClosureRequest> {
  const api = useApi();
  return useIdempotentMutation({
    mutationFn: (body: SalonClosureRequest, header) =>
      api.POST('/staff/closures', { params: { header }, body }),
    onSuccess: () => showSuccessToast(t('salonEditor.closures.saved')),
  });
}

/** Its variable is the closure ID. */
export function useDeleteClosure(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => api.DELETE('/staff/closures/{id}', { params: { path: { id } } }),
    onSuccess: () => showSuccessToast(t('salonEditor.closures.reopen.success')),
    meta: { showsErrorInline: true },
  });
}
