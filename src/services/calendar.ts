export interface CalendarEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface CalendarService {
  /** Opens the system's event form, prefilled with `event`. */
  openEventForm(event: CalendarEvent): Promise<void>;
}
