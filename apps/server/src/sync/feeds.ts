// What a tablet receives of each collection. A new synced record type takes one entry here.
import { type Collection, type Instant, historyStart, orderLineSchema } from "@sales-crm/domain";
import { type SQL, type SQLWrapper, and, eq, gt, gte, isNotNull, or, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import type { Caller } from "../common/access";
import { everSharedWith } from "../customers/reach";
import * as tables from "../db/schema";
import { wireJson } from "./wire-json";

interface Pull {
  caller: Caller;
  since: Instant | null;
  cursor: Instant;
}

interface Feed {
  table: PgTable & Record<"id" | "changedAt", PgColumn>;
  /** The rows that concern this caller. All, if absent. */
  scope?(pull: Pull): SQL | undefined;
  /** The rows that go out as deletions. */
  gone?(caller: Caller): SQL;
  /** How much of a page a row fills, where a small record fills 1. */
  weight?: SQL;
  /** The record's fields that are no column of the table. */
  others?: Record<string, SQLWrapper>;
}

const { calls, customers, journeys, orderLines, orders, products } = tables;
const { profileAnswers, profileQuestions, surveyResponses, surveys } = tables;

/** With no territory, this is true of nothing. */
const isTerritoryOf = (caller: Caller, column: SQLWrapper): SQL =>
  sql`${column} = ${caller.territoryId}`;

const aboutOwnCustomer = (table: { customerId: PgColumn }, caller: Caller): SQL =>
  sql`${table.customerId} in (select ${customers.id} from ${customers}
    where ${isTerritoryOf(caller, customers.territoryId)})`;

const ownHistory = (table: Record<"customerId" | "userId", PgColumn>, caller: Caller) =>
  or(eq(table.userId, caller.id), aboutOwnCustomer(table, caller));

export const feeds: Record<Collection, Feed> = {
  settings: { table: tables.settings },
  users: {
    table: tables.users,
    scope: ({ caller }) => eq(tables.users.id, caller.id),
    others: { authSubject: tables.users.email },
  },
  territories: {
    table: tables.territories,
    scope: ({ caller }) => isTerritoryOf(caller, tables.territories.id),
  },
  profileQuestions: { table: profileQuestions, gone: () => isNotNull(profileQuestions.deletedAt) },
  surveys: { table: surveys, gone: () => isNotNull(surveys.deletedAt) },
  journeys: {
    table: journeys,
    scope: ({ caller, cursor }) =>
      and(eq(journeys.userId, caller.id), gte(journeys.date, historyStart(cursor).slice(0, 10))),
  },
  customers: {
    table: customers,
    // A first pull has nothing to take back.
    scope: ({ caller, since }) =>
      since ? everSharedWith(caller) : isTerritoryOf(caller, customers.territoryId),
    gone: (caller) =>
      sql`(${isTerritoryOf(caller, customers.territoryId)}) is not true
        or (${customers.deletedAt} is not null and not ${customers.hidden})`,
  },
  products: { table: products, gone: () => isNotNull(products.deletedAt) },
  orders: {
    table: orders,
    scope: ({ caller, since, cursor }) =>
      and(
        ownHistory(orders, caller),
        or(
          gte(orders.queuedAt, historyStart(cursor)),
          since ? gt(sql`coalesce(${orders.acceptedAt}, ${orders.sentAt})`, since) : undefined,
        ),
      ),
    weight: sql`((${orders.lineCount} + 3) / 2)`,
    others: {
      lines: sql`array(select ${wireJson(orderLines, orderLineSchema)} from ${orderLines}
        where ${orderLines.orderId} = ${orders.id} order by ${orderLines.position})`,
    },
  },
  calls: {
    table: calls,
    scope: ({ caller, cursor }) =>
      and(ownHistory(calls, caller), gte(calls.at, historyStart(cursor))),
  },
  profileAnswers: {
    table: profileAnswers,
    scope: ({ caller }) => aboutOwnCustomer(profileAnswers, caller),
  },
  surveyResponses: {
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
  },
};
