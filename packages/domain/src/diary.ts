import { z } from "zod";

import type { Instant } from "./days";
import type { JourneyStop } from "./records/journey";
import { codeKey } from "./text";
import { dayField, requiredText, text } from "./wire/fields";

/** One occurrence of an event in the rep's own calendar. A series' occurrences share their id. */
export interface DiaryEvent {
  id: string;
  title: string;
  location: string;
  /** Null for an all-day event. */
  startsAt: Instant | null;
}

const LONGEST_CODE = 64;
const LONGEST_LOCATION = 500;
const MINUTES_RANGE = "Enter the minutes as a whole number from 5 to 1,440";

/** What a rep types for a new event. The day and the time are on the tablet's own clock. */
export const eventFormSchema = z.object({
  title: requiredText("Title", 250),
  day: dayField,
  time: z
    .string()
    .trim()
    .regex(/^([01]?\d|2[0-3])[:.,]?[0-5]\d$/, "Enter a 24-hour time such as 14:30")
    .transform((time) => time.replace(/\D/, "").padStart(4, "0").replace(/^\d\d/, "$&:")),
  minutes: z
    .string()
    .trim()
    .regex(/^\d+$/, MINUTES_RANGE)
    .transform(Number)
    .refine((minutes) => minutes >= 5 && minutes <= 1440, MINUTES_RANGE),
  location: text("Location", LONGEST_LOCATION),
  calendarId: z.string().min(1, "Choose a calendar"),
});

const isWordCharacter = (character = ""): boolean => /[\p{L}\p{N}]/u.test(character);

/** The code keys that a location could hold: each stretch of it that cuts no word in two. */
export function possibleCodes(location: string): string[] {
  const key = codeKey(location).slice(0, LONGEST_LOCATION);
  const places = Array.from({ length: key.length + 1 }, (_, place) => place);
  const ends = places.filter((place) => !isWordCharacter(key[place]));
  return places
    .filter((start) => !isWordCharacter(key[start - 1]))
    .flatMap((start) =>
      ends
        .filter((end) => end > start && end - start <= LONGEST_CODE)
        .map((end) => key.slice(start, end)),
    );
}

/**
 * The customer whose whole code is in the location. "N-12" wins over the "12" inside it, but two
 * separate codes match no one: either could be a house number.
 */
export function customerAt(
  location: string,
  customerIdsByCodeKey: ReadonlyMap<string, string>,
): string | null {
  const codes = possibleCodes(location).filter((code) => customerIdsByCodeKey.has(code));
  const [longest] = codes.sort((a, b) => b.length - a.length);
  if (longest === undefined) return null;
  const insideIt = new Set(possibleCodes(longest));
  return codes.every((code) => insideIt.has(code)) ? customerIdsByCodeKey.get(longest)! : null;
}

export interface DiaryVisit {
  customerId: string;
  calendarEventId: string;
}

type Stop = Omit<JourneyStop, "sequence">;

/**
 * A day's stops once they follow the diary's visits, which come earliest first. The order that the
 * rep chose stands, and a new visit goes before the first one that is later in the diary.
 */
export function withDiaryVisits(
  stops: readonly Stop[],
  visits: readonly DiaryVisit[],
  newId: () => string,
): Stop[] {
  const turnOf = (stop: Stop): number =>
    visits.findIndex((visit) => visit.customerId === stop.customerId);
  const result = stops.flatMap((stop) => {
    const visit = visits[turnOf(stop)];
    return stop.source === "manual" ? [stop] : visit ? [{ ...stop, ...visit }] : [];
  });
  for (const [turn, visit] of visits.entries()) {
    if (result.some((stop) => stop.customerId === visit.customerId)) continue;
    const later = result.findIndex((stop) => turnOf(stop) > turn);
    result.splice(later < 0 ? result.length : later, 0, { id: newId(), source: "diary", ...visit });
  }
  return result;
}
