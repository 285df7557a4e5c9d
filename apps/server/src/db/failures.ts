import { DrizzleQueryError } from "drizzle-orm";

export class DatabaseUnreachable extends Error {
  constructor(cause: unknown) {
    // Node reports a refusal at each of a name's addresses as one error without a message.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(message || code, { cause });
  }
}

interface SqlFailure extends Error {
  severity?: string;
  code?: string;
  constraint?: string;
}

/** Drizzle's wrapper quotes the query's parameters, which are not for logs. */
export const withoutQuery = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

/**
 * The SQLSTATE classes of a lost connection, a deadlock, a full disk, a shutdown and failed I/O.
 */
const PASSING_TROUBLE = /^(08|40|53|57|58)/;

/** Whether the database, and not the request, is at fault, so that trying again later may work. */
export function isUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseUnreachable) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const { severity, code = "" } = error.cause as SqlFailure;
  return severity !== "ERROR" || PASSING_TROUBLE.test(code);
}

/** The name of the unique index that refused a write, if one did. */
export function violatedIndex(error: unknown): string | undefined {
  const failure = withoutQuery(error) as SqlFailure | undefined;
  return failure?.code === "23505" ? failure.constraint : undefined;
}
