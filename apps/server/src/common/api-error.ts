import type { ErrorCode, ErrorDetails } from "@sales-crm/domain";

/** A refusal, sent as `{ error: { code, message, details } }`. */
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

export const invalidField = (field: string, message: string): ApiError =>
  new ApiError(400, "invalid_request", message, { fields: { [field]: message } });

/** The first of `rows`, or a 404 that names the `thing`. */
export function found<Row>(rows: readonly Row[], thing: string): Row {
  if (rows[0] === undefined) throw new ApiError(404, "not_found", `There is no such ${thing}`);
  return rows[0];
}

/** For a request that is well formed, but does not fit what is stored. */
export const unacceptable = (message: string): ApiError =>
  new ApiError(422, "invalid_request", message);
