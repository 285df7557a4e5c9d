import { type Day, type JourneyStop, localDayStart, shiftDay } from "@sales-crm/domain";

import type { Context } from "../context";
import { type CustomerView, selectCustomerViews } from "../customers/queries";
import type { Reader, Transaction } from "../database/local-database";
import { findRecord } from "../records/store";
import { addStop, changeStops } from "./stops";

export interface PlannedStop extends JourneyStop {
  customer: CustomerView;
  /** The customer had an order or a Visited call on that day. */
  visited: boolean;
}

export class Journeys {
  constructor(private readonly context: Context) {}

  /** In sequence, without the customers that have since been deleted, hidden or moved. */
  stops(date: Day): Promise<PlannedStop[]> {
    return this.context.database.read(async (reader) => {
      const stops = (await findRecord(reader, "journeys", date))?.stops ?? [];
      const customerIds = stops.map((stop) => stop.customerId);
      const customers = await selectCustomerViews(reader, customerIds);
      const visited = await visitedOn(reader, date, customerIds);
      return stops
        .flatMap((stop) => {
          const customer = customers.find(({ id }) => id === stop.customerId);
          return customer?.listed ? [{ ...stop, customer, visited: visited.has(customer.id) }] : [];
        })
        .map((stop, index) => ({ ...stop, sequence: index + 1 }));
    });
  }

  add(date: Day, customerId: string): Promise<void> {
    return this.write((tx) => addStop(tx, this.context, date, customerId));
  }

  remove(date: Day, stopId: string): Promise<void> {
    return this.write((tx) =>
      changeStops(tx, this.context, date, (stops) => stops.filter(({ id }) => id !== stopId)),
    );
  }

  /** Stops that are not named, such as one that a sync has just brought, follow those that are. */
  reorder(date: Day, stopIds: readonly string[]): Promise<void> {
    const placeOf = ({ id }: { id: string }): number =>
      stopIds.includes(id) ? stopIds.indexOf(id) : stopIds.length;
    return this.write((tx) =>
      changeStops(tx, this.context, date, (stops) =>
        [...stops].sort((a, b) => placeOf(a) - placeOf(b)),
      ),
    );
  }

  private async write(work: (tx: Transaction) => Promise<unknown>): Promise<void> {
    await this.context.database.write(work);
    this.context.requestSync();
  }
}

async function visitedOn(reader: Reader, date: Day, customerIds: string[]): Promise<Set<string>> {
  const rows = await reader.query<{ id: string }>(
    `SELECT value AS id FROM json_each(?1)
     WHERE EXISTS (SELECT 1 FROM orders WHERE customerId = value AND queuedAt >= ?2 AND queuedAt < ?3)
        OR EXISTS (
          SELECT 1 FROM calls WHERE customerId = value AND at >= ?2 AND at < ?3 AND outcome = 'visited'
        )`,
    JSON.stringify(customerIds),
    localDayStart(date).toISOString(),
    localDayStart(shiftDay(date, 1)).toISOString(),
  );
  return new Set(rows.map(({ id }) => id));
}
