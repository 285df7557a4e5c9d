import fs from "node:fs";
import { join } from "node:path";

import { afterAll, beforeAll, expect, it, vi } from "vitest";

import { removeStorage } from "../../../../../e2e/support/databases";
import { emptyStorage } from "../../../testing/harness";
import { openDurablePglite } from "../durable-pglite";
import { databaseFolder } from "../embedded";
import { FolderInUse, lockFolder } from "../folder-lock";
import { tidy } from "../upkeep";

let storage, pglite;
beforeAll(async () => {
  storage = await emptyStorage("embedded");
  pglite = await openDurablePglite(databaseFolder(storage.DATA_DIR));
});
afterAll(async () => {
  await pglite.close();
  await removeStorage(storage);
});

async function inodesFlushedBy(statement) {
  const inodes = [];
  const fsync = vi
    .spyOn(fs, "fsyncSync")
    .mockImplementation((file) => inodes.push(fs.fstatSync(file).ino));
  await pglite.exec(statement);
  fsync.mockRestore();
  return inodes;
}

it("has the write-ahead log on the disk before a commit returns", async () => {
  const [flushed] = await inodesFlushedBy("insert into future_edits values ('durable')");
  const log = join(databaseFolder(storage.DATA_DIR), "pg_wal");
  expect(fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino)).toContain(flushed);
});

it("flushes folders too, so that new files keep their names", async () => {
  const folder = fs.statSync(join(databaseFolder(storage.DATA_DIR), "pg_xact"));
  expect(await inodesFlushedBy("checkpoint")).toContain(folder.ino);
});

it("vacuums and analyses the tables that have changed, and no others", async () => {
  await pglite.exec("insert into future_edits select n::text from generate_series(1, 999) n");
  await tidy(pglite);
  await tidy(pglite);

  const { rows } = await pglite.query(
    "select relname, vacuum_count, analyze_count from pg_stat_user_tables where vacuum_count > 0",
  );
  expect(rows).toEqual([{ relname: "future_edits", vacuum_count: 1, analyze_count: 1 }]);
});

it("lets one process at a time hold a data folder, however long its path", async () => {
  const folder = join(storage.DATA_DIR, "long".repeat(40));
  const lock = await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow(FolderInUse);
  await lock.release();

  for (let round = 0; round < 50; round++) {
    const comers = await Promise.allSettled(Array.from({ length: 5 }, () => lockFolder(folder)));
    const holders = comers.filter(({ status }) => status === "fulfilled");
    expect(holders.length).toBeLessThanOrEqual(1);
    await holders[0]?.value.release();
  }
  await (await lockFolder(folder)).release();
});
