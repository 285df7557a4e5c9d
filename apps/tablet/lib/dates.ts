import {
  type Day,
  type Instant,
  countOf,
  localDay,
  localDayStart,
  shiftDay,
} from "@sales-crm/domain";
import { format } from "date-fns/format";
import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useEngine } from "./engine";

/** A day in a date-fns pattern. */
export const formatDay = (day: Day, pattern: string): string => format(localDayStart(day), pattern);

const yearIfOther = (day: Day, today: Day): string =>
  day.slice(0, 4) === today.slice(0, 4) ? "" : ` ${day.slice(0, 4)}`;

/** "Friday 8 January". */
export const longDay = (day: Day, today: Day): string =>
  formatDay(day, "EEEE d MMMM") + yearIfOther(day, today);

export function nearDayName(day: Day, today: Day): string | null {
  if (day === today) return "Today";
  if (day === shiftDay(today, 1)) return "Tomorrow";
  return day === shiftDay(today, -1) ? "Yesterday" : null;
}

/** "Today", "Tomorrow", "Yesterday", "8 Jan" or "21 Dec 2025". */
export const describeDay = (day: Day, today: Day): string =>
  nearDayName(day, today) ?? formatDay(day, "d MMM") + yearIfOther(day, today);

/** The same for the day of a moment, on the tablet's own clock. */
export const describeDayOf = (instant: Instant, today: Day): string =>
  describeDay(localDay(new Date(instant)), today);

/** "09:30" on the tablet's own clock. */
export const timeOfDay = (instant: Instant): string => format(instant, "HH:mm");

/** "Today, 09:30" or "8 Jan, 14:05". */
export const describeInstant = (instant: Instant, today: Day): string =>
  `${describeDayOf(instant, today)}, ${timeOfDay(instant)}`;

const MINUTE_MS = 60_000;

export function timeAgo(then: Instant, now: Instant): string {
  const minutes = Math.floor((Date.parse(now) - Date.parse(then)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return "just now";
  if (hours < 1) return `${minutes} min ago`;
  return `${hours < 24 ? countOf(hours, "hour") : countOf(Math.floor(hours / 24), "day")} ago`;
}

function watchTheClock(look: () => void): () => void {
  const timer = setInterval(look, MINUTE_MS);
  const subscription = AppState.addEventListener("change", look);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The rep's calendar day. It turns over while the app stays open, as a tablet's does for weeks. */
export function useToday(): Day {
  const { clock } = useEngine();
  return useSyncExternalStore(watchTheClock, () => clock.today());
}

/** The engine's time, kept fresh enough for `timeAgo`. */
export function useNow(): Instant {
  const { clock } = useEngine();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => watchTheClock(() => setNow(clock.now())), [clock]);
  return now;
}
