import {
  type Day,
  type Instant,
  type ReportQuery,
  dayStartInZone,
  shiftDay,
} from "@sales-crm/domain";
import { type SQL, type SQLWrapper, and, eq, gte, lt, sql } from "drizzle-orm";

import { customers, orders } from "../db/schema";

/** What a report or an export covers, with its days turned into moments. `end` is left out. */
export interface Scope {
  start?: Instant;
  end?: Instant;
  territoryId?: string;
}

export const scopeOf = (
  { from, to, territoryId }: Partial<ReportQuery>,
  timeZone: string,
): Scope => ({
  start: from && dayStartInZone(from, timeZone),
  end: to && dayStartInZone(shiftDay(to, 1), timeZone),
  territoryId,
});

/** A record belongs to the territory that its customer is in now. */
export const inScope = (
  { start, end, territoryId }: Scope,
  time: SQLWrapper,
  customerId: SQLWrapper,
): SQL =>
  and(
    start ? gte(time, start) : undefined,
    end ? lt(time, end) : undefined,
    territoryId
      ? sql`${customerId} in (select ${customers.id} from ${customers} where ${eq(customers.territoryId, territoryId)})`
      : undefined,
  ) ?? sql`true`;

export const ordersIn = (scope: Scope): SQL => inScope(scope, orders.queuedAt, orders.customerId);

/** `first`, then each `next` day as far as `last`. */
export function daysFrom(first: Day, last: Day, next: (day: Day) => Day): Day[] {
  const days: Day[] = [];
  for (let day = first; day <= last; day = next(day)) days.push(day);
  return days;
}

/**
 * Which of the periods that begin at `starts` holds `time`, from 0. The database never converts a
 * time zone, so it cannot disagree with a tablet about one.
 */
export const periodIndex = (time: SQLWrapper, starts: Instant[]): SQL<number> =>
  sql`width_bucket(${time}, ${`{${starts.join(",")}}`}::timestamptz[]) - 1`;
