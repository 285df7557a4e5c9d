import { z } from "zod";

import { limits } from "../limits";
import { dayField, idField, instantField, optional, text } from "../wire/fields";

export const callOutcomeSchema = z.enum(
  ["visited", "no_answer", "rescheduled"],
  "Choose an outcome",
);
export type CallOutcome = z.output<typeof callOutcomeSchema>;

export const callOutcomeLabels: Record<CallOutcome, string> = {
  visited: "Visited",
  no_answer: "No answer",
  rescheduled: "Rescheduled",
};

export const callSchema = z.object({
  id: idField,
  customerId: idField,
  userId: idField,
  at: instantField,
  outcome: callOutcomeSchema,
  notes: optional(text("Notes", limits.noteLength)),
  nextCallDate: optional(dayField),
});
export type Call = z.output<typeof callSchema>;

/** The body of `POST /calls`. The token says who made the call. */
export const callUploadSchema = callSchema.omit({ userId: true });
export type CallUpload = z.output<typeof callUploadSchema>;

/** What a rep types about a call. */
export const callDetailsSchema = callSchema.pick({ outcome: true, notes: true });
export type CallDetails = z.output<typeof callDetailsSchema>;
