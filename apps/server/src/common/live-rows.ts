// Deleted records keep their rows, for history and so that tablets learn of the deletion.
import type { Instant } from "@sales-crm/domain";
import { type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import type { Orm } from "../db/database";
import { found } from "./api-error";

type Deletable = PgTable & Record<"id" | "deletedAt" | "changedAt", PgColumn>;

export const live = (table: Deletable, id: string): SQL =>
  sql`(${table.id} = ${id} and ${table.deletedAt} is null)`;

/** The row, held until `tx` ends, or a 404 that names the `thing`. */
export async function lockLive<Table extends Deletable>(
  tx: Orm,
  table: Table,
  id: string,
  thing: string,
): Promise<Table["$inferSelect"]> {
  const rows = await tx
    .select()
    .from(table as Deletable)
    .where(live(table, id))
    .for("no key update");
  return found(rows, thing);
}

export const deletion = (stamp: Instant): { deletedAt: Instant; changedAt: Instant } => ({
  deletedAt: stamp,
  changedAt: stamp,
});
