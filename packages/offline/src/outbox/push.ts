import { type Receipt, orderSchema, receiptSchema } from "@sales-crm/domain";

import type { ApiClient } from "../api/api-client";
import { type Failure, NOT_OUR_SERVER, type Refusal, type Reply } from "../api/reply";
import type { LocalDatabase, Reader, Transaction } from "../database/local-database";
import { IN_LIST, findRecord, putRecords } from "../records/store";
import {
  HELD_BACK,
  type OutboxItem,
  markFailed,
  noteServerCopy,
  requeueFailed,
  selectItems,
} from "./items";
import { type OutboxKind, type RecordOfKind, collectionOf, deliveries } from "./kinds";

interface Parcel<Kind extends OutboxKind> {
  item: OutboxItem & { kind: Kind };
  record: RecordOfKind<Kind>;
}

/** One round's uploads: one item at a time, oldest first, and each tried once. */
export class Push {
  private readonly postponedIds: number[] = [];
  /** Why an item is still waiting after this round, if one is. */
  lastError: string | null = null;

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: ApiClient,
    private readonly onAnswer: () => void,
  ) {}

  /** Sends all that can go. Returns the failure that ends the round, if there is one. */
  async drain(): Promise<Failure | null> {
    for (;;) {
      const parcel = await this.database.read((reader) => nextParcel(reader, this.postponedIds));
      if (!parcel) return null;
      const failure = await this.deliver(parcel);
      if (failure?.outcome === "unauthorised") return failure;
      // One bad item must not hold up the rest, so ask whether the server is there at all.
      if (failure && (await this.api.health()).outcome !== "ok") return failure;
      this.onAnswer();
    }
  }

  /** Returns a failure if the item is still waiting. */
  private async deliver(parcel: Parcel<OutboxKind>): Promise<Failure | null> {
    const { item } = parcel;
    const reply = await post(this.api, parcel);
    switch (reply.outcome) {
      case "ok":
        await this.database.write((tx) => takeReceipt(tx, { item, record: reply.value }));
        return null;
      case "refused":
        await this.database.write((tx) => takeRefusal(tx, item, reply));
        return null;
      case "postponed":
      case "unreachable":
        this.postponedIds.push(item.id);
        this.lastError = reply.message;
        await this.database.write((tx) => countAttempt(tx, item, reply.message));
        return reply;
      case "unauthorised":
        return reply;
    }
  }
}

async function nextParcel(
  reader: Reader,
  skippedIds: number[],
): Promise<Parcel<OutboxKind> | null> {
  const [item] = await selectItems(
    reader,
    `WHERE refusal IS NULL AND NOT ${HELD_BACK} AND id NOT ${IN_LIST} ORDER BY id LIMIT 1`,
    JSON.stringify(skippedIds),
  );
  const record = item && (await findRecord(reader, collectionOf[item.kind], item.recordId));
  return record ? { item, record } : null;
}

/** Gives the record as it stands once head office has it. */
async function post<Kind extends OutboxKind>(
  api: ApiClient,
  { item, record }: Parcel<Kind>,
): Promise<Reply<RecordOfKind<Kind>>> {
  const { route, body, receipt = receiptSchema } = deliveries[item.kind as Kind];
  const reply = await api.post(route, body?.(record, item.editedFields) ?? record, receipt);
  if (reply.outcome !== "ok") return reply;
  const { id, ...news }: Receipt = reply.value;
  if (id !== ("id" in record ? record.id : item.recordId)) return NOT_OUR_SERVER;
  return { outcome: "ok", value: { ...record, ...news } };
}

async function takeReceipt<Kind extends OutboxKind>(
  tx: Transaction,
  { item, record }: Parcel<Kind>,
): Promise<void> {
  const cleared = await tx.query(
    "DELETE FROM outbox WHERE id = ? AND revision = ? RETURNING id",
    item.id,
    item.revision,
  );
  tx.touch("outbox");
  if (cleared.length > 0) await putRecords(tx, collectionOf[item.kind as Kind], [record], "tablet");
  else await noteServerCopy(tx, item.id, record);
  if (item.kind === "customer") await requeueMendedBy(tx, item);
}

/** Some refusals only meant that this customer, or this change to it, had not arrived yet. */
async function requeueMendedBy(
  tx: Transaction,
  { recordId, editedFields }: OutboxItem,
): Promise<void> {
  await requeueFailed(tx, "customerId = ? AND refusal ->> 'code' = 'unknown_customer'", recordId);
  if (editedFields?.some((field) => field === "code" || field === "deletedAt")) {
    await requeueFailed(tx, "refusal ->> 'code' = 'code_in_use'");
  }
}

async function takeRefusal(tx: Transaction, item: OutboxItem, refusal: Refusal): Promise<void> {
  await markFailed(tx, item, refusal);
  const stored = orderSchema.safeParse(refusal.details?.order).data;
  if (stored) {
    await putRecords(tx, "orders", [stored], "server");
    await noteServerCopy(tx, item.id, stored);
  }
}

async function countAttempt(tx: Transaction, item: OutboxItem, message: string): Promise<void> {
  await tx.query(
    "UPDATE outbox SET attempts = attempts + 1, lastError = ? WHERE id = ?",
    message,
    item.id,
  );
  tx.touch("outbox");
}
