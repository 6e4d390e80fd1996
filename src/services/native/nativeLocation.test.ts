import { getLastKnownPositionAsync } from 'expo-location';

import { nativeLocation } from './nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn().mockResolvedValue({ coords: { latitude: 31, longitude: -98 } }),
}));

test('getPosition returns a recent fix', async () => {
  getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 30, longitude: -97 } });

  expect(await nativeLocation.getPosition()).toEqual({ lat: 30, lng: -97 });
});

test('getPosition requests a new fix when there is no recent one', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await nativeLocation.getPosition()).toEqual({ lat: 31, lng: -98 });
});
