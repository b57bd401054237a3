interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes: string;
}

export interface Calendar {
  /** Opens the system's event editor, prefilled. */
  addEvent(event: CalendarEvent): Promise<'opened' | 'denied'>;
}
