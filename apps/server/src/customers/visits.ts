import { type Instant, codeKey } from "@sales-crm/domain";
import { eq, sql } from "drizzle-orm";

import type { Orm } from "../db/database";
import { customers } from "../db/schema";

/** Moves `lastVisitAt` forward. It is no edit, so `updatedAt` stays. */
export async function recordVisits(
  tx: Orm,
  stamp: Instant,
  visits: readonly { customerId: string; at: Instant }[],
): Promise<void> {
  await tx.execute(sql`
    update ${customers} set last_visit_at = visit.at, changed_at = ${stamp}
    from (
      select "customerId" as id, max(at) as at
      from json_to_recordset(${JSON.stringify(visits)}::text::json) as given("customerId" uuid, at timestamptz)
      group by 1
    ) visit
    where ${customers.id} = visit.id and coalesce(${customers.lastVisitAt} < visit.at, true)`);
}

/**
 * A deleted customer for which an order arrives becomes a hidden one, with its code if still free.
 */
export async function keepAsHidden(
  tx: Orm,
  stamp: Instant,
  customer: { id: string; code: string },
): Promise<void> {
  const key = codeKey(customer.code);
  const isFree = (await tx.$count(customers, eq(customers.codeKey, key))) === 0;
  await tx
    .update(customers)
    .set({ hidden: true, codeKey: isFree ? key : undefined, changedAt: stamp })
    .where(eq(customers.id, customer.id));
}
