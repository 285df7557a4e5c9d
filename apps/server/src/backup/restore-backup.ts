import { createReadStream } from "node:fs";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";

import { sql } from "drizzle-orm";
import type { z } from "zod";

import { CommandError } from "../common/command-error";
import type { Database, Orm } from "../db/database";
import { SCHEMA_VERSION, migrate } from "../db/migrate";
import { settings, users } from "../db/schema";
import { queryRows } from "../db/sql";
import { type Header, allTables, batchSchema, headerSchema } from "./format";

/** Reads `file` a line at a time. Whatever is wrong with it comes out as one clear error. */
function openBackup(file: string) {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  const lines = createInterface(input)[Symbol.asyncIterator]();
  return {
    async next<Line>(schema: z.ZodType<Line>): Promise<Line | undefined> {
      try {
        const { done, value } = await lines.next();
        return done ? undefined : schema.parse(JSON.parse(value));
      } catch (error) {
        const { syscall, message } = error as NodeJS.ErrnoException;
        throw syscall ? new CommandError(`Cannot read ${file}: ${message}`) : notABackup(file);
      }
    },
    close: () => input.destroy(),
  };
}

const notABackup = (file: string): CommandError =>
  new CommandError(`${file} is not a Sales CRM backup, or is damaged. Nothing was changed.`);

/** One transaction: the company is replaced as a whole, or stays as it was. */
export function restoreBackup(database: Database, file: string, replace: boolean): Promise<Header> {
  const backup = openBackup(file);
  return database
    .transaction(async (tx) => {
      const header = await backup.next(headerSchema);
      if (!header) throw notABackup(file);
      if (header.schemaVersion > SCHEMA_VERSION) {
        throw new CommandError("This backup was made by a newer Sales CRM. Update this one first.");
      }
      if (!replace && (await tx.$count(users)) > 0) {
        throw new CommandError("There is a company here already. Add --replace to overwrite it.");
      }

      await startAfresh(tx, header);
      for (let batch; (batch = await backup.next(batchSchema));) {
        const table = sql.identifier(batch.table);
        await tx.execute(sql`insert into ${table}
          select * from json_populate_recordset(null::${table}, ${JSON.stringify(batch.rows)}::text::json)`);
      }
      await migrate(tx);
      await continueSequences(tx);
      await tx.update(settings).set({ id: sql`default` });
      await tx.execute(`analyze ${allTables.join(", ")}`);
      return header;
    })
    .finally(backup.close);
}

/** Empty tables as the backup's own version had them, so that its rows fit. */
async function startAfresh(tx: Orm, { schemaVersion, tables }: Header): Promise<void> {
  await tx.execute(`drop table migrations, ${allTables.join(", ")} cascade`);
  await migrate(tx, schemaVersion);
  for (const table of tables.toReversed())
    await tx.execute(sql`delete from ${sql.identifier(table)}`);
}

async function continueSequences(tx: Orm): Promise<void> {
  const serials = await queryRows<{ table: string; column: string }>(
    tx,
    sql`select table_name as table, column_name as column from information_schema.columns
      where table_schema = current_schema() and table_name in ${allTables} and column_default like 'nextval%'`,
  );
  for (const { table, column } of serials) {
    await tx.execute(sql`select setval(pg_get_serial_sequence(${table}, ${column}), max(${sql.identifier(column)}))
      from ${sql.identifier(table)}`);
  }
}
