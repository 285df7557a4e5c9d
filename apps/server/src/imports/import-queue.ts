// An import must be all or nothing, yet one long transaction would hold up every order: the embedded
// database runs one at a time, and on PostgreSQL a pull waits for it with orders queued behind. So
// an import is first written down here in batches, then decided in one short statement, and then
// stored a batch at a time. Whatever is cut off before the decision changes nothing, and whatever is
// cut off after it is finished later.
import { randomUUID } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";

import type { Instant } from "@sales-crm/domain";
import { type SQL, and, eq, getTableColumns, lt, not, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import type { Database } from "../db/database";
import { importBatches } from "../db/schema";
import { fieldsOf } from "./reading/records";
import { targets } from "./targets";

export type Batch = Pick<typeof importBatches.$inferSelect, "kind" | "changedFields" | "rows">;

export async function enqueueImport(database: Database, batches: Batch[]): Promise<void> {
  const importId = randomUUID();
  for (const batch of batches) {
    await database.orm.insert(importBatches).values({ importId, ...batch });
    await nextTurn();
  }
  await database.orm
    .update(importBatches)
    .set({ decided: true })
    .where(eq(importBatches.importId, importId));
}

const listed = (fields: string[], write: (field: string) => string): SQL =>
  sql.raw(fields.map(write).join(", "));

/** It cannot be refused: a record that someone has made in the meantime is updated instead. */
function upsert(
  position: number,
  { kind, changedFields }: Omit<Batch, "rows">,
  stamp: Instant,
): SQL {
  const { table, keyColumn, otherFields, stampFields } = targets[kind];
  const columns = getTableColumns(table);
  const fields = [...Object.keys(fieldsOf(kind)), ...otherFields];
  const updated = [
    ...fields.filter((field) => changedFields.includes(field)),
    "searchText",
    ...stampFields,
  ];
  const name = (field: string): string => `"${toSnakeCase(field)}"`;
  return sql`
    insert into ${table} (${listed([...fields, ...stampFields], name)})
    select given.*, ${sql.join(
      stampFields.map(() => sql`${stamp}::timestamptz`),
      sql`, `,
    )}
    from ${importBatches}, json_to_recordset(${importBatches.rows}::json)
      as given(${listed(fields, (field) => `"${field}" ${columns[field]!.getSQLType()}`)})
    where ${importBatches.position} = ${position}
    on conflict (${listed([keyColumn.name], name)})
    do update set ${listed(updated, (field) => `${name(field)} = excluded.${name(field)}`)}`;
}

function storeNextBatch(database: Database): Promise<boolean> {
  return database.write(async (tx, stamp) => {
    const { position, kind, changedFields } = importBatches;
    const [batch] = await tx
      .select({ position, kind, changedFields })
      .from(importBatches)
      .where(eq(importBatches.decided, true))
      .orderBy(position)
      .limit(1)
      .for("update");
    if (!batch) return false;
    await tx.execute(upsert(batch.position, batch, stamp));
    await tx.delete(importBatches).where(eq(position, batch.position));
    return true;
  });
}

/** Stores every import that has been decided, this server's or another's. */
export async function storeDecidedImports(database: Database, onBatch?: () => void): Promise<void> {
  while (await storeNextBatch(database)) {
    onBatch?.();
    await nextTurn();
  }
  await database.orm
    .delete(importBatches)
    .where(
      and(not(importBatches.decided), lt(importBatches.queuedAt, sql`now() - interval '1 day'`)),
    );
}
