import { Injectable } from "@nestjs/common";
import type { Journey } from "@sales-crm/domain";
import { and, eq } from "drizzle-orm";

import type { Caller } from "../common/access";
import { Database } from "../db/database";
import { journeys } from "../db/schema";
import { lockKey } from "../db/sql";
import { winningStamp } from "../sync/stamps";

@Injectable()
export class JourneysService {
  constructor(private readonly database: Database) {}

  receive({ id: userId }: Caller, journey: Journey): Promise<void> {
    return this.database.write(async (tx, changedAt) => {
      await lockKey(tx, `${userId}:${journey.date}`);
      const [stored] = await tx
        .select()
        .from(journeys)
        .where(and(eq(journeys.userId, userId), eq(journeys.date, journey.date)));
      const edit = { ...journey, userId };
      const updatedAt = await winningStamp(tx, changedAt, edit, stored);
      const winner = { ...(updatedAt ? { ...edit, updatedAt } : stored!), changedAt };
      await tx
        .insert(journeys)
        .values(winner)
        .onConflictDoUpdate({ target: [journeys.userId, journeys.date], set: winner });
    });
  }
}
