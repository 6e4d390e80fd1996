import type { ReactElement } from 'react';

import type { Position } from './location';

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapPin extends Position {
  id: string;
  accessibilityLabel: string;
  isSelected: boolean;
  content: ReactElement;
}

/** The map fills its parent. */
export interface SalonMapProps {
  /** The map moves to this region whenever its values change. */
  region: MapRegion;
  pins: MapPin[];
  userPosition: Position | null;
  /** The heights that other views cover at the map's edges. */
  insets: { top: number; bottom: number };
  onPinPress: (pinId: string) => void;
  onLoadFailure: () => void;
}
