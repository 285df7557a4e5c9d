import type { ImportKind } from "@sales-crm/domain";
import { sql } from "drizzle-orm";
import { bigserial, boolean, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";

/** The part of an import that is still to be stored. See `imports/import-queue.ts`. */
export const importBatches = pgTable("import_batches", {
  position: bigserial({ mode: "number" }).primaryKey(),
  importId: uuid().notNull(),
  kind: text().$type<ImportKind>().notNull(),
  /** The fields that a record which already exists takes from its row. */
  changedFields: jsonb().$type<string[]>().notNull(),
  /** JSON, kept as text so that it is parsed only once. */
  rows: text().notNull(),
  /** Set on all of an import's batches at once. From then on it will be stored, whatever happens. */
  decided: boolean().notNull().default(false),
  queuedAt: instant()
    .notNull()
    .default(sql`now()`),
});

/** Sales by product over a period. Only a cache: see `reports/product-sales.ts`. */
export const salesSummaries = pgTable("sales_summaries", {
  /** The period, and the territory if there is one. */
  key: text().primaryKey(),
  /** Of the orders that were summed. */
  fingerprint: text().notNull(),
  /** JSON, which the database never needs to read. */
  sales: text().notNull(),
  madeAt: instant().notNull(),
});
