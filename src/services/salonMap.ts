import type { Position } from './location';

export interface SalonMapProps {
  userPosition: Position | null;
}
