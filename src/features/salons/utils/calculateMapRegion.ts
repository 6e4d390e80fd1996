import type { Position } from '@/services/location';
import type { MapRegion } from '@/services/salonMap';

import { isNearby, sortByDistance } from './distance';

const MAX_POSITION_COUNT = 6;
const MIN_DELTA_DEG = 0.012;
/** Leaves room for the labels of the outermost pins. */
const MARGIN_FACTOR = 1.45;

/** Returns a region that contains `focus` and the nearby `positions` closest to it. */
export function calculateMapRegion(focus: Position, positions: Position[]): MapRegion {
  const nearbyPositions = sortByDistance(positions, focus).filter((position) => isNearby(focus, position));
  const visiblePositions = [focus, ...nearbyPositions.slice(0, MAX_POSITION_COUNT)];
  const [latitude, latitudeDelta] = calculateCenterAndDelta(visiblePositions.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = calculateCenterAndDelta(visiblePositions.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function calculateCenterAndDelta(degrees: number[]): [center: number, delta: number] {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return [(min + max) / 2, Math.max((max - min) * MARGIN_FACTOR, MIN_DELTA_DEG)];
}
