import { idField, instantField } from "@sales-crm/domain";
import { z } from "zod";

import { invalidField } from "../common/api-error";

const positionSchema = z.object({
  since: instantField.nullable(),
  cursor: instantField,
  /** How many collections are done. */
  done: z.int().min(0),
  /** The last row sent of the next collection. */
  after: z.object({ changedAt: instantField, id: idField }).nullable(),
});

/** Where a pull has got to. It grants nothing: every page is scoped by its caller's token. */
export type Position = z.output<typeof positionSchema>;

export const toPageToken = (position: Position): string =>
  Buffer.from(JSON.stringify(position)).toString("base64url");

export function fromPageToken(token: string): Position {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(token, "base64url").toString()));
  } catch {
    throw invalidField("page", "This is not a page that the server gave out");
  }
}
