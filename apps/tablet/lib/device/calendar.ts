import { type Day, type DiaryEvent, localDay, localDayStart, shiftDay } from "@sales-crm/domain";
// The legacy API, because the newer one is only a stub in Expo Go.
import * as Calendar from "expo-calendar/legacy";
import { Linking, Platform } from "react-native";

import type { NewEvent, WritableCalendar } from "./calendar-types";

export const HAS_DIARY: boolean = true;

/** Android returns only events that lie wholly inside the range, so a longer one needs room. */
const MARGIN_DAYS = 14;

/** Never asks. iOS reports write-only access as denied, which is right: it cannot read. */
export const hasAccess = async (): Promise<boolean> =>
  (await Calendar.getCalendarPermissionsAsync()).granted;

/** Shows the system's question, if the system still allows it. */
export async function askForAccess(): Promise<void> {
  await Calendar.requestCalendarPermissionsAsync();
}

/** Once the system has stopped asking, only its own settings can give access back. */
export async function reconnect(): Promise<void> {
  const { granted, canAskAgain } = await Calendar.getCalendarPermissionsAsync();
  if (!granted) await (canAskAgain ? askForAccess() : Linking.openSettings());
}

// Without the type, iOS would demand access to reminders too.
const eventCalendars = (): Promise<Calendar.Calendar[]> =>
  Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);

/** The day's events, earliest first. Rejects without access. */
export async function readDay(day: Day): Promise<DiaryEvent[]> {
  const ids = (await eventCalendars()).map(({ id }) => id);
  if (ids.length === 0) return [];
  const events = await Calendar.getEventsAsync(
    ids,
    localDayStart(shiftDay(day, -MARGIN_DAYS)),
    localDayStart(shiftDay(day, MARGIN_DAYS + 1)),
  );
  return events
    .filter((event) => event.status !== Calendar.EventStatus.CANCELED && covers(event, day))
    .map((event) => ({
      id: event.id,
      title: event.title ?? "",
      location: event.location ?? "",
      startsAt: event.allDay ? null : new Date(event.startDate).toISOString(),
    }));
}

function covers(event: Calendar.Event, day: Day): boolean {
  // Android keeps an all-day event between UTC midnights, and iOS between local ones.
  const inUtc = event.allDay && Platform.OS === "android";
  const dayOf = (time: number): Day =>
    inUtc ? new Date(time).toISOString().slice(0, 10) : localDay(new Date(time));
  const start = new Date(event.startDate).getTime();
  const lastMoment = Math.max(start, new Date(event.endDate).getTime() - 1);
  return dayOf(start) <= day && day <= dayOf(lastMoment);
}

/** Rejects without access. Android has no default calendar, and on iOS there may be none. */
export async function writableCalendars(): Promise<WritableCalendar[]> {
  const calendars = await eventCalendars();
  const usual =
    Platform.OS === "ios" ? await Calendar.getDefaultCalendarAsync().catch(() => null) : null;
  return (
    calendars
      // Android does not return the events of a hidden calendar.
      .filter(({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false)
      .map(({ id, title, source }) => ({
        id,
        name: source.name && source.name !== title ? `${title} (${source.name})` : title,
        isDefault: id === usual?.id,
      }))
  );
}

/** Returns the id under which `readDay` will give it. */
export const addEvent = (calendarId: string, event: NewEvent): Promise<string> =>
  Calendar.createEventAsync(calendarId, event);
