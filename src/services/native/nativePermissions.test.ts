import * as Location from 'expo-location';

import { nativePermissions } from './nativePermissions';

jest.mock('expo-camera', () => ({ Camera: {} }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
])('getStatus maps %j to %s', async (systemResponse, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(systemResponse);

  expect(await nativePermissions.getStatus('location')).toBe(expectedStatus);
});

test('request reports a refusal even when the system allows another prompt', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  expect(await nativePermissions.request('location')).toBe('denied');
});
