import { type Instant, defaultSettings } from "@sales-crm/domain";
import { sql } from "drizzle-orm";

import type { Driver, Orm } from "./driver";
import { migrate } from "./migrate";
import { settings } from "./schema";
import { queryRows } from "./sql";

export type { Orm };

export class Database {
  /** For reads. Inside a transaction use its `tx`: on the embedded database this one would hang. */
  readonly orm: Orm;

  private constructor(private readonly driver: Driver) {
    this.orm = driver.orm;
  }

  /** Migrates the database. From here on the driver is ours to close, also when that fails. */
  static async open(driver: Driver): Promise<Database> {
    try {
      await driver.transaction(async (tx) => {
        await migrate(tx);
        if ((await tx.$count(settings)) > 0) return;
        await tx.insert(settings).values({ ...defaultSettings, changedAt: sql`change_stamp()` });
      });
    } catch (error) {
      await driver.close();
      throw error;
    }
    return new Database(driver);
  }

  /**
   * A transaction that changes what tablets pull. `stamp` is the time now, and goes into
   * `changedAt` of every row touched: no cursor can pass it until we commit. Pulls wait, so keep it
   * short.
   */
  write<Result>(work: (tx: Orm, stamp: Instant) => Promise<Result>): Promise<Result> {
    return this.transaction(async (tx) => {
      const [clock] = await queryRows<{ stamp: string }>(tx, sql`select change_stamp() as stamp`);
      return work(tx, new Date(clock!.stamp).toISOString());
    });
  }

  /** A transaction that changes nothing that tablets pull. */
  transaction<Result>(work: (tx: Orm) => Promise<Result>): Promise<Result> {
    return this.driver.transaction(work);
  }

  close(): Promise<void> {
    return this.driver.close();
  }
}
