import { Injectable } from "@nestjs/common";
import type { Settings } from "@sales-crm/domain";

import { inUse } from "../common/conflicts";
import { Database } from "../db/database";
import { orders, settings } from "../db/schema";
import { companySettings } from "./company-settings";

@Injectable()
export class SettingsService {
  constructor(private readonly database: Database) {}

  get(): Promise<Settings> {
    return companySettings(this.database.orm);
  }

  update(patch: Partial<Settings>): Promise<Settings> {
    return this.database.write(async (tx, changedAt) => {
      const { currency } = await companySettings(tx);
      if ((patch.currency ?? currency) !== currency) {
        const [anOrder] = await tx.select({ id: orders.id }).from(orders).limit(1);
        if (anOrder) throw inUse("The currency cannot change once there are orders", "currency");
      }
      await tx.update(settings).set({ ...patch, changedAt });
      return companySettings(tx);
    });
  }
}
