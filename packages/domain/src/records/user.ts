import { z } from "zod";

import { emailField, idField, optional, requiredText } from "../wire/fields";

export const territoryInputSchema = z.object({ name: requiredText("Name", 200) });
export const territorySchema = territoryInputSchema.extend({ id: idField });
export type Territory = z.output<typeof territorySchema>;

export const roleSchema = z.enum(["rep", "admin"]);
export type Role = z.output<typeof roleSchema>;

export const passwordField = z
  .string("Password is required")
  .min(8, "A password needs at least 8 characters")
  .max(1024, "A password can be at most 1,024 characters");

const userFields = z.object({
  email: emailField.toLowerCase(),
  name: requiredText("Name", 200),
  role: roleSchema.default("rep"),
  territoryId: optional(idField),
  disabled: z.boolean().default(false),
});

export const userInputSchema = userFields.extend({ password: passwordField });

/** `authSubject` is the name under which the user signs in: their email. */
export const userSchema = userFields.extend({ id: idField, authSubject: z.string() });
export type User = z.output<typeof userSchema>;
