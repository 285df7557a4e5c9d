import { type Collection, type SyncPage, collections, orderContent } from "@sales-crm/domain";

import type { Transaction } from "../database/local-database";
import {
  type OutboxItem,
  isSuperseded,
  markFailed,
  noteServerCopy,
  removeItem,
  selectItems,
} from "../outbox/items";
import { kindOf } from "../outbox/kinds";
import { IN_LIST, findRecord, putRecords } from "../records/store";
import { type Stored, tables } from "../records/tables";
import { dropHistoryOf, dropRecords } from "./drop";

export async function mergePage(tx: Transaction, page: SyncPage, userId: string): Promise<void> {
  for (const name of collections) {
    await mergeChanges(tx, name, page.changes[name]);
    if (page.deletions[name].length === 0) continue;
    const ids = JSON.stringify(page.deletions[name]);
    if (name === "customers") await dropHistoryOf(tx, ids, userId);
    await dropRecords(tx, name, `id ${IN_LIST}`, ids);
  }
}

async function mergeChanges<Name extends Collection>(
  tx: Transaction,
  name: Name,
  incoming: readonly Stored<Name>[],
): Promise<void> {
  if (incoming.length === 0) return;
  const kind = kindOf(name);
  const items = kind ? await selectItems(tx, "WHERE kind = ?", kind) : [];
  const waiting = new Map(items.map((item) => [item.recordId, item]));

  const winners: Stored<Name>[] = [];
  for (const theirs of incoming) {
    const item = waiting.get(tables[name].key(theirs));
    const ours = item && (await findRecord(tx, name, item.recordId));
    if (!ours) winners.push(theirs);
    else winners.push(await settle(tx, item, ours, theirs));
  }
  await putRecords(tx, name, winners, "server");
}

/** Decides between a record that waits to be sent and the server's copy of it. */
async function settle<Row extends Stored<Collection>>(
  tx: Transaction,
  item: OutboxItem,
  ours: Row,
  theirs: Row,
): Promise<Row> {
  if (isLaterEdit(ours, theirs) || addsNextCall(ours, theirs)) {
    await noteServerCopy(tx, item.id, theirs);
    return ours;
  }
  if (isSuperseded(item)) {
    await noteServerCopy(tx, item.id, theirs);
  } else if (isOtherOrder(ours, theirs)) {
    const message = "Head office already has this order with other contents, and that one stands.";
    await markFailed(tx, item, { code: "id_conflict", message });
    await noteServerCopy(tx, item.id, theirs);
  } else {
    // The server has it, or something later: that is as good as a receipt.
    await removeItem(tx, item.id);
  }
  return theirs;
}

const isLaterEdit = (ours: Stored<Collection>, theirs: Stored<Collection>): boolean =>
  "updatedAt" in ours && "updatedAt" in theirs && ours.updatedAt > theirs.updatedAt;

/** A call is never edited, but gains its next call date once the rep has answered the prompt. */
const addsNextCall = (ours: Stored<Collection>, theirs: Stored<Collection>): boolean =>
  "outcome" in ours && "outcome" in theirs && Boolean(ours.nextCallDate) && !theirs.nextCallDate;

const isOtherOrder = (ours: Stored<Collection>, theirs: Stored<Collection>): boolean =>
  "lines" in ours && "lines" in theirs && orderContent(ours) !== orderContent(theirs);
