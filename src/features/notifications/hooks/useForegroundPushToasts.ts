import { useEffect } from 'react';

import { usePendingLink } from '@/services/PendingLinkProvider';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/utils/feedback';

/** Shows a push message that arrives while the app is open as a toast that opens its link. */
export function useForegroundPushToasts(): void {
  const { push } = useServices();
  const { setPendingLink } = usePendingLink();
  useEffect(
    () =>
      push.onMessage(({ title, body, link, isOpened }) => {
        if (!isOpened) showToast({ type: 'info', title, body, onPress: () => setPendingLink(link) });
      }),
    [push, setPendingLink],
  );
}
