import { boolean, date, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { instant, synced } from "./columns";
import { territories } from "./company";

export const customers = pgTable(
  "customers",
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull(),
    /** Null once a customer without orders is deleted, which frees its code. */
    codeKey: text(),
    name: text().notNull(),
    address1: text().notNull().default(""),
    town: text().notNull().default(""),
    postcode: text().notNull().default(""),
    phone: text(),
    email: text(),
    territoryId: uuid()
      .notNull()
      .references(() => territories.id),
    /** An order may still be on its way from the rep who had this customer before. */
    pastTerritoryIds: uuid().array().notNull().default([]),
    lastVisitAt: instant(),
    nextCallDate: date(),
    searchText: text().notNull(),
    deletedAt: instant(),
    /** Deleted, but with orders: tablets keep it for its history. */
    hidden: boolean().notNull().default(false),
    /** When a person last edited it, which decides between two edits. */
    updatedAt: instant().notNull(),
    ...synced,
  },
  (table) => [
    uniqueIndex("customers_code").on(table.codeKey),
    index("customers_changed").on(table.changedAt, table.id),
    index("customers_territory").on(table.territoryId),
    index("customers_name").on(table.name, table.id),
  ],
);
