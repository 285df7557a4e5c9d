import { z } from "zod";

import { limits } from "../limits";
import { dayField, idField, instantField, optional, text } from "../wire/fields";

export const journeyStopSchema = z.object({
  id: idField,
  customerId: idField,
  sequence: z.int(),
  source: z.enum(["manual", "diary"]).default("manual"),
  calendarEventId: optional(text("Calendar event", 500)),
});
export type JourneyStop = z.output<typeof journeyStopSchema>;

/** One rep's day, stored and synced as a whole so that its sequence can never have gaps. */
export const journeySchema = z.object({
  date: dayField,
  updatedAt: instantField,
  stops: z
    .array(journeyStopSchema)
    .max(limits.journeyStops, `A day can have at most ${limits.journeyStops} stops`)
    .refine(
      (stops) => stops.every((stop, index) => stop.sequence === index + 1),
      "Stops must be numbered from 1, in order and without gaps",
    ),
});
export type Journey = z.output<typeof journeySchema>;

export const inSequence = (stops: readonly Omit<JourneyStop, "sequence">[]): JourneyStop[] =>
  stops.map((stop, index) => ({ ...stop, sequence: index + 1 }));
