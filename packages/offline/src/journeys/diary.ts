import {
  type Day,
  type DiaryEvent,
  customerAt,
  possibleCodes,
  withDiaryVisits,
} from "@sales-crm/domain";

import type { Context } from "../context";
import { LISTED } from "../customers/queries";
import type { Reader } from "../database/local-database";
import { IN_LIST } from "../records/store";
import { changeStops } from "./stops";

/** Turns the events of the rep's calendar into stops. Reading the calendar is the app's job. */
export class Diary {
  constructor(private readonly context: Context) {}

  /** Makes the day's diary stops follow its events, earliest first. Returns those that match no one. */
  async apply(date: Day, events: readonly DiaryEvent[]): Promise<DiaryEvent[]> {
    const { database, newId, requestSync } = this.context;
    const { changed, unmatched } = await database.write(async (tx) => {
      const customerIds = await customersOf(tx, events);
      const visits = events.flatMap((event, index) => {
        const customerId = customerIds[index];
        return customerId ? [{ customerId, calendarEventId: event.id }] : [];
      });
      return {
        changed: await changeStops(tx, this.context, date, (stops) =>
          withDiaryVisits(stops, visits, newId),
        ),
        unmatched: events.filter((_, index) => !customerIds[index]),
      };
    });
    if (changed) requestSync();
    return unmatched;
  }

  /** Says whose event this is, whatever its location says; with null, that it is no one's. */
  async link(eventId: string, customerId: string | null): Promise<void> {
    await this.context.database.write((tx) =>
      tx.query("REPLACE INTO diaryLinks (eventId, customerId) VALUES (?, ?)", eventId, customerId),
    );
  }
}

async function customersOf(
  reader: Reader,
  events: readonly DiaryEvent[],
): Promise<(string | null)[]> {
  const links = await reader.query<{ eventId: string; customerId: string | null }>(
    `SELECT eventId, customers.id AS customerId
     FROM diaryLinks LEFT JOIN customers ON customers.id = customerId AND ${LISTED}
     WHERE eventId ${IN_LIST}`,
    JSON.stringify(events.map(({ id }) => id)),
  );
  const holders = await reader.query<{ codeKey: string; id: string }>(
    `SELECT codeKey, id FROM customers WHERE codeKey ${IN_LIST} AND ${LISTED}`,
    JSON.stringify(events.flatMap(({ location }) => possibleCodes(location))),
  );
  const idsByCodeKey = new Map(holders.map(({ codeKey, id }) => [codeKey, id]));
  return events.map((event) => {
    const link = links.find(({ eventId }) => eventId === event.id);
    return link ? link.customerId : customerAt(event.location, idsByCodeKey);
  });
}
