import type { Money } from "@sales-crm/domain";

import type { Context } from "../context";
import { RuleError } from "../errors";
import { deleteRecord, putRecords } from "../records/store";
import { type OutboxItem, fromJson, removeItem, requeueFailed, selectItems } from "./items";
import { type OutboxKind, type RecordOfKind, collectionOf } from "./kinds";

export interface OutboxEntry extends OutboxItem {
  customerName: string | null;
  customerCode: string | null;
  /** An order's total. */
  total: Money | null;
}

export interface OutboxCounts {
  waiting: number;
  failed: number;
}

/** The outbox as the rep sees and mends it. */
export class Outbox {
  constructor(private readonly context: Context) {}

  async counts(): Promise<OutboxCounts> {
    const [counts] = await this.context.database.read((reader) =>
      reader.query<OutboxCounts>(
        "SELECT count(*) - count(refusal) AS waiting, count(refusal) AS failed FROM outbox",
      ),
    );
    return counts ?? { waiting: 0, failed: 0 };
  }

  /** Oldest first. */
  list(): Promise<OutboxEntry[]> {
    return this.context.database.read(async (reader) => {
      const items = await selectItems(reader, "ORDER BY id");
      const labels = await reader.query<Omit<OutboxEntry, keyof OutboxItem>>(
        `SELECT customers.data ->> 'name' AS customerName, customers.data ->> 'code' AS customerCode,
           orders.total
         FROM outbox
         LEFT JOIN customers ON customers.id = outbox.customerId
         LEFT JOIN orders ON outbox.kind = 'order' AND orders.id = outbox.recordId
         ORDER BY outbox.id`,
      );
      return items.map((item, index) => ({ ...item, ...labels[index]! }));
    });
  }

  /** Tries again: one item, or all of them. */
  async retry(itemId?: number): Promise<void> {
    await this.context.database.write((tx) =>
      requeueFailed(tx, "id = coalesce(?, id)", itemId ?? null),
    );
    this.context.requestSync();
  }

  /** Gives up a failed item. Its record goes back to what head office has, which may be nothing. */
  discard(itemId: number): Promise<void> {
    return this.context.database.write(async (tx) => {
      const [item] = await tx.query<{
        kind: OutboxKind;
        recordId: string;
        serverCopy: string | null;
      }>(
        "SELECT kind, recordId, serverCopy FROM outbox WHERE id = ? AND refusal IS NOT NULL",
        itemId,
      );
      if (!item) throw new RuleError("Only a failed item can be discarded.");
      await removeItem(tx, itemId);

      const name = collectionOf[item.kind];
      const serverCopy = fromJson<RecordOfKind<OutboxKind>>(item.serverCopy);
      if (serverCopy) return putRecords(tx, name, [serverCopy], "tablet");

      const dependants = await tx.query(
        "SELECT 1 FROM outbox WHERE customerId = ?1 UNION SELECT 1 FROM drafts WHERE customerId = ?1",
        item.recordId,
      );
      if (dependants.length > 0) {
        throw new RuleError(
          "This customer has work that is not sent yet. Change its code, or move that work to the existing customer.",
        );
      }
      await deleteRecord(tx, name, item.recordId);
    });
  }
}
