import type { CalendarEvent, CalendarService } from '@/services/calendar';

export class FakeCalendarService implements CalendarService {
  readonly events: CalendarEvent[] = [];
  isPermissionDenied = false;

  openEventForm(event: CalendarEvent): Promise<'opened' | 'denied'> {
    if (this.isPermissionDenied) return Promise.resolve('denied');
    this.events.push(event);
    return Promise.resolve('opened');
  }
}
