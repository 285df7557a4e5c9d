import type { ErrorCode, ErrorDetails } from "@sales-crm/domain";
import type { z } from "zod";

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export function parsed<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const fields = Object.fromEntries(
    error.issues.map(({ path, message }) => [path.join("."), message]),
  );
  throw new ApiError(400, "invalid_request", error.issues[0]!.message, { fields });
}
