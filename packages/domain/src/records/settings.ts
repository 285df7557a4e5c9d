import { z } from "zod";

import { isTimeZone } from "../days";
import { emailOrBlankField } from "../wire/fields";

export const settingsSchema = z.object({
  io69CalendarEnabled: z.boolean(),
  io83NextCallPrompt: z.boolean(),
  hqEmail: emailOrBlankField,
  timeZone: z.string(),
  currency: z.string().regex(/^[A-Z]{3}$/, "Enter a three-letter code such as GBP"),
});
export type Settings = z.output<typeof settingsSchema>;

/** Only head office checks the zone: a tablet that does not know it must still be able to sync. */
export const settingsInputSchema = settingsSchema.extend({
  timeZone: z.string().refine(isTimeZone, "Enter a time zone such as Europe/London"),
});

export const defaultSettings: Settings = {
  io69CalendarEnabled: false,
  io83NextCallPrompt: false,
  hqEmail: "",
  timeZone: "UTC",
  currency: "GBP",
};
