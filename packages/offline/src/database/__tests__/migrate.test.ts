import { expect, it } from "vitest";

import { Disk } from "../../../testing";
import { inTheField } from "../../__tests__/field";
import { migrate } from "../migrate";
import { migrations } from "../migrations";

const version = (disk) => disk.rows("PRAGMA user_version")[0].user_version;

const laterMigration = `
  ALTER TABLE outbox ADD COLUMN priority INTEGER NOT NULL DEFAULT 0;
  UPDATE drafts SET data = json_set(data, '$.note', 'migrated')`;

it("an app update migrates a database that holds a draft and waiting orders", async () => {
  const { tablet, shop, product, sendOrder, receivedIds } = await inTheField();
  const ids = [await sendOrder(), await sendOrder()];
  const draft = await tablet.draft(shop.id, [product]);

  migrations.push(laterMigration);
  await tablet.restart().finally(() => migrations.pop());

  expect(version(tablet.disk)).toBe(migrations.length + 1);
  expect(await tablet.engine.drafts.find(draft.id)).toEqual({ ...draft, note: "migrated" });
  await tablet.sync();
  expect(receivedIds()).toEqual(ids);
});

it("applies a migration whole or not at all, wherever the app is killed", async () => {
  const steps = [...migrations, laterMigration];
  for (let statements = 0; statements <= steps.length * 3; statements++) {
    const disk = new Disk();
    const connection = disk.connect();
    disk.crashAfter(statements);
    await expect(migrate(connection, steps)).rejects.toThrow();
    await migrate(disk.connect(), steps);
    expect([version(disk), disk.rows("SELECT priority FROM outbox")]).toEqual([steps.length, []]);
    disk.destroy();
  }
});

it("undoes a migration that fails halfway", async () => {
  const { tablet, sendOrder, outbox } = await inTheField();
  await sendOrder();
  const broken = "DELETE FROM outbox; SELECT * FROM missing";
  await expect(migrate(tablet.disk.connect(), [...migrations, broken])).rejects.toThrow();
  await tablet.restart();
  expect(await outbox()).toHaveLength(1);
});

it("leaves a newer version's database alone", async () => {
  const { tablet } = await inTheField();
  await migrate(tablet.disk.connect(), [...migrations, laterMigration]);
  await expect(tablet.restart()).rejects.toThrow("Update the app");
});
