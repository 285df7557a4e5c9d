import { type Day, type Instant, dayStartInZone, shiftDay } from "@sales-crm/domain";

import type { Reader } from "../database/local-database";
import { readSettings } from "../records/company";

/** Days in the company's time zone, both ends included. */
export interface Period {
  from: Day;
  to: Day;
}

/** SQL for the rows of customers in the rep's territory now, hidden ones included. */
export const IN_TERRITORY =
  "EXISTS (SELECT 1 FROM customers INDEXED BY customersHere WHERE id = customerId AND NOT gone)";

/** SQL for the orders that reports count, as head office's do, from one instant up to another. */
export const countedBetween = (start: string, end: string): string =>
  `queuedAt >= ${start} AND queuedAt < ${end} AND status != 'queued' AND ${IN_TERRITORY}`;

/** The first instant of each of these days in the company's time zone. */
export async function dayStarts(reader: Reader, days: readonly Day[]): Promise<Instant[]> {
  const { timeZone } = await readSettings(reader);
  return days.map((day) => dayStartInZone(day, timeZone));
}

export const boundsOf = (reader: Reader, { from, to }: Period): Promise<Instant[]> =>
  dayStarts(reader, [from, shiftDay(to, 1)]);
