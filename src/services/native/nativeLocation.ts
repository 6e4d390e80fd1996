import { Accuracy, getCurrentPositionAsync } from 'expo-location';

import type { LocationService } from '../location';

export const nativeLocation: LocationService = {
  async getPosition() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
