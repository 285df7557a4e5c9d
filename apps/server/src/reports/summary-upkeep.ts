import { Injectable, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";
import { dayInZone, monthStart, shiftDay } from "@sales-crm/domain";
import { isNull, lt, sql } from "drizzle-orm";

import { Chore } from "../common/chore";
import { Database } from "../db/database";
import { salesSummaries, territories } from "../db/schema";
import { companySettings } from "../settings/company-settings";
import { summariesOf } from "./product-sales";

const FIRST_AFTER_MS = 1_000;
const EVERY_MS = 10 * 60_000;

/** Sums the last twelve full months before anyone asks, and clears out the summaries of odd ranges. */
@Injectable()
export class SummaryUpkeep implements OnModuleInit, OnModuleDestroy {
  private readonly chore = new Chore("Reports", EVERY_MS, (stopping) => this.run(stopping));

  constructor(private readonly database: Database) {}

  onModuleInit(): void {
    // Soon, since a restore leaves no summaries.
    this.chore.start(FIRST_AFTER_MS);
  }

  onModuleDestroy(): Promise<void> {
    return this.chore.stop();
  }

  async run(stopping?: AbortSignal): Promise<void> {
    const { orm } = this.database;
    await orm
      .delete(salesSummaries)
      .where(lt(salesSummaries.madeAt, sql`now() - interval '7 days'`));
    const { timeZone } = await companySettings(orm);
    const today = dayInZone(new Date().toISOString(), timeZone);
    const range = { from: monthStart(today, -12), to: shiftDay(monthStart(today), -1) };
    const listed = await orm.select().from(territories).where(isNull(territories.deletedAt));
    for (const territoryId of [undefined, ...listed.map(({ id }) => id)]) {
      const summaries = summariesOf(orm, { ...range, territoryId }, timeZone);
      while (!stopping?.aborted && !(await summaries.next()).done);
    }
  }
}
