import { Platform } from "react-native";

type Access = "undetermined" | "full" | "writeOnly" | "denied";

interface StoredEvent {
  id: string;
  calendarId: string;
  title?: string;
  location?: string | null;
  startDate: string;
  endDate: string;
  allDay: boolean;
  status?: string;
}

const onAndroid = () => Platform.OS === "android";

/**
 * The native module under expo-calendar's own JavaScript. Where iOS and Android differ it does as
 * their sources in that package do (CalendarModule.swift, CalendarModule.kt, EventRepository.kt).
 */
class NativeCalendar {
  access!: Access;
  /** What the rep answers when the system asks. */
  answer!: Access;
  calendars!: ReturnType<NativeCalendar["addCalendar"]>[];
  /** An entry for each occurrence. */
  events!: StoredEvent[];
  /** How often the app has called the module at all. */
  calls!: number;

  constructor() {
    this.reset();
  }

  reset() {
    Object.assign(this, { access: "full", answer: "full", calendars: [], events: [], calls: 0 });
    this.addCalendar("Work");
  }

  addCalendar(title: string, fields = {}) {
    const source = { name: "Local", type: "local" };
    const calendar = {
      id: `calendar ${title}`,
      title,
      source,
      allowsModifications: true,
      ...fields,
    };
    this.calendars.push(calendar);
    return calendar as { id: string; allowsModifications: boolean };
  }

  addEvent(fields: Partial<StoredEvent> & Pick<StoredEvent, "startDate" | "endDate">) {
    const id = `event ${this.events.length + 1}`;
    this.events.push({ id, calendarId: this.calendars[0]!.id, allDay: false, ...fields });
    return this.events.at(-1)!.id;
  }

  /** iOS ends it a second before local midnight; Android runs it from UTC midnight to the next. */
  addAllDayEvent(day: string, fields: Partial<StoredEvent>) {
    const start = new Date(`${day}T00:00:00${onAndroid() ? "Z" : ""}`);
    const end = onAndroid() ? new Date(+start + 86_400_000) : new Date(`${day}T23:59:59`);
    this.addEvent({ ...fields, allDay: true, startDate: start.toJSON(), endDate: end.toJSON() });
  }

  readonly module = {
    getCalendarPermissionsAsync: async () => this.permission(),

    requestCalendarPermissionsAsync: async () => {
      if (this.access === "undetermined") this.access = this.answer;
      return this.permission();
    },

    getCalendarsAsync: async (entityType: string | null) => {
      this.requireAccess();
      if (entityType !== "event" && !onAndroid())
        throw new Error("REMINDERS permission is required");
      return this.calendars;
    },

    getDefaultCalendarAsync: async () => {
      this.requireAccess();
      const usual = this.calendars.find((calendar) => calendar.allowsModifications);
      if (!usual || onAndroid()) throw new Error("Could not find the default calendar");
      return usual;
    },

    getEventsAsync: async (from: string, to: string, calendarIds: string[]) => {
      this.requireAccess();
      return this.events
        .filter(({ calendarId }) => calendarIds.includes(calendarId))
        .filter(({ startDate, endDate }) =>
          onAndroid() ? startDate >= from && endDate <= to : startDate <= to && endDate >= from,
        )
        .sort((a, b) => a.startDate.localeCompare(b.startDate));
    },

    saveEventAsync: async (event: Omit<StoredEvent, "id">) => {
      this.requireAccess();
      if (!this.calendars.find(({ id }) => id === event.calendarId)?.allowsModifications) {
        throw new Error("The event could not be saved");
      }
      return this.addEvent(event);
    },
  };

  private permission() {
    this.calls += 1;
    const granted = this.access === "full";
    const status = granted ? "granted" : this.access === "undetermined" ? "undetermined" : "denied";
    return { granted, status, canAskAgain: status !== "denied", expires: "never" };
  }

  private requireAccess() {
    if (!this.permission().granted) {
      throw new Error("CALENDAR permission is required to do this operation.");
    }
  }
}

export const nativeCalendar = new NativeCalendar();
