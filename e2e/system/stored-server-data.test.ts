import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { brotliDecompressSync } from "node:zlib";

import { PGlite } from "@electric-sql/pglite";
import { describe, expect, it } from "vitest";

import { Office, Rep, signIn } from "../support/office";
import { databaseKinds, runCli } from "../support/server";
import { serverForTest, storageForTest } from "../support/test-server";

const FIXTURES = fileURLToPath(new URL("../fixtures/server", import.meta.url));

describe.each(readdirSync(FIXTURES))("what version %s stored", (version) => {
  const path = (name) => join(FIXTURES, version, name);
  const recorded = JSON.parse(readFileSync(path("company.json"), "utf8"));

  async function expectTheCompanyIn(storage) {
    const { url } = await serverForTest({ storage });
    const office = await Office.signIn({ url, admin: recorded.admin });
    const shown = {};
    for (const route of Object.keys(recorded.shown)) shown[route] = await office.get(route);
    expect(shown).toMatchObject(recorded.shown);

    const rep = new Rep({ url }, await signIn({ url }, recorded.rep), recorded.rep.password);
    expect((await rep.pull()).changes.customers).toHaveLength(1);
    expect((await rep.request("GET", recorded.imageUrl)).status).toBe(200);
    expect((await rep.request("POST", "/orders", recorded.order)).status).toBe(200);
    await rep.post("/orders", { ...recorded.order, id: crypto.randomUUID() });
    expect((await office.orders()).total).toBe(3);
  }

  it("opens as an embedded database", async () => {
    const storage = await storageForTest();
    const loadDataDir = new Blob([brotliDecompressSync(readFileSync(path("database.tar.br")))]);
    await (await PGlite.create(join(storage.DATA_DIR, "database"), { loadDataDir })).close();
    await expectTheCompanyIn(storage);
  });

  it.each(databaseKinds)("restores from a backup (%s)", async (database) => {
    const storage = await storageForTest(database);
    expect(await runCli(["restore", path("company.backup")], { env: storage })).toMatchObject({
      code: 0,
    });
    await expectTheCompanyIn(storage);
  });
});
