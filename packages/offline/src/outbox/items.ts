import type { Instant, RepEditableField } from "@sales-crm/domain";

import type { Refusal } from "../api/reply";
import type { SqlValue } from "../database/connection";
import type { Reader, Transaction } from "../database/local-database";
import { putRecords } from "../records/store";
import { tables } from "../records/tables";
import { type OutboxKind, type RecordOfKind, collectionOf } from "./kinds";

export interface OutboxItem {
  id: number;
  kind: OutboxKind;
  recordId: string;
  customerId: string | null;
  queuedAt: Instant;
  revision: number;
  attempts: number;
  lastError: string | null;
  /** Set while the item is failed: it then waits for the rep, not for a signal. */
  refusal: Refusal | null;
  editedFields: RepEditableField[] | null;
  /** It cannot go before its new customer has reached head office. */
  heldBack: boolean;
}

/** Head office has another order under this id. That one stands, and nothing here can change it. */
export const isSuperseded = (item: OutboxItem | null): boolean =>
  item?.refusal?.code === "id_conflict";

export const HELD_BACK = `(item.kind != 'customer' AND EXISTS (
  SELECT 1 FROM outbox WHERE kind = 'customer' AND recordId = item.customerId AND serverCopy IS NULL
))`;

type ItemRow = Omit<OutboxItem, "refusal" | "editedFields" | "heldBack"> & {
  refusal: string | null;
  editedFields: string | null;
  heldBack: number;
};

export const fromJson = <Value>(json: string | null): Value | null =>
  json === null ? null : (JSON.parse(json) as Value);

export async function selectItems(
  reader: Reader,
  clause: string,
  ...params: SqlValue[]
): Promise<OutboxItem[]> {
  const rows = await reader.query<ItemRow>(
    `SELECT id, kind, recordId, customerId, queuedAt, revision, attempts, lastError, refusal,
       editedFields, ${HELD_BACK} AS heldBack
     FROM outbox AS item ${clause}`,
    ...params,
  );
  return rows.map((row) => ({
    ...row,
    refusal: fromJson(row.refusal),
    editedFields: fromJson(row.editedFields),
    heldBack: row.heldBack === 1,
  }));
}

export async function findItem(
  reader: Reader,
  kind: OutboxKind,
  recordId: string,
): Promise<OutboxItem | null> {
  const [item] = await selectItems(reader, "WHERE kind = ? AND recordId = ?", kind, recordId);
  return item ?? null;
}

/**
 * Stores a record and its outbox item together. A record has one item however often it is edited,
 * and that item keeps its place in the queue.
 */
export async function storeAndQueue<Kind extends OutboxKind>(
  tx: Transaction,
  kind: Kind,
  record: RecordOfKind<Kind>,
  queuedAt: Instant,
  editedFields?: RepEditableField[],
): Promise<void> {
  const name = collectionOf[kind];
  const recordId = tables[name].key(record);
  await tx.query(
    `INSERT INTO outbox (kind, recordId, customerId, queuedAt, editedFields, serverCopy)
     VALUES (?1, ?2, ?3, ?4, ?5, (SELECT data FROM ${name} WHERE id = ?2))
     ON CONFLICT (kind, recordId) DO UPDATE SET
       revision = revision + 1, refusal = NULL, customerId = excluded.customerId,
       editedFields = CASE WHEN editedFields IS NOT NULL AND ?5 IS NOT NULL THEN (
         SELECT json_group_array(value)
         FROM (SELECT value FROM json_each(editedFields) UNION SELECT value FROM json_each(?5))
       ) END`,
    kind,
    recordId,
    kind === "customer" ? recordId : customerIdOf(record),
    queuedAt,
    editedFields ? JSON.stringify(editedFields) : null,
  );
  await putRecords(tx, name, [record], "tablet");
  tx.touch("outbox");
}

const customerIdOf = (record: RecordOfKind<OutboxKind>): string | null =>
  "customerId" in record ? record.customerId : null;

export async function removeItem(tx: Transaction, itemId: number): Promise<void> {
  await tx.query("DELETE FROM outbox WHERE id = ?", itemId);
  tx.touch("outbox");
}

export async function noteServerCopy(
  tx: Transaction,
  itemId: number,
  record: unknown,
): Promise<void> {
  await tx.query("UPDATE outbox SET serverCopy = ? WHERE id = ?", JSON.stringify(record), itemId);
  tx.touch("outbox");
}

/** Does nothing if the rep has edited the record since, as that may have mended it. */
export async function markFailed(
  tx: Transaction,
  item: OutboxItem,
  refusal: Refusal,
): Promise<void> {
  const { code, message, details } = refusal;
  await tx.query(
    "UPDATE outbox SET attempts = attempts + 1, lastError = ?, refusal = ? WHERE id = ? AND revision = ?",
    message,
    JSON.stringify({ code, message, details: { lineIds: details?.lineIds } }),
    item.id,
    item.revision,
  );
  tx.touch("outbox", collectionOf[item.kind]);
}

/** Puts the failed items that `condition` picks back in the queue. */
export async function requeueFailed(
  tx: Transaction,
  condition: string,
  ...params: SqlValue[]
): Promise<void> {
  const requeued = await tx.query<{ kind: OutboxKind }>(
    `UPDATE outbox SET refusal = NULL, lastError = NULL
     WHERE refusal ->> 'code' != 'id_conflict' AND ${condition} RETURNING kind`,
    ...params,
  );
  for (const { kind } of requeued) tx.touch("outbox", collectionOf[kind]);
}
