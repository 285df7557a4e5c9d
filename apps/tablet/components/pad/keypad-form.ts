import { type Quantity, quantitySchema } from "@sales-crm/domain";
import { z } from "zod";

/** Anything but digits fails as it stands: picking the digits out of "1.5" would order fifteen. */
const figure = z.string().transform((text) => (/^\s*\d*\s*$/.test(text) ? Number(text) : NaN));

export const keypadSchema = z.object({ cases: figure, splits: figure }).pipe(quantitySchema);
export type KeypadValues = z.input<typeof keypadSchema>;

export const toKeypadValues = ({ cases, splits }: Quantity): KeypadValues => ({
  cases: String(cases),
  splits: String(splits),
});

export const KEYS = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "Clear", "0", "Delete"] as const;
export type Key = (typeof KEYS)[number];

/** One more than a valid figure has, so that too much is refused rather than cut to something else. */
const MOST_DIGITS = 5;

/** As on a till, the first digit replaces the figure and later ones add to it. */
export function afterKey(text: string, key: Key, replacing: boolean): string {
  if (key === "Clear") return "0";
  if (key === "Delete") return text.slice(0, -1) || "0";
  return replacing || text === "0" ? key : (text + key).slice(0, MOST_DIGITS);
}
