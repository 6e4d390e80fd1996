import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getLanguage } from '@/i18n';
import { hasErrorCode } from '@/services/api/ApiError';
import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import { useSession } from '@/services/SessionProvider';

/** Its variable is the e-mail address. */
export function useSendSignInCode(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: async (email) => {
      try {
        await api.POST('/auth/code', { body: { email, language: getLanguage() } });
      } catch (error) {
        // resend_too_soon means that a valid code has just been sent.
        if (!hasErrorCode(error, 'resend_too_soon')) throw error;
      }
    },
  });
}

/** Its variable is the code. On success the navigator replaces the sign-in screens. */
export function useVerifySignInCode(email: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { startSession } = useSession();
  return useMutation({
    mutationFn: async (code) => {
      const { token, user } = await readBody(
        api.POST('/auth/verify', { body: { email, code, language: getLanguage() } }),
      );
      await startSession({ token, userId: user.id });
    },
    meta: { showsErrorInline: true },
  });
}
