import { invalidField } from "../common/api-error";
import { live } from "../common/live-rows";
import type { Orm } from "../db/database";
import { territories } from "../db/schema";

/** Refuses a territory that is not there, and keeps one that is from deletion until `tx` ends. */
export async function checkTerritory(tx: Orm, id: string | null | undefined): Promise<void> {
  if (!id) return;
  const rows = await tx.select().from(territories).where(live(territories, id)).for("share");
  if (rows.length === 0) throw invalidField("territoryId", "There is no such territory");
}
