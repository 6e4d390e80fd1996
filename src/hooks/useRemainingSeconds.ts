import { useSyncExternalStore } from 'react';

function subscribeToTicks(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, 250);
  return () => clearInterval(intervalId);
}

/** Returns the whole seconds until `deadlineMs`, or 0. Call it in a leaf component: it re-renders each second. */
export function useRemainingSeconds(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}
