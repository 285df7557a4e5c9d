import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";

/** A calendar day as `YYYY-MM-DD`. Days are text, so that no time zone can shift them. */
export type Day = string;

/** A moment as ISO UTC with milliseconds, so that text order is time order. */
export type Instant = string;

/** The day on this device's own calendar. */
export const localDay = (date: Date): Day => lightFormat(date, "yyyy-MM-dd");

/** The day's first moment on this device's own calendar. */
export const localDayStart = (day: Day): Date => new Date(`${day}T00:00:00`);

export const dayInZone = (instant: Instant, timeZone: string): Day =>
  localDay(new TZDate(Date.parse(instant), timeZone));

export function dayStartInZone(day: Day, timeZone: string): Instant {
  const date = localDayStart(day);
  const start = new TZDate(date.getFullYear(), date.getMonth(), date.getDate(), timeZone);
  return new Date(start.getTime()).toISOString();
}

export const shiftDay = (day: Day, days: number): Day =>
  localDay(addDays(localDayStart(day), days));

/** The Monday of the day's week. */
export const weekStart = (day: Day): Day => localDay(startOfISOWeek(localDayStart(day)));

/** The first of the month that lies `months` after the day's own. */
export const monthStart = (day: Day, months = 0): Day =>
  localDay(addMonths(startOfMonth(localDayStart(day)), months));

/** Where a tablet's history begins: twelve full months back, and a day more for any time zone. */
export const historyStart = (now: Instant): Instant =>
  `${shiftDay(monthStart(shiftDay(now.slice(0, 10), -1), -12), -1)}T00:00:00.000Z`;

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}
