import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { useSession } from '@/services/SessionProvider';

/** Revokes the session first, so that a signed-out phone receives no more of the user's push messages. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { endSession } = useSession();
  return useMutation({
    mutationFn: async () => {
      await api.DELETE('/auth/session');
      await endSession();
    },
    meta: { skipsInvalidation: true },
  });
}
