import { createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";

import { PRODUCT_NAME } from "@sales-crm/domain";
import { sql } from "drizzle-orm";

import type { Database, Orm } from "../db/database";
import { SCHEMA_VERSION } from "../db/migrate";
import { queryRows } from "../db/sql";
import { type Header, savedTables } from "./format";

const TABLES_OF_LARGE_ROWS = ["pictures", "import_batches"];

async function* linesOf(tx: Orm): AsyncGenerator<string> {
  const header: Header = {
    product: PRODUCT_NAME,
    schemaVersion: SCHEMA_VERSION,
    takenAt: new Date().toISOString(),
    tables: savedTables,
  };
  yield `${JSON.stringify(header)}\n`;

  for (const table of savedTables) {
    const fetch = sql.raw(`fetch ${TABLES_OF_LARGE_ROWS.includes(table) ? 10 : 2000} from saved`);
    await tx.execute(`declare saved cursor for select to_json(t)::text as json from "${table}" t`);
    for (let rows; (rows = await queryRows<{ json: string }>(tx, fetch)).length > 0;) {
      yield `{"table":"${table}","rows":[${rows.map(({ json }) => json).join(",")}]}\n`;
    }
    await tx.execute("close saved");
  }
}

/**
 * The company at one moment, whatever is written meanwhile. `file` appears only once it is whole.
 */
export async function writeBackup(database: Database, file: string): Promise<void> {
  const unfinished = `${file}.unfinished`;
  try {
    await database.transaction(async (tx) => {
      await tx.execute("set transaction isolation level repeatable read, read only");
      const output = createWriteStream(unfinished, { mode: 0o600, flush: true });
      await pipeline(linesOf(tx), createGzip(), output);
    });
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}
