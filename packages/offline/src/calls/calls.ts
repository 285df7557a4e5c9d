import { type Call, type CallDetails, type Day, callDetailsSchema } from "@sales-crm/domain";

import type { Context } from "../context";
import { editCustomer, requireCustomer } from "../customers/edit";
import { RuleError } from "../errors";
import { addStop } from "../journeys/stops";
import { storeAndQueue } from "../outbox/items";
import { findRecord, selectRecords } from "../records/store";
import { valid } from "../validate";

export class Calls {
  constructor(private readonly context: Context) {}

  /** A customer's calls, the latest first. */
  recent(customerId: string, limit: number): Promise<Call[]> {
    return this.context.database.read((reader) =>
      selectRecords(
        reader,
        "calls",
        "WHERE customerId = ? ORDER BY at DESC LIMIT ?",
        customerId,
        limit,
      ),
    );
  }

  async record(customerId: string, details: CallDetails): Promise<Call> {
    const { database, clock, newId, userId, requestSync } = this.context;
    const { outcome, notes } = valid(callDetailsSchema, details);
    const call: Call = {
      id: newId(),
      customerId,
      userId,
      at: clock.now(),
      outcome,
      notes: notes || null,
      nextCallDate: null,
    };
    await database.write(async (tx) => {
      await requireCustomer(tx, customerId);
      await storeAndQueue(tx, "call", call, call.at);
    });
    requestSync();
    return call;
  }

  /** Sets the customer's next call date and plans a stop for it, both or neither. */
  async planNext(customerId: string, date: Day, afterCallId?: string): Promise<void> {
    const { database, clock, requestSync } = this.context;
    if (date < clock.today()) throw new RuleError("Choose today or a later day.");
    await database.write(async (tx) => {
      await addStop(tx, this.context, date, customerId);
      await editCustomer(tx, clock, customerId, { nextCallDate: date });
      // The call was stored before the rep was asked, so that nothing could lose it meanwhile.
      const call = afterCallId && (await findRecord(tx, "calls", afterCallId));
      if (call && !call.nextCallDate) {
        await storeAndQueue(tx, "call", { ...call, nextCallDate: date }, clock.now());
      }
    });
    requestSync();
  }
}
