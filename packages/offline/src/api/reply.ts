import { type ErrorDetails, errorReplySchema } from "@sales-crm/domain";
import type { z } from "zod";

export interface Refusal {
  code: string;
  message: string;
  details?: ErrorDetails;
}

export type Failure =
  /** Nothing came back, or what came was not our server's: a Wi-Fi login page, a proxy's 404. */
  | { outcome: "unreachable"; message: string }
  /** Our server cannot take it now: 5xx, 408 or 429. */
  | { outcome: "postponed"; message: string }
  | { outcome: "unauthorised"; message: string }
  | ({ outcome: "refused" } & Refusal);

export type Reply<Value> = { outcome: "ok"; value: Value } | Failure;

export const NOT_OUR_SERVER: Failure = {
  outcome: "unreachable",
  message: "Something other than head office answered. This Wi-Fi may need you to sign in.",
};

/** A status counts only when the body shows that our own API sent it. */
export function readReply<Schema extends z.ZodType>(
  status: number,
  body: unknown,
  schema: Schema,
): Reply<z.output<Schema>> {
  if (status >= 200 && status < 300) {
    const parsed = schema.safeParse(body);
    return parsed.success ? { outcome: "ok", value: parsed.data } : NOT_OUR_SERVER;
  }
  const error = errorReplySchema.safeParse(body).data?.error;
  if (!error) {
    return status < 500
      ? NOT_OUR_SERVER
      : { outcome: "unreachable", message: `Head office's server is not answering (${status}).` };
  }
  if (status === 401) return { outcome: "unauthorised", message: error.message };
  if (status >= 500 || status === 408 || status === 429) {
    return { outcome: "postponed", message: error.message };
  }
  return { outcome: "refused", ...error };
}
