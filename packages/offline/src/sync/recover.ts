import { type Instant, collections, historyStart } from "@sales-crm/domain";

import type { Transaction } from "../database/local-database";
import { requeueFailed } from "../outbox/items";
import { type OutboxKind, collectionOf, deliveries, outboxKinds } from "../outbox/kinds";
import { putRecords, selectRecords } from "../records/store";
import { tables } from "../records/tables";
import { dropRecords } from "./drop";

const NOT_PULLED = "generation < (SELECT generation FROM pullState)";

/**
 * Follows a fresh pull after a restore or a change of territory. What the pull did not bring, the
 * server does not have for this rep. The rep's own work among that is queued again, with the
 * customers that it needs, in the same transaction that clears the rest.
 */
export async function recoverAndSweep(
  tx: Transaction,
  userId: string,
  now: Instant,
): Promise<void> {
  for (const kind of outboxKinds) {
    const { delivered } = deliveries[kind];
    if (delivered) await queueAgain(tx, kind, delivered, [userId, historyStart(now), now]);
  }
  // These were posted to the restored server before this tablet knew what it had lost.
  await requeueFailed(tx, "refusal ->> 'code' = 'unknown_customer'");
  const lostOrders = await selectRecords(
    tx,
    "orders",
    `WHERE ${NOT_PULLED} AND id IN (SELECT recordId FROM outbox WHERE refusal IS NULL)`,
  );
  await putRecords(
    tx,
    "orders",
    lostOrders.map((order) => ({ ...order, status: "queued" })),
    "tablet",
  );

  // History goes first, since it keeps its customers. A customer that is still new is not missing.
  for (const name of [...collections].reverse()) {
    const stillNew = "SELECT recordId FROM outbox WHERE serverCopy IS NULL";
    await dropRecords(tx, name, `${NOT_PULLED} AND id NOT IN (${stillNew})`);
  }
  const needed = "id IN (SELECT customerId FROM outbox UNION SELECT customerId FROM drafts)";
  await queueAgain(tx, "customer", needed, [userId, historyStart(now), now]);
}

async function queueAgain(
  tx: Transaction,
  kind: OutboxKind,
  condition: string,
  params: [userId: string, since: Instant, now: Instant],
): Promise<void> {
  const name = collectionOf[kind];
  const customerId =
    kind === "customer" ? "id" : tables[name].columns?.customerId ? "customerId" : "NULL";
  // With no edited fields, a customer that the server turns out to have is left as it is.
  await tx.query(
    `INSERT INTO outbox (kind, recordId, customerId, queuedAt, editedFields)
     SELECT '${kind}', id, ${customerId}, ?3, '[]' FROM ${name}
     WHERE ${NOT_PULLED} AND ${condition} ORDER BY rowid
     ON CONFLICT DO NOTHING`,
    ...params,
  );
  tx.touch("outbox");
}
