import { z } from "zod";

import {
  dayField,
  emailOrBlankField,
  idField,
  instantField,
  optional,
  requiredText,
  text,
} from "../wire/fields";

/** What a person types about a customer. */
export const customerDetailsSchema = z.object({
  code: requiredText("Code", 64),
  name: requiredText("Name", 200),
  address1: text("Address", 300).default(""),
  town: text("Town", 100).default(""),
  postcode: text("Postcode", 20).default(""),
  phone: optional(text("Phone", 50)),
  email: optional(emailOrBlankField),
});
export type CustomerDetails = z.output<typeof customerDetailsSchema>;

export const customerInputSchema = customerDetailsSchema.extend({
  territoryId: z.guid("Choose a territory").toLowerCase(),
});

export const customerSchema = customerInputSchema.extend({
  id: idField,
  lastVisitAt: optional(instantField),
  nextCallDate: optional(dayField),
  deletedAt: optional(instantField),
  updatedAt: instantField,
});
export type Customer = z.output<typeof customerSchema>;

const repEditableField = z.enum([
  ...customerDetailsSchema.keyof().options,
  "nextCallDate",
  "deletedAt",
]);
export type RepEditableField = z.output<typeof repEditableField>;
export const repEditableFields = repEditableField.options;

/**
 * The body of `POST /customers`. With `editedFields`, a customer that the server already has takes
 * only those, so that setting a next call date does not undo head office's change of address.
 */
export const customerUploadSchema = customerSchema.extend({
  territoryId: optional(idField),
  editedFields: z.array(repEditableField).optional(),
});
export type CustomerUpload = z.output<typeof customerUploadSchema>;

export const customerAddress = (
  customer: Pick<Customer, "address1" | "town" | "postcode">,
): string => [customer.address1, customer.town, customer.postcode].filter(Boolean).join(", ");
