import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/services/api/ApiProvider';
import { createAuthHeaders, readBody } from '@/services/api/client';
import type { TryOn } from '@/services/api/schema';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/services/SessionProvider';
import { showSuccessToast } from '@/utils/feedback';

import { tryOnKeys } from './useTryOns';

export function useSetTryOnSaved(): UseMutationResult<TryOn, Error, Pick<TryOn, 'id' | 'isSaved'>> {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, isSaved }) =>
      readBody(api.PATCH('/tryons/{id}', { params: { path: { id } }, body: { isSaved } })),
    onSuccess: (tryOn) => {
      queryClient.setQueryData([...tryOnKeys.details, tryOn.id], tryOn);
      showSuccessToast(t(tryOn.isSaved ? 'tryOn.save.savedToast' : 'tryOn.save.removedToast'));
    },
  });
}

export function useDeleteTryOn(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.DELETE('/tryons/{id}', { params: { path: { id } } }),
    onSuccess: () => {
      queryClient.removeQueries({ queryKey: tryOnKeys.previews });
      showSuccessToast(t('tryOn.delete.toast'));
    },
    meta: { showsErrorInline: true },
  });
}

export function useShareTryOn(): UseMutationResult<void, Error, TryOn> {
  const { apiUrl, sharing } = useServices();
  const token = useSession().session?.token;
  return useMutation({
    mutationFn: (tryOn) => sharing.shareImage(apiUrl + tryOn.resultUrl, createAuthHeaders(token)),
    meta: { skipsInvalidation: true },
  });
}
