import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { useApi } from '@/services/api/ApiProvider';
import { showSuccessToast } from '@/utils/feedback';

/** Its variable is the service ID. */
export function useArchiveService(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => api.DELETE('/staff/services/{id}', { params: { path: { id } } }),
    onSuccess: () => showSuccessToast(t('salonEditor.services.archive.success')),
    meta: { showsErrorInline: true },
  });
}
