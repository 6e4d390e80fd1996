import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { DeletionPreview } from '@/services/api/schema';
import { useSession } from '@/services/SessionProvider';
import { durationMs } from '@/theme';
import { showSuccessToast } from '@/utils/feedback';

export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['deletionPreview'],
    queryFn: () => readBody(api.GET('/me/deletion-preview')),
    gcTime: 0,
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { endSession } = useSession();
  return useMutation({
    mutationFn: async () => {
      await api.DELETE('/me');
      await endSession();
    },
    onSuccess: () => {
      // Ending the session remounts ToastHost, which would discard an immediate toast.
      setTimeout(() => showSuccessToast(t('profile.deletion.success')), durationMs.medium);
    },
    meta: { showsErrorInline: true, skipsInvalidation: true },
  });
}
