import { CODE_IN_USE } from "@sales-crm/domain";

import { violatedIndex } from "../db/failures";
import { ApiError } from "./api-error";

const uniqueFields: Record<string, [field: string, message: string]> = {
  customers_code: ["code", CODE_IN_USE],
  products_sku: ["sku", "SKU in use"],
  users_email: ["email", "Email in use"],
};

export const inUse = (message: string, field?: string): ApiError =>
  new ApiError(409, "in_use", message, field ? { fields: { [field]: message } } : undefined);

/** For `.catch`: turns a second use of a code, SKU or email into its refusal. */
export function refuseDuplicate(error: unknown): never {
  const duplicate = uniqueFields[violatedIndex(error) ?? ""];
  if (!duplicate) throw error;
  const [field, message] = duplicate;
  const code = field === "email" ? "in_use" : "code_in_use";
  throw new ApiError(409, code, message, { fields: { [field]: message } });
}
