// What a tablet receives of each collection. A new synced record type takes one entry here.
import { type Collection, type Instant, type RecordOf, historyStart } from "@sales-crm/domain";
import { type SQL, type SQLWrapper, and, eq, gt, gte, or, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import type { Caller } from "../common/access";
import type { Orm } from "../db/database";
import * as tables from "../db/schema";
import { withLines } from "../orders/order-lines";
import { asUser } from "../users/as-user";

export interface Pull {
  caller: Caller;
  since: Instant | null;
  cursor: Instant;
}

type SyncedTable = PgTable & Record<"id" | "changedAt", PgColumn>;

export interface Feed<Table extends SyncedTable = SyncedTable, Sent = unknown> {
  table: Table;
  /** The rows that concern this caller. All, if absent. */
  scope?(pull: Pull): SQL | undefined;
  /** Whether the row goes out as a deletion. */
  isGone?(row: Table["$inferSelect"], caller: Caller): boolean;
  /** How much of a page the row fills, where a small record fills 1. */
  weight?(row: Table["$inferSelect"]): number;
  /** The most rows to read at once. */
  batch?: number;
  /** Needed where a row is not already its record. */
  records?(rows: Table["$inferSelect"][], orm: Orm): Sent[] | Promise<Sent[]>;
}

const feed = <Table extends SyncedTable, Sent = Table["$inferSelect"]>(
  definition: Feed<Table, Sent>,
): Feed<SyncedTable, Sent> => definition;

const { calls, customers, journeys, orders, profileAnswers, surveyResponses, surveys } = tables;

const LINES_PER_RECORD = 5;

const isDeleted = (row: { deletedAt: Instant | null }): boolean => row.deletedAt !== null;

/** With no territory, this is true of nothing. */
const isTerritoryOf = (caller: Caller, column: SQLWrapper): SQL =>
  sql`${column} = ${caller.territoryId}`;

const aboutOwnCustomer = (table: { customerId: PgColumn }, caller: Caller): SQL =>
  sql`${table.customerId} in (select ${customers.id} from ${customers}
    where ${isTerritoryOf(caller, customers.territoryId)})`;

const ownHistory = (table: Record<"customerId" | "userId", PgColumn>, caller: Caller) =>
  or(eq(table.userId, caller.id), aboutOwnCustomer(table, caller));

export const feeds: { [Name in Collection]: Feed<SyncedTable, RecordOf<Name>> } = {
  settings: feed({ table: tables.settings }),
  users: feed({
    table: tables.users,
    scope: ({ caller }) => eq(tables.users.id, caller.id),
    records: (rows) => rows.map(asUser),
  }),
  territories: feed({
    table: tables.territories,
    scope: ({ caller }) => isTerritoryOf(caller, tables.territories.id),
  }),
  profileQuestions: feed({ table: tables.profileQuestions, isGone: isDeleted }),
  surveys: feed({ table: surveys, isGone: isDeleted }),
  journeys: feed({
    table: journeys,
    scope: ({ caller, cursor }) =>
      and(eq(journeys.userId, caller.id), gte(journeys.date, historyStart(cursor).slice(0, 10))),
  }),
  customers: feed({
    table: customers,
    scope: ({ caller }) =>
      or(
        isTerritoryOf(caller, customers.territoryId),
        sql`${caller.territoryId} = any(${customers.pastTerritoryIds})`,
      ),
    isGone: (row, caller) =>
      row.territoryId !== caller.territoryId || (isDeleted(row) && !row.hidden),
  }),
  products: feed({ table: tables.products, isGone: isDeleted }),
  orders: feed({
    table: orders,
    scope: ({ caller, since, cursor }) =>
      and(
        ownHistory(orders, caller),
        or(
          gte(orders.queuedAt, historyStart(cursor)),
          since ? gt(sql`coalesce(${orders.acceptedAt}, ${orders.sentAt})`, since) : undefined,
        ),
      ),
    weight: (row) => Math.max(1, row.lineCount / LINES_PER_RECORD),
    batch: 500,
    records: (rows, orm) => withLines(orm, rows),
  }),
  calls: feed({
    table: calls,
    scope: ({ caller, cursor }) =>
      and(ownHistory(calls, caller), gte(calls.at, historyStart(cursor))),
  }),
  profileAnswers: feed({
    table: profileAnswers,
    scope: ({ caller }) => aboutOwnCustomer(profileAnswers, caller),
  }),
  surveyResponses: feed({
    table: surveyResponses,
    scope: ({ caller, cursor }) =>
      and(
        ownHistory(surveyResponses, caller),
        or(
          gte(surveyResponses.submittedAt, historyStart(cursor)),
          sql`${surveyResponses.surveyId} in
            (select ${surveys.id} from ${surveys} where ${surveys.deletedAt} is null)`,
        ),
      ),
  }),
};
