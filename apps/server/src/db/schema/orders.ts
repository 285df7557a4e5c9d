import type { LineType, OrderFlag, ReceivedStatus } from "@sales-crm/domain";
import { sql } from "drizzle-orm";
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { amount, instant, synced } from "./columns";
import { users } from "./company";
import { customers } from "./customers";

export const orders = pgTable(
  "orders",
  {
    id: uuid().primaryKey(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    status: text().$type<ReceivedStatus>().notNull(),
    createdAt: instant().notNull(),
    queuedAt: instant().notNull(),
    sentAt: instant().notNull(),
    acceptedAt: instant(),
    acceptedBy: uuid().references(() => users.id),
    total: amount().notNull(),
    note: text(),
    lineCount: integer().notNull(),
    flags: jsonb().$type<OrderFlag[]>().notNull().default([]),
    ...synced,
  },
  (table) => [
    index("orders_changed").on(table.changedAt, table.id),
    index("orders_sent").on(table.sentAt, table.id),
    index("orders_waiting")
      .on(table.sentAt, table.id)
      .where(sql`${table.status} = 'sent'`),
    index("orders_user").on(table.userId, table.sentAt, table.id),
    index("orders_customer").on(table.customerId),
    index("orders_queued").on(table.queuedAt, table.id),
  ],
);

/** A line holds the product as it was quoted, and may name one that a restore has lost. */
export const orderLines = pgTable(
  "order_lines",
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** From 0, as the rep entered them. */
    position: integer().notNull(),
    id: uuid().notNull(),
    productId: uuid().notNull(),
    lineType: text().$type<LineType>().notNull(),
    cases: integer().notNull(),
    splits: integer().notNull(),
    caseSize: integer().notNull(),
    casePrice: amount().notNull(),
    unitPrice: amount().notNull(),
    lineTotal: amount().notNull(),
    sku: text().notNull(),
    name: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.position] })],
);

/** Kept by triggers on `orders`, so that a list's total does not cost a count of every order. */
export const orderCounts = pgTable(
  "order_counts",
  {
    userId: uuid().notNull(),
    status: text().$type<ReceivedStatus>().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.status] })],
);
