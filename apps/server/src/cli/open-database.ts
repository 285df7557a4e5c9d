import { existsSync } from "node:fs";

import { CommandError } from "../common/command-error";
import { Database } from "../db/database";
import { databaseFolder, openEmbedded } from "../db/embedded";
import { withoutQuery } from "../db/failures";
import { connectToPostgres } from "../db/postgres";
import type { Environment } from "./environment";
import { answerCommands } from "./holder";

export type Place = Pick<Environment, "DATA_DIR" | "DATABASE_URL">;

export async function openDatabase({ DATA_DIR, DATABASE_URL }: Place): Promise<Database> {
  if (DATABASE_URL) {
    return Database.open(connectToPostgres(DATABASE_URL)).catch((error: unknown) => {
      if (error instanceof CommandError) throw error;
      throw new CommandError(
        `Cannot use the database at DATABASE_URL: ${(withoutQuery(error) as Error).message}`,
      );
    });
  }
  const embedded = await openEmbedded(DATA_DIR).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall
      ? new CommandError(`Cannot use the data folder ${DATA_DIR}: ${error.message}`)
      : error;
  });
  const database = await Database.open(embedded);
  answerCommands(embedded, database);
  return database;
}

export async function withDatabase<Result>(
  place: Place,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(place);
  return work(database).finally(() => database.close());
}

/** For the commands that must not make a company where a mistyped folder has none. */
export function expectCompany({ DATA_DIR, DATABASE_URL }: Place): void {
  if (!DATABASE_URL && !existsSync(databaseFolder(DATA_DIR))) {
    throw new CommandError(`There is no company in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
  }
}
