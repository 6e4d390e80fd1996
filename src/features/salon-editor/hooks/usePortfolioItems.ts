import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { useApi } from '@/services/api/ApiProvider';
import type { PortfolioItemUpdate } from '@/services/api/schema';
import { showSuccessToast } from '@/utils/feedback';

export function useUpdatePortfolioItem(id: string): UseMutationResult<unknown, Error, PortfolioItemUpdate> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => api.PATCH('/staff/portfolio/{id}', { params: { path: { id } }, body }),
    onSuccess: () => showSuccessToast(t('salonEditor.portfolio.saved')),
  });
}

/** Its variable is the portfolio item ID. */
export function useDeletePortfolioItem(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => api.DELETE('/staff/portfolio/{id}', { params: { path: { id } } }),
    onSuccess: () => showSuccessToast(t('salonEditor.deletePhoto.success')),
    meta: { showsErrorInline: true },
  });
}
