import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeCalendar } from './nativeCalendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

test.each([
  { platform: 'ios', version: '16.7', granted: false, expectedResult: 'denied', expectedFormCount: 0 },
  { platform: 'ios', version: '16.7', granted: true, expectedResult: 'opened', expectedFormCount: 1 },
  { platform: 'ios', version: '17.0', granted: false, expectedResult: 'opened', expectedFormCount: 1 },
  { platform: 'android', version: 36, granted: false, expectedResult: 'opened', expectedFormCount: 1 },
])(
  'openEventForm on $platform $version with granted=$granted returns $expectedResult',
  async ({ platform, version, granted, expectedResult, expectedFormCount }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    requestCalendarPermissionsAsync.mockResolvedValue({ granted });
    createEventInCalendarAsync.mockClear();

    const result = await nativeCalendar.openEventForm({ title: 'Gel manicure' });

    expect(result).toBe(expectedResult);
    expect(createEventInCalendarAsync).toHaveBeenCalledTimes(expectedFormCount);
  },
);
