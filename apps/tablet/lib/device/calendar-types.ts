export interface WritableCalendar {
  id: string;
  name: string;
  isDefault: boolean;
}

export interface NewEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}
