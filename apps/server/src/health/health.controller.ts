import { Controller, Get } from "@nestjs/common";
import { API_VERSION, PRODUCT_NAME, healthSchema } from "@sales-crm/domain";
import { sql } from "drizzle-orm";
import type { z } from "zod";

import { Public } from "../common/access";
import { Reply } from "../common/reply";
import { Database } from "../db/database";

@Controller("health")
export class HealthController {
  constructor(private readonly database: Database) {}

  @Public()
  @Get()
  @Reply(healthSchema)
  async check(): Promise<z.output<typeof healthSchema>> {
    await this.database.orm.execute(sql`select 1`);
    return { product: PRODUCT_NAME, apiVersion: API_VERSION };
  }
}
