import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/usePermission';
import { useApi } from '@/services/api/ApiProvider';
import { useServices } from '@/services/ServicesContext';

/**
 * Keeps the session's push token in step with the notification permission, without prompting.
 * Removing the token makes the server send booking updates by e-mail.
 */
export function usePushRegistration(): void {
  const api = useApi();
  const { push } = useServices();
  const { status } = usePermission('notifications');
  const isOnline = useIsOnline();

  const { mutate: syncPushToken } = useMutation({
    mutationFn: async (isGranted: boolean) => {
      const token = isGranted ? await push.register() : null;
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      if (token) await api.PUT('/me/push-token', { body: { token, platform } });
      else await api.DELETE('/me/push-token');
    },
    // A failure needs no toast: the next launch or reconnection repeats the request.
    meta: { showsErrorInline: true, skipsInvalidation: true },
  });

  useEffect(() => {
    if (status !== undefined && isOnline) syncPushToken(status === 'granted');
  }, [status, isOnline, syncPushToken]);
}
