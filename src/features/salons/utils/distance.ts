import type { Position } from '@/services/location';
import { formatInteger } from '@/utils/numberFormat';

const EARTH_RADIUS_MILES = 3958.8;
const NEARBY_RADIUS_MILES = 25;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceMiles(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(haversine));
}

export function isNearby(from: Position, to: Position): boolean {
  return calculateDistanceMiles(from, to) <= NEARBY_RADIUS_MILES;
}

export function sortByDistance<Item extends Position>(items: Item[], origin: Position): Item[] {
  return [...items].sort(
    (first, second) => calculateDistanceMiles(origin, first) - calculateDistanceMiles(origin, second),
  );
}

/** Gives "0.4 mi", or whole miles from 10. */
export function formatMiles(miles: number): string {
  return `${miles < 9.95 ? Math.max(miles, 0.1).toFixed(1) : formatInteger(Math.round(miles))} mi`;
}

/** Rounds to 3 decimals, about 100 m, so that the exact position is neither stored nor sent. */
export function roundPosition({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
