import type { Instant, Money, OrderStatus } from "@sales-crm/domain";

import type { Context } from "../context";
import { type OutboxItem, findItem } from "../outbox/items";
import { findRecord, selectRecords } from "../records/store";
import type { StoredOrder } from "../records/tables";
import { type Habits, habitsFrom } from "./habits";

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

export const statusOf = (stored: StoredOrder["status"], refused: unknown): SentOrderStatus =>
  stored === "queued" && refused ? "failed" : stored;

/** Enough to tell a habit from a whim, and few enough that a dropped product fades out. */
const ORDERS_FOR_HABITS = 20;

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

  /** Waiting orders count; those that head office refused do not. */
  async habits(customerId: string): Promise<Habits> {
    const orders = await this.context.database.read((reader) =>
      selectRecords(
        reader,
        "orders",
        `WHERE customerId = ? AND (status != 'queued' OR id NOT IN (
           SELECT recordId FROM outbox WHERE kind = 'order' AND refusal IS NOT NULL
         )) ORDER BY queuedAt DESC LIMIT ${ORDERS_FOR_HABITS}`,
        customerId,
      ),
    );
    return habitsFrom(orders);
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
