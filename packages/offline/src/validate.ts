import type { z } from "zod";

import { RuleError } from "./errors";

/** The value as the schema reads it, or a `RuleError` for its first fault. */
export function valid<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RuleError(issue?.message ?? result.error.message, issue?.path.join("."));
}
