import type { Instant } from "@sales-crm/domain";
import { eq } from "drizzle-orm";

import { digest } from "../common/digest";
import type { Orm } from "../db/database";
import { futureEdits } from "../db/schema";

/** A tablet's time for something, in our own form and never in the future. */
export const notAfter = (now: Instant, claimed: Instant): Instant =>
  new Date(Math.min(Date.parse(now), Date.parse(claimed))).toISOString();

/**
 * Latest `updatedAt` wins. Gives the one to store, or null when the stored record stands.
 *
 * A stamp from a fast clock counts as `now`. Counted so again on a replay, it would beat whatever
 * was edited in between, so such an edit is remembered and takes effect only once.
 */
export async function winningStamp(
  tx: Orm,
  now: Instant,
  edit: { updatedAt: Instant },
  stored: { updatedAt: Instant } | undefined,
): Promise<Instant | null> {
  const updatedAt = notAfter(now, edit.updatedAt);
  const mark = { digest: digest(JSON.stringify(edit)) };
  if ((await tx.$count(futureEdits, eq(futureEdits.digest, mark.digest))) > 0) return null;
  if (Date.parse(edit.updatedAt) > Date.parse(now)) {
    await tx.insert(futureEdits).values(mark).onConflictDoNothing();
  }
  return stored && stored.updatedAt > updatedAt ? null : updatedAt;
}
