import { z } from "zod";

export type ErrorCode =
  | "invalid_request"
  | "too_large"
  | "not_found"
  | "unauthenticated"
  | "wrong_password"
  | "account_not_set_up"
  | "too_many_tries"
  | "forbidden"
  | "in_use"
  | "code_in_use"
  | "invalid_order"
  | "unknown_customer"
  | "product_unavailable"
  | "id_conflict"
  | "import_problems"
  | "unavailable"
  | "internal";

export const ACCOUNT_NOT_SET_UP = "Account not set up by head office";
export const CODE_IN_USE = "Code in use";

export const errorDetailsSchema = z.looseObject({
  /** A message for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The order lines at fault. */
  lineIds: z.array(z.string()).optional(),
  /** With `id_conflict`: the stored order in its wire form, when it is the caller's own. */
  order: z.unknown().optional(),
});
export type ErrorDetails = z.output<typeof errorDetailsSchema>;

/** `code` is open, so that a tablet still understands the refusals of a newer server. */
export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: errorDetailsSchema.optional(),
  }),
});
export type ErrorReply = z.output<typeof errorReplySchema>;
