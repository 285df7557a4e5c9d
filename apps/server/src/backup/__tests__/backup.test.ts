import { randomBytes } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";

import { beforeAll, expect, it } from "vitest";

import { describeServer, newSale } from "../../../testing/harness";
import { pictures } from "../../db/schema";
import { restoreBackup } from "../restore-backup";
import { writeBackup } from "../write-backup";

describeServer("backup and restore", (t) => {
  const picture = { name: "any.webp", content: randomBytes(5000) };
  const path = (name) => join(t.storage.DATA_DIR, name);
  let saved, later;

  beforeAll(async () => {
    await t.rep.send(
      (await newSale(t, { note: 'Line\nbreaks, \u2028, \\ and "quotes" 🙂' })).order,
    );
    await t.database.orm.insert(pictures).values(picture);
    saved = await t.rep.pull();
    await writeBackup(t.database, path("whole"));
    await t.rep.send((await newSale(t)).order);
    later = await t.rep.pull();
  });

  const rewritten = (change) => (whole) => gzipSync(change(gunzipSync(whole).toString()));

  it.each([
    ["cut short", (whole) => whole.subarray(0, -200), "is damaged"],
    ["without its checksum", (whole) => whole.subarray(0, -4), "is damaged"],
    ["empty", () => "", "not a Sales CRM backup"],
    ["something else", () => gzipSync("SKU,Name\n"), "not a Sales CRM backup"],
    [
      "from a newer version",
      rewritten((text) => text.replace(/"schemaVersion":\d+/, '"schemaVersion":999')),
      "newer",
    ],
  ])("changes nothing when the file is %s", async (_name, spoil, message) => {
    writeFileSync(path("spoilt"), spoil(readFileSync(path("whole"))));

    await expect(restoreBackup(t.database, path("spoilt"), true)).rejects.toThrow(message);
    expect(await t.rep.pull()).toMatchObject({ changes: later.changes, epoch: later.epoch });
  });

  it("does not overwrite a company unless told to", async () => {
    await expect(restoreBackup(t.database, path("whole"), false)).rejects.toThrow("--replace");
  });

  it("brings back the company as it was, under a new epoch each time", async () => {
    const epochs = new Set([saved.epoch]);
    for (let time = 0; time < 2; time++) {
      await restoreBackup(t.database, path("whole"), true);
      epochs.add((await t.rep.pull(later.cursor)).epoch);
    }

    expect(epochs.size).toBe(3);
    expect((await t.rep.pull()).changes).toEqual(saved.changes);
    expect((await t.office.orders()).total).toBe(1);
    expect(await t.database.orm.select().from(pictures)).toEqual([picture]);
  });
});
