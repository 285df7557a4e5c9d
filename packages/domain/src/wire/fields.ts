import { z } from "zod";

import { limits } from "../limits";
import { MONEY_TEXT, type Money, money, moneyFromText, moneyToText } from "../money";
import { formatCount } from "../text";

/** What a schema's value looks like as JSON, where money is text. */
export type Wire<Schema extends z.ZodType> = z.input<Schema>;

export const idField = z.guid("Must be a UUID").toLowerCase();

const IN_OUR_ERA = /^(19|2\d)\d\d-/;

export const instantField = z.iso
  .datetime("Must be a UTC time such as 2027-01-31T09:30:00Z")
  .regex(IN_OUR_ERA, "The year is out of range");

export const dayField = z.iso
  .date("Must be a day such as 2027-01-31")
  .regex(IN_OUR_ERA, "The year is out of range");

const MONEY_FORM = "Must be an amount with two decimals, such as 60.50";

export const moneyField = z.codec(
  z.string(MONEY_FORM).regex(MONEY_TEXT, MONEY_FORM),
  z.custom<Money>(),
  { decode: moneyFromText, encode: moneyToText },
);

export const priceField = moneyField.refine(
  (price) => price >= 0 && price <= limits.priceInMinorUnits,
  `A price must be from 0.00 to ${moneyToText(money(limits.priceInMinorUnits))}`,
);

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const text = (label: string, maxLength: number): z.ZodString =>
  z
    .string(`${label} is required`)
    .trim()
    .max(maxLength, `${label} can be at most ${formatCount(maxLength)} characters`)
    .refine((value) => !UNSTORABLE.test(value), `${label} holds a character that cannot be stored`);

export const requiredText = (label: string, maxLength: number): z.ZodString =>
  text(label, maxLength).min(1, `${label} is required`);

/** A field that the spec marks with "?": absent and null both read as null. */
export const optional = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> => schema.nullable().default(null as never);

const EMAIL = /^[^\s@]+@[^\s@]+$/;
const EMAIL_FORM = "Enter an email address such as name@example.com";

export const emailField = requiredText("Email", 254).regex(EMAIL, EMAIL_FORM);

export const emailOrBlankField = text("Email", 254).refine(
  (value) => value === "" || EMAIL.test(value),
  EMAIL_FORM,
);

type WithoutDefault<Schema> = Schema extends z.ZodDefault<infer Inner> ? Inner : Schema;
type PatchShape<Shape extends z.ZodRawShape> = {
  [Key in keyof Shape]: z.ZodOptional<WithoutDefault<Shape[Key]>>;
};

/** The body of a PATCH. `partial()` would fill in defaults and so reset the fields left out. */
export function patchOf<Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
): z.ZodObject<PatchShape<Shape>> {
  const fields = Object.entries(schema.shape).map(([name, field]) => [
    name,
    z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
  ]);
  return z.object(Object.fromEntries(fields) as PatchShape<Shape>);
}
