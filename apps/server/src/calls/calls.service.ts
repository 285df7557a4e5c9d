import { Injectable } from "@nestjs/common";
import type { CallUpload } from "@sales-crm/domain";
import { and, eq, isNull } from "drizzle-orm";

import type { Caller } from "../common/access";
import { lockOwnCustomer } from "../customers/reach";
import { recordVisits } from "../customers/visits";
import { Database } from "../db/database";
import { calls } from "../db/schema";
import { notAfter } from "../sync/stamps";

@Injectable()
export class CallsService {
  constructor(private readonly database: Database) {}

  receive(caller: Caller, call: CallUpload): Promise<void> {
    return this.database.write(async (tx, stamp) => {
      await lockOwnCustomer(tx, caller, call.customerId);
      const stored = await tx
        .insert(calls)
        .values({ ...call, userId: caller.id, at: notAfter(stamp, call.at), changedAt: stamp })
        // A call is sent before the next call prompt, and again if the rep then picks a date.
        .onConflictDoUpdate({
          target: calls.id,
          set: { nextCallDate: call.nextCallDate, changedAt: stamp },
          setWhere: and(eq(calls.userId, caller.id), isNull(calls.nextCallDate)),
        })
        .returning({ customerId: calls.customerId, at: calls.at, outcome: calls.outcome });
      if (stored[0]?.outcome === "visited") await recordVisits(tx, stamp, stored);
    });
  }
}
