import type { Settings } from "@sales-crm/domain";

import type { Orm } from "../db/database";
import { settings } from "../db/schema";

export async function companySettings(orm: Orm): Promise<Settings> {
  const [row] = await orm.select().from(settings);
  return row!;
}
