import { useSyncExternalStore } from 'react';

import type { Offer } from '@/services/api/schema';

function subscribeToSeconds(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, 1000);
  return () => clearInterval(intervalId);
}

/** Returns the `offers` that have not reached endsAt. It re-renders only when one of them ends. */
export function useUnexpiredOffers(offers: Offer[]): Offer[] {
  const latestPastEndMs = useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, ...offers.map(({ endsAt }) => Date.parse(endsAt)).filter((endMs) => endMs <= Date.now())),
  );
  return offers.filter(({ endsAt }) => Date.parse(endsAt) > latestPastEndMs);
}
