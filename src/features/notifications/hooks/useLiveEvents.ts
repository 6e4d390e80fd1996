import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useCurrentUser } from '@/features/auth/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import { invalidateApiQueries, type QueryScope } from '@/services/api/queryClient';
import type { LiveEvent } from '@/services/api/schema';
import { usePendingLink } from '@/services/PendingLinkProvider';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/services/SessionProvider';

import { connectLiveEvents } from '../utils/connectLiveEvents';

const walletScopes: QueryScope[] = [
  'me',
  'rewards',
  'points',
  'vouchers',
  'offerClaims',
  'giftCards',
  'payments',
];
const checkoutScopes: QueryScope[] = [...walletScopes, 'checkouts', 'visits', 'bookings'];

/** An event without an entry invalidates every scope. That suits "connected", which follows a gap in the events. */
const scopesByEventType: Partial<Record<LiveEvent['type'], QueryScope[]>> = {
  booking_changed: ['bookings', 'slots', 'visits', 'vouchers', 'offerClaims'],
  visit_changed: checkoutScopes,
  visit_approved: checkoutScopes,
  wallet_changed: checkoutScopes,
  notification_created: ['notifications'],
};

function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Applies the server's live events while the app is online and in the foreground. */
export function useLiveEvents(): void {
  const { apiUrl, network } = useServices();
  const { session, endSession } = useSession();
  const { setPendingLink } = usePendingLink();
  const queryClient = useQueryClient();
  const isStaff = useCurrentUser().role === 'staff';
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const token = session?.token;

  useEffect(() => {
    if (!token || !isOnline || !isInForeground) return undefined;

    function handleEvent({ type, resourceId }: LiveEvent): void {
      const scopes = scopesByEventType[type];
      if (scopes)
        void queryClient.invalidateQueries({ predicate: ({ queryKey }) => scopes.includes(queryKey[0]) });
      else void invalidateApiQueries(queryClient);

      if (type === 'visit_approved' && resourceId && !isStaff)
        setPendingLink(`tenfold://visits/${resourceId}`);
    }

    return connectLiveEvents({
      apiUrl,
      network,
      token,
      onEvent: handleEvent,
      onUnauthorized: () => void endSession(),
    });
  }, [apiUrl, network, token, isOnline, isInForeground, isStaff, queryClient, setPendingLink, endSession]);
}
