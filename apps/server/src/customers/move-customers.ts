import type { Instant } from "@sales-crm/domain";
import { and, ne, sql } from "drizzle-orm";

import type { Orm } from "../db/database";
import { calls, customers, orders, profileAnswers, surveyResponses } from "../db/schema";
import { isAnyOf } from "../db/sql";

/**
 * Moves those that are elsewhere. Their history is stamped anew, so that their new rep pulls it.
 */
export async function moveCustomers(
  tx: Orm,
  stamp: Instant,
  ids: readonly string[],
  territoryId: string,
): Promise<void> {
  const moved = await tx
    .update(customers)
    .set({
      territoryId,
      pastTerritoryIds: sql`array_remove(${customers.pastTerritoryIds}, ${territoryId}) || ${customers.territoryId}`,
      changedAt: stamp,
    })
    .where(and(isAnyOf(customers.id, ids), ne(customers.territoryId, territoryId)))
    .returning({ id: customers.id });
  if (moved.length === 0) return;

  const movedIds = moved.map(({ id }) => id);
  for (const history of [orders, calls, profileAnswers, surveyResponses]) {
    await tx.update(history).set({ changedAt: stamp }).where(isAnyOf(history.customerId, movedIds));
  }
}
