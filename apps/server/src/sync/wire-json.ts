// A sync page is written as JSON by the database. Reading its rows into objects and encoding those
// takes several times as long, all of it on the thread that serves every other request.
import { type SQL, type SQLWrapper, getTableColumns, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { z } from "zod";

export const instantText = (instant: SQLWrapper): SQL =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function wireValue(column: PgColumn): SQLWrapper {
  const type = column.getSQLType();
  if (type === "bigint") return sql`(${column} * 0.01)::text`;
  return type.startsWith("timestamp") ? instantText(column) : column;
}

/**
 * A row as JSON with exactly the fields of `schema`: its columns of those names, or else `others`.
 */
export function wireJson(
  table: PgTable,
  schema: z.ZodObject,
  others: Record<string, SQLWrapper> = {},
): SQL {
  const columns = getTableColumns(table);
  const fields = Object.keys(schema.shape).map(
    (name) => sql`${others[name] ?? wireValue(columns[name]!)} as ${sql.identifier(name)}`,
  );
  return sql`(select to_json(record) from (select ${sql.join(fields, sql`, `)}) record)`;
}
