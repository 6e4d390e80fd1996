import type { CalendarEvent, CalendarService } from '@/services/calendar';

export class FakeCalendarService implements CalendarService {
  readonly events: CalendarEvent[] = [];

  openEventForm(event: CalendarEvent): Promise<void> {
    this.events.push(event);
    return Promise.resolve();
  }
}
