import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import type { LocationService } from '../location';

const MAX_FIX_AGE_MS = 5 * 60_000;

export const nativeLocation: LocationService = {
  async getPosition() {
    // A new fix can take several seconds, and a recent one is accurate enough to sort salons.
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
