import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";

import { restoreBackup } from "../backup/restore-backup";
import { writeBackup } from "../backup/write-backup";
import { CommandError } from "../common/command-error";
import { users } from "../db/schema";
import { readEnvironment } from "./environment";
import { askHolder } from "./holder";
import { type Place, expectCompany, withDatabase } from "./open-database";

const save = (place: Place, file: string): Promise<void> =>
  withDatabase(place, async (database) => {
    if ((await database.orm.$count(users)) === 0)
      throw new CommandError("This database holds no company.");
    await writeBackup(database, file).catch((error: NodeJS.ErrnoException) => {
      throw error.syscall ? new CommandError(`Cannot write ${file}: ${error.message}`) : error;
    });
  });

/** A running server pauses only to copy its files. The slow part is done here, on the copy. */
async function saveEmbedded(place: Place, file: string): Promise<void> {
  const copy = await mkdtemp(join(place.DATA_DIR, "copy-"));
  try {
    const isCopied = await askHolder(place.DATA_DIR, { copyTo: copy });
    await save(isCopied ? { DATA_DIR: copy } : place, file);
  } finally {
    await rm(copy, { recursive: true, force: true });
  }
}

export async function backup(file: string): Promise<void> {
  const place = readEnvironment();
  expectCompany(place);
  if (existsSync(file)) throw new CommandError(`${file} already exists. Choose another name.`);
  await (place.DATABASE_URL ? save(place, file) : saveEmbedded(place, file));
  console.log(`Saved the company to ${file}`);
}

export async function restore(
  file: string,
  { replace = false }: { replace?: boolean },
): Promise<void> {
  const { takenAt } = await withDatabase(readEnvironment(), (database) =>
    restoreBackup(database, file, replace),
  );
  console.log(
    `Restored the company as it was at ${takenAt}. Tablets will deliver later orders again.`,
  );
}
