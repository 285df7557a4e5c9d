import type { Instant, Money, OrderStatus } from "@sales-crm/domain";

import type { Context } from "../context";
import { type OutboxItem, findItem } from "../outbox/items";
import { findRecord } from "../records/store";
import type { StoredOrder } from "../records/tables";

export type SentOrderStatus = Exclude<OrderStatus, "draft">;

export interface OrderSummary {
  id: string;
  status: SentOrderStatus;
  queuedAt: Instant;
  total: Money;
  lineCount: number;
}

export interface OrderView extends Omit<StoredOrder, "status"> {
  status: SentOrderStatus;
  /** Its attempts, and why it waits or failed. Null once it has left the outbox. */
  outboxItem: OutboxItem | null;
}

const statusOf = (stored: StoredOrder["status"], refused: unknown): SentOrderStatus =>
  stored === "queued" && refused ? "failed" : stored;

/** Orders from Send onwards, which are read-only. */
export class Orders {
  constructor(private readonly context: Context) {}

  find(id: string): Promise<OrderView | null> {
    return this.context.database.read(async (reader) => {
      const order = await findRecord(reader, "orders", id);
      const outboxItem = await findItem(reader, "order", id);
      return order && { ...order, status: statusOf(order.status, outboxItem?.refusal), outboxItem };
    });
  }

  /** A customer's orders, the latest first. */
  async recent(customerId: string, limit: number): Promise<OrderSummary[]> {
    const rows = await this.context.database.read((reader) =>
      reader.query<OrderSummary & { status: StoredOrder["status"]; refusal: string | null }>(
        `SELECT orders.id, status, orders.queuedAt, total, lineCount, refusal
         FROM orders LEFT JOIN outbox ON kind = 'order' AND recordId = orders.id
         WHERE orders.customerId = ? ORDER BY orders.queuedAt DESC LIMIT ?`,
        customerId,
        limit,
      ),
    );
    return rows.map(({ refusal, ...order }) => ({
      ...order,
      status: statusOf(order.status, refusal),
    }));
  }
}
