import { searchWords } from "@sales-crm/domain";
import { type SQL, type SQLWrapper, and, getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Orm } from "./driver";

/** The rows of a hand-written query. A `bigint` is a number, but a `numeric` (any sum) is text. */
export async function queryRows<Row>(orm: Orm, query: SQL): Promise<Row[]> {
  return ((await orm.execute(query)) as { rows: Row[] }).rows;
}

/** Like `inArray`, but with one parameter however many ids there are. */
export const isAnyOf = (column: SQLWrapper, ids: readonly string[]): SQL =>
  sql`${column} = any(${`{${ids.join(",")}}`}::uuid[])`;

/** Whether a `searchText` column holds every word of a search. */
export const matchesSearch = (column: SQLWrapper, search = ""): SQL | undefined =>
  and(...searchWords(search).map((word) => sql`strpos(${column}, ${word}) > 0`));

/** The same for a short table that has no such column. Accents count. */
export const containsSearch = (column: SQLWrapper, search = ""): SQL | undefined =>
  and(...search.split(/\s+/).map((word) => sql`strpos(lower(${column}), lower(${word})) > 0`));

/**
 * An insert of any number of rows as one JSON parameter, several times faster than a parameter for
 * each value. Every row must have the same keys as the first; keys that are no column are ignored.
 */
export function bulkInsert<Table extends PgTable>(
  table: Table,
  rows: readonly Table["$inferInsert"][],
): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in rows[0]!);
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`).join(", ");
  const fields = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(", ");
  return sql`insert into ${table} (${sql.raw(names)})
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given(${sql.raw(fields)})`;
}

/** Makes transactions with the same key take turns, also where there is no row yet to lock. */
export async function lockKey(tx: Orm, key: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
