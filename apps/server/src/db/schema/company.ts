import type { Role } from "@sales-crm/domain";
import { isNull } from "drizzle-orm";
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { instant, synced } from "./columns";

/** One row. */
export const settings = pgTable("settings", {
  /** Names this life of the company's data: every restore makes a new one, and so a new epoch. */
  id: uuid().primaryKey().defaultRandom(),
  io69CalendarEnabled: boolean().notNull(),
  io83NextCallPrompt: boolean().notNull(),
  hqEmail: text().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  ...synced,
});

/** One row: the latest cursor given to a tablet. Every later change is stamped after it. */
export const syncClock = pgTable("sync_clock", { at: instant().notNull() });

export const territories = pgTable("territories", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  searchText: text().notNull(),
  deletedAt: instant(),
  ...synced,
});

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    name: text().notNull(),
    role: text().$type<Role>().notNull(),
    territoryId: uuid().references(() => territories.id),
    /** An order may still be on its way from a territory that the rep has left. */
    pastTerritoryIds: uuid().array().notNull().default([]),
    territoryMoves: integer().notNull().default(0),
    disabled: boolean().notNull().default(false),
    passwordHash: text().notNull(),
    signInTries: integer().notNull().default(0),
    firstTryAt: instant(),
    lastSyncAt: instant(),
    searchText: text().notNull(),
    deletedAt: instant(),
    ...synced,
  },
  (table) => [uniqueIndex("users_email").on(table.email).where(isNull(table.deletedAt))],
);

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    client: text().$type<"tablet" | "panel">().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index("sessions_user").on(table.userId)],
);
