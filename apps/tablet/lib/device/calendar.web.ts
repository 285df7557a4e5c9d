// A browser has no diary to read. It hands an event to the rep's calendar as a file.
import type { DiaryEvent } from "@sales-crm/domain";
import { generateIcsCalendar } from "ts-ics";

import type { NewEvent, WritableCalendar } from "./calendar-types";

export const HAS_DIARY: boolean = false;

export const hasAccess = async (): Promise<boolean> => true;

export const askForAccess = async (): Promise<void> => undefined;

export const reconnect = async (): Promise<void> => undefined;

export const readDay = async (): Promise<DiaryEvent[]> => [];

export const writableCalendars = async (): Promise<WritableCalendar[]> => [
  { id: "file", name: "An .ics file", isDefault: true },
];

export async function addEvent(_calendarId: string, event: NewEvent): Promise<string> {
  const uid = crypto.randomUUID();
  const text = generateIcsCalendar({
    version: "2.0",
    prodId: "-//Sales CRM//EN",
    events: [
      {
        uid,
        stamp: { date: new Date() },
        summary: event.title,
        location: event.location,
        start: { date: event.startDate },
        end: { date: event.endDate },
      },
    ],
  });
  const link = document.createElement("a");
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = `${event.title}.ics`;
  link.click();
  return uid;
}
