import { type Day, type JourneyStop, inSequence, journeySchema } from "@sales-crm/domain";

import type { Context } from "../context";
import { LISTED } from "../customers/queries";
import type { Reader, Transaction } from "../database/local-database";
import { RuleError } from "../errors";
import { storeAndQueue } from "../outbox/items";
import { IN_LIST, findRecord } from "../records/store";
import { valid } from "../validate";

type Stop = Omit<JourneyStop, "sequence">;

export async function listedCustomerIds(
  reader: Reader,
  ids: readonly string[],
): Promise<Set<string>> {
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM customers WHERE id ${IN_LIST} AND ${LISTED}`,
    JSON.stringify(ids),
  );
  return new Set(rows.map(({ id }) => id));
}

/**
 * The one way in which a day's plan changes: it is renumbered, loses the customers that the rep no
 * longer has, and is queued whole. Returns whether anything changed.
 */
export async function changeStops(
  tx: Transaction,
  { clock }: Context,
  date: Day,
  change: (stops: readonly Stop[]) => readonly Stop[],
): Promise<boolean> {
  const before = await findRecord(tx, "journeys", date);
  const stored = before?.stops ?? [];
  const listed = await listedCustomerIds(
    tx,
    stored.map((stop) => stop.customerId),
  );
  const stops = stored.filter((stop) => listed.has(stop.customerId));
  const updatedAt = clock.stampAfter(before?.updatedAt);
  const planOf = (plan: readonly Stop[]) =>
    valid(journeySchema, { date, updatedAt, stops: inSequence(plan) });

  const journey = planOf(change(stops));
  if (JSON.stringify(journey) === JSON.stringify(planOf(stops))) return false;
  await storeAndQueue(tx, "journey", journey, clock.now());
  return true;
}

/** A customer has one stop a day. One that came from the diary becomes the rep's own. */
export async function addStop(
  tx: Transaction,
  context: Context,
  date: Day,
  customerId: string,
): Promise<void> {
  if (!(await listedCustomerIds(tx, [customerId])).has(customerId)) {
    throw new RuleError("This customer is no longer in your list, so no call can be planned.");
  }
  const manual = { customerId, source: "manual", calendarEventId: null } as const;
  await changeStops(tx, context, date, (stops) =>
    stops.some((stop) => stop.customerId === customerId)
      ? stops.map((stop) => (stop.customerId === customerId ? { ...stop, ...manual } : stop))
      : [...stops, { id: context.newId(), ...manual }],
  );
}
