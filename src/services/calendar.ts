export interface CalendarEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface CalendarService {
  /** Opens the system's event form, prefilled with `event`, unless the system needs a permission that is denied. */
  openEventForm(event: CalendarEvent): Promise<'opened' | 'denied'>;
}
