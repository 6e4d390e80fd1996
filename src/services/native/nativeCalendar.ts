import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from '../calendar';

export const nativeCalendar: CalendarService = {
  async openEventForm(event) {
    // From iOS 17, and on Android, the form runs outside the app and needs no permission.
    const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    await createEventInCalendarAsync(event);
    return 'opened';
  },
};
