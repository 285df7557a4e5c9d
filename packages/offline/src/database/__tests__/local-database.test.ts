import { expect, it, onTestFinished } from "vitest";

import { Disk } from "../../../testing";
import { LocalDatabase } from "../local-database";

it("keeps a write, and tells of it alone, when the transaction beside it rolls back", async () => {
  const disk = new Disk();
  onTestFinished(() => disk.destroy());
  disk.rows("CREATE TABLE notes (text)");
  const database = new LocalDatabase(disk.connect());
  const heard = [];
  database.changes.subscribe((topics) => heard.push(...topics));
  const note = async (tx, topic) => {
    await tx.query("INSERT INTO notes VALUES (?)", topic);
    tx.touch(topic);
  };

  const [, seen] = await Promise.allSettled([
    database.write((tx) => note(tx, "orders").then(() => Promise.reject(new Error("Undo")))),
    database.read((reader) => reader.query("SELECT * FROM notes")),
    database.write((tx) => note(tx, "drafts")),
  ]);

  expect(seen.value).toEqual([]);
  expect([disk.rows("SELECT * FROM notes"), heard]).toEqual([[{ text: "drafts" }], ["drafts"]]);
});
