import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import '@/i18n';

import { nativePush } from './nativePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const text = { title: 'Booking confirmed', body: 'See you Saturday' };
const link = 'tenfold://bookings/booking-1';
const apnsNotification = {
  request: { content: { ...text, data: null }, trigger: { type: 'push', payload: { link } } },
};
const fcmNotification = { request: { content: { ...text, data: { link } }, trigger: { type: 'push' } } };

beforeEach(() => jest.clearAllMocks());

test('returns the native device token', async () => {
  expect(await nativePush.register()).toBe('device-token');
});

test('returns null when the permission is refused', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await nativePush.register()).toBeNull();
});

test('creates one channel per category on Android only', async () => {
  await nativePush.register();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.select({ android: ['bookings', 'rewards', 'offers'], ios: [] }));
});

test.each([
  ['APNs', apnsNotification],
  ['FCM', fcmNotification],
])('reads the link of a tapped %s message', (_name, notification) => {
  const handler = jest.fn();
  nativePush.onMessage(handler);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

  expect(handler).toHaveBeenCalledWith({ ...text, link, isOpened: true });
});

test('reports a foreground message as not opened', () => {
  const handler = jest.fn();
  nativePush.onMessage(handler);

  Notifications.addNotificationReceivedListener.mock.lastCall[0](fcmNotification);

  expect(handler).toHaveBeenCalledWith({ ...text, link, isOpened: false });
});

test('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: apnsNotification });
  const handler = jest.fn();

  nativePush.onMessage(handler);

  expect(handler).toHaveBeenCalledWith({ ...text, link, isOpened: true });
});
