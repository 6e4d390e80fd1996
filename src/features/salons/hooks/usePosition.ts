import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/usePermission';
import type { Position } from '@/services/location';
import { type Preference, usePreference } from '@/services/preferences';
import { useServices } from '@/services/ServicesContext';

import { calculateDistanceMiles, formatMiles, roundPosition } from '../utils/distance';

const POSITION_STALE_TIME_MS = 5 * 60_000;

const positionPreference: Preference<Position | null> = {
  key: 'position',
  scope: 'user',
  defaultValue: null,
};

/** Returns the last stored position. Requests at launch use it instead of waiting for a location fix. */
export function usePosition(): Position | null {
  return usePreference(positionPreference)[0];
}

export function useDistanceText(destination: Position): string | undefined {
  const position = usePosition();
  return position ? formatMiles(calculateDistanceMiles(position, destination)) : undefined;
}

/** Disabled without the location permission. */
export function useLocationFix(): UseQueryResult<Position> {
  const { location } = useServices();
  return useQuery({
    queryKey: ['device', 'position'],
    queryFn: async () => roundPosition(await location.getPosition()),
    enabled: usePermission('location').status === 'granted',
    staleTime: POSITION_STALE_TIME_MS,
  });
}

/** Stores each location fix, and removes the stored position when the permission ends. Mount it once. */
export function usePositionTracking(): void {
  const [, setPosition] = usePreference(positionPreference);
  const { status } = usePermission('location');
  const { data: locationFix } = useLocationFix();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (status === 'denied' || status === 'undetermined') setPosition(null);
    // The position is part of query keys, so a change while offline would hide the cached salons.
    else if (locationFix && isOnline) setPosition(locationFix);
  }, [status, locationFix, isOnline, setPosition]);
}
