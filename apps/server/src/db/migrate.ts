import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";

import { CommandError } from "../common/command-error";
import type { Orm } from "./driver";
import { lockKey, queryRows } from "./sql";

/** Beside the built command, or at the top of this workspace. */
const migrationsFolder = ["migrations", "../../migrations"]
  .map((path) => fileURLToPath(new URL(path, import.meta.url)))
  .find(existsSync)!;

const migrations = readMigrationFiles({ migrationsFolder });

export const SCHEMA_VERSION = migrations.length;

/**
 * Brings the schema up to `version` inside the transaction `tx`. Drizzle's own migrator takes no
 * lock against a second server, accepts a database that is newer than itself, and cannot stop at
 * the version of an older backup.
 */
export async function migrate(tx: Orm, version = SCHEMA_VERSION): Promise<void> {
  await lockKey(tx, "schema");
  await tx.execute("create table if not exists migrations (version integer primary key)");
  const { length: applied } = await queryRows(tx, sql`select version from migrations`);
  if (applied > SCHEMA_VERSION) {
    throw new CommandError("This database was made by a newer Sales CRM. Update this one first.");
  }
  for (const [index, migration] of migrations.slice(applied, version).entries()) {
    for (const statement of migration.sql) await tx.execute(statement);
    await tx.execute(sql`insert into migrations values (${applied + index + 1})`);
  }
}
