import { existsSync } from "node:fs";
import { join } from "node:path";

import { expect, it } from "vitest";

import { removeStorage } from "../../../../../e2e/support/databases";
import { emptyStorage } from "../../../testing/harness";
import { connectToHolder } from "../../db/folder-lock";
import { askHolder } from "../holder";
import { withDatabase } from "../open-database";

it("goes on serving after a command that was interrupted", async () => {
  const storage = await emptyStorage("embedded");
  const copyTo = (name) => ({ copyTo: join(storage.DATA_DIR, name) });

  await withDatabase(storage, async () => {
    const socket = await connectToHolder(storage.DATA_DIR);
    socket.write(`${JSON.stringify(copyTo("first"))}\n`, () => socket.destroy());
    await expect.poll(() => existsSync(copyTo("first").copyTo), { timeout: 30_000 }).toBe(true);

    expect(await askHolder(storage.DATA_DIR, copyTo("second"))).toBe(true);
  });
  expect(await askHolder(storage.DATA_DIR, copyTo("third"))).toBe(false);
  await removeStorage(storage);
});
