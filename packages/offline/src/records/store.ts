import type { Collection } from "@sales-crm/domain";

import type { SqlValue } from "../database/connection";
import type { Reader, Transaction } from "../database/local-database";
import { type Stored, tables } from "./tables";

/** SQL for the values of a list that is passed as one JSON parameter. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";

/** Few enough that SQLite can store one statement's rows while the next one's are written out. */
const ROWS_A_STATEMENT = 1000;

/**
 * An object in which each record stands under its id or, where its table has more columns, under a
 * list of them all. SQLite then need not parse the record to find them.
 */
function asJsonRows<Name extends Collection>(name: Name, records: readonly Stored<Name>[]): string {
  const { key, columns } = tables[name];
  const getters = [key, ...Object.values(columns ?? {})];
  const rows = records.map((record) => {
    const label = columns ? JSON.stringify(getters.map((get) => get(record))) : key(record);
    return `${JSON.stringify(label)}:${JSON.stringify(record)}`;
  });
  return `{${rows.join()}}`;
}

/**
 * Stores many records a statement: row by row is some forty times slower, because each statement
 * crosses to SQLite's thread and back. Only the server can bring back a record that was gone.
 */
export async function putRecords<Name extends Collection>(
  tx: Transaction,
  name: Name,
  records: readonly Stored<Name>[],
  source: "server" | "tablet",
): Promise<void> {
  const columns = ["id", ...Object.keys(tables[name].columns ?? {})];
  const values = columns.length > 1 ? columns.map((_, index) => `key ->> ${index}`) : ["key"];
  const pulled = source === "server";
  const updated = ["data", ...columns.slice(1), ...(pulled ? ["generation", "gone"] : [])];
  const upsert = `INSERT INTO ${name} (generation, data, ${columns.join()})
    SELECT ${pulled ? "(SELECT generation FROM pullState)" : 0}, value, ${values.join()}
    FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updated.map((column) => `${column} = excluded.${column}`).join()}`;

  let storing: Promise<unknown> | undefined;
  for (let start = 0; start < records.length; start += ROWS_A_STATEMENT) {
    const rows = asJsonRows(name, records.slice(start, start + ROWS_A_STATEMENT));
    await storing;
    storing = tx.query(upsert, rows);
    tx.touch(name);
  }
  await storing;
}

export async function deleteRecord(tx: Transaction, name: Collection, id: string): Promise<void> {
  await tx.query(`DELETE FROM ${name} WHERE id = ?`, id);
  tx.touch(name);
}

/** The records that `clause` picks, fetched as one text, which is far quicker than a row each. */
export async function selectRecords<Name extends Collection>(
  reader: Reader,
  name: Name,
  clause = "WHERE NOT gone",
  ...params: SqlValue[]
): Promise<Stored<Name>[]> {
  const [row] = await reader.query<{ records: string | null }>(
    `SELECT group_concat(data) AS records FROM (SELECT data FROM ${name} ${clause})`,
    ...params,
  );
  return JSON.parse(`[${row?.records ?? ""}]`) as Stored<Name>[];
}

export async function findRecord<Name extends Collection>(
  reader: Reader,
  name: Name,
  id: string,
): Promise<Stored<Name> | null> {
  const [record] = await selectRecords(reader, name, "WHERE id = ?", id);
  return record ?? null;
}
