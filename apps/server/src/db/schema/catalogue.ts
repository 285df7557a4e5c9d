import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { amount, bytes, instant, synced } from "./columns";

export const products = pgTable(
  "products",
  {
    id: uuid().primaryKey().defaultRandom(),
    sku: text().notNull(),
    /** Null once the product is deleted, which frees its SKU. */
    skuKey: text(),
    name: text().notNull(),
    description: text().notNull().default(""),
    category: text(),
    imageUrl: text(),
    caseSize: integer().notNull(),
    casePrice: amount().notNull(),
    unitPrice: amount().notNull(),
    active: boolean().notNull().default(true),
    slideOrder: integer().notNull().default(0),
    searchText: text().notNull(),
    deletedAt: instant(),
    ...synced,
  },
  (table) => [
    uniqueIndex("products_sku").on(table.skuKey),
    index("products_changed").on(table.changedAt, table.id),
    index("products_name").on(table.name, table.id),
  ],
);

export const pictures = pgTable("pictures", {
  /** The last part of the picture's address, such as `<content hash>-thumbnail.webp`. */
  name: text().primaryKey(),
  content: bytes().notNull(),
});
