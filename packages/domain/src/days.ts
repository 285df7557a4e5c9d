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

const DAY_MS = 86_400_000;

const zoneClocks = new Map<string, Intl.DateTimeFormat>();

/**
 * What a clock in the zone shows, read as if it were UTC. It asks `Intl` for plain figures only:
 * time zone libraries ask it for offsets, which Hermes gives reliably only with large polyfills.
 */
function wallTime(time: number, timeZone: string): number {
  const clock =
    zoneClocks.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    });
  zoneClocks.set(timeZone, clock);
  const [month, day, year, hour, minute, second] = clock.format(time).match(/\d+/g)!.map(Number);
  // Some engines call midnight 24:00.
  return Date.UTC(year!, month! - 1, day, hour! % 24, minute, second);
}

export const dayInZone = (instant: Instant, timeZone: string): Day =>
  new Date(wallTime(Date.parse(instant), timeZone)).toISOString().slice(0, 10);

export function dayStartInZone(day: Day, timeZone: string): Instant {
  const midnight = Date.parse(`${day}T00:00:00Z`);
  // The clocks may change about then, so the offsets before and after are both tried.
  const starts = [midnight - DAY_MS, midnight + DAY_MS]
    .map((time) => midnight - (wallTime(time, timeZone) - time))
    .filter((start) => wallTime(start, timeZone) >= midnight);
  return new Date(Math.min(...starts)).toISOString();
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
