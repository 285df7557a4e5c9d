import { ApiError } from "../../common/api-error";

export const invalid = (message: string): ApiError => new ApiError(400, "invalid_request", message);

export const tooLarge = (message: string): ApiError => new ApiError(413, "too_large", message);

export const unreadable = (): ApiError =>
  invalid("This file cannot be read. Save it as CSV, or as an .xlsx workbook without a password");

/** Whatever a parser throws, the cause is the file. */
export function asRefusal(error: unknown): never {
  throw error instanceof ApiError ? error : unreadable();
}
