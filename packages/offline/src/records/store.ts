import type { Collection } from "@sales-crm/domain";

import type { SqlValue } from "../database/connection";
import type { Reader, Transaction } from "../database/local-database";
import { type Stored, tables } from "./tables";

/** SQL for the values of a list that is passed as one JSON parameter. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";

/**
 * Stores records with one statement: row by row is some forty times slower, because each statement
 * crosses to SQLite's thread and back. Only the server can bring back a record that was gone.
 */
export async function putRecords<Name extends Collection>(
  tx: Transaction,
  name: Name,
  records: readonly Stored<Name>[],
  source: "server" | "tablet",
): Promise<void> {
  if (records.length === 0) return;
  const { key, columns = {} } = tables[name];
  const names = Object.keys(columns);
  const getters = Object.values(columns);
  // Each record stands under the list of its columns, so that SQLite need not parse it to find them.
  const rows = records.map((record) => {
    const values = JSON.stringify([key(record), ...getters.map((get) => get(record))]);
    return `${JSON.stringify(values)}:${JSON.stringify(record)}`;
  });
  const pulled = source === "server";
  const updated = ["data", ...names, ...(pulled ? ["generation", "gone"] : [])];
  await tx.query(
    `INSERT INTO ${name} (generation, id, data ${names.map((column) => `, ${column}`).join("")})
     SELECT ${pulled ? "(SELECT generation FROM pullState)" : 0}, key ->> 0, value
       ${names.map((_, index) => `, key ->> ${index + 1}`).join("")}
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${updated.map((column) => `${column} = excluded.${column}`).join()}`,
    `{${rows.join()}}`,
  );
  tx.touch(name);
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
