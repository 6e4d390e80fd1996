import { createEventInCalendarAsync } from 'expo-calendar/legacy';

import type { CalendarService } from '../calendar';

export const nativeCalendar: CalendarService = {
  async openEventForm(event) {
    await createEventInCalendarAsync(event);
  },
};
