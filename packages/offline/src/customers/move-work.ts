import { type Journey, inSequence } from "@sales-crm/domain";

import type { Clock } from "../clock";
import type { Transaction } from "../database/local-database";
import { RuleError } from "../errors";
import { type OutboxItem, findItem, removeItem, selectItems, storeAndQueue } from "../outbox/items";
import { collectionOf } from "../outbox/kinds";
import { deleteRecord, findRecord, selectRecords } from "../records/store";

/**
 * Gives all that was done for a refused new customer to the one that head office already has, and
 * drops the new one. Its orders may still change, because they were held back and never posted.
 */
export async function moveWork(
  tx: Transaction,
  clock: Clock,
  fromId: string,
  toId: string,
): Promise<void> {
  const refused = await findItem(tx, "customer", fromId);
  if (!refused?.refusal || !(await isNewCustomer(tx, fromId))) {
    throw new RuleError("Only the work of a new customer that head office refused can be moved.");
  }
  await removeItem(tx, refused.id);
  await deleteRecord(tx, "customers", fromId);

  for (const item of await selectItems(tx, "WHERE customerId = ? ORDER BY id", fromId)) {
    await moveItem(tx, item, toId);
  }
  await tx.query(
    "UPDATE drafts SET customerId = ?2, data = json_set(data, '$.customerId', ?2) WHERE customerId = ?1",
    fromId,
    toId,
  );
  tx.touch("drafts");
  for (const journey of await selectRecords(tx, "journeys", "WHERE instr(data, ?)", fromId)) {
    const updatedAt = clock.stampAfter(journey.updatedAt);
    await storeAndQueue(
      tx,
      "journey",
      { ...moveStop(journey, fromId, toId), updatedAt },
      clock.now(),
    );
  }
}

export async function isNewCustomer(tx: Pick<Transaction, "query">, id: string): Promise<boolean> {
  const items = await selectItems(
    tx,
    "WHERE kind = 'customer' AND recordId = ? AND serverCopy IS NULL",
    id,
  );
  return items.length > 0;
}

async function moveItem(tx: Transaction, item: OutboxItem, customerId: string): Promise<void> {
  const name = collectionOf[item.kind];
  const record = await findRecord(tx, name, item.recordId);
  // Some keys hold the customer's id, so the record is stored anew rather than changed.
  await removeItem(tx, item.id);
  await deleteRecord(tx, name, item.recordId);
  if (record && "customerId" in record)
    await storeAndQueue(tx, item.kind, { ...record, customerId }, item.queuedAt);
}

function moveStop(journey: Journey, fromId: string, toId: string): Journey {
  const stops = journey.stops.some((stop) => stop.customerId === toId)
    ? journey.stops.filter((stop) => stop.customerId !== fromId)
    : journey.stops.map((stop) =>
        stop.customerId === fromId ? { ...stop, customerId: toId } : stop,
      );
  return { ...journey, stops: inSequence(stops) };
}
