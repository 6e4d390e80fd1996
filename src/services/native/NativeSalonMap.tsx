import type { ComponentType } from 'react';

import type { SalonMapProps } from '../salonMap';

export function getNativeSalonMap(): ComponentType<SalonMapProps> | null {
  return null;
}
