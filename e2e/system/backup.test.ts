import { readdirSync } from "node:fs";
import { join } from "node:path";

import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { Api, fileForm } from "../support/api";
import { createCompany } from "../support/company";
import { OrderStream } from "../support/order-stream";
import { databaseKinds, runCli } from "../support/server";
import { serverForTest, storageForTest } from "../support/test-server";

const newFile = async () => join((await storageForTest()).DATA_DIR, "company.backup");

describe.each(databaseKinds.map((from, index) => [from, databaseKinds.at(-1 - index)]))(
  "a backup of a running server (%s → %s)",
  (from, to) => {
    it("holds every order acknowledged before it, each whole, and the pictures", async () => {
      const server = await serverForTest({ database: from });
      const company = await createCompany(server);
      const photo = await sharp({
        create: { width: 64, height: 64, channels: 3, background: "teal" },
      })
        .png()
        .toBuffer();
      const { imageUrl } = await company.office.post(
        `/office/products/${company.products[0].id}/picture`,
        fileForm("photo.png", photo),
      );
      const { epoch } = await company.rep.pull();
      const file = await newFile();

      const stream = new OrderStream(company);
      stream.start(1);
      await stream.untilMore(20);
      const before = stream.acknowledged.map(({ id }) => id);
      expect(await server.command("backup", file)).toMatchObject({ code: 0 });
      await stream.stop();
      expect(stream.inDoubt).toEqual([]);
      expect(
        readdirSync(server.storage.DATA_DIR).filter((name) => name.startsWith("copy")),
      ).toEqual([]);

      const storage = await storageForTest(to);
      expect(await runCli(["restore", file], { env: storage })).toMatchObject({ code: 0 });
      const restored = new Api(await serverForTest({ storage }), company.rep.token);
      const picture = (await company.rep.request("GET", imageUrl)).body;
      server.url = restored.server.url;
      const pulled = await company.rep.pull();

      expect(pulled.epoch).not.toBe(epoch);
      expect(pulled.changes.orders.map(({ id }) => id)).toEqual(expect.arrayContaining(before));
      expect(pulled.changes.orders.every(({ lines }) => lines.length === 20)).toBe(true);
      expect(await restored.request("GET", imageUrl)).toMatchObject({ status: 200, body: picture });
      expect((await company.office.orders()).total).toBe(pulled.changes.orders.length);
    });
  },
);

it("overwrites neither a backup nor a company by accident", async () => {
  const server = await serverForTest();
  const file = await newFile();
  const fails = (words) => ({ code: 1, output: expect.stringContaining(words) });

  expect(await runCli(["backup", file], { env: await storageForTest() })).toMatchObject(
    fails("There is no company in"),
  );
  expect(await server.command("backup", join(file, "nowhere"))).toMatchObject(
    fails("Cannot write"),
  );
  expect(await server.command("backup", file)).toMatchObject({ code: 0 });
  expect(await server.command("backup", file)).toMatchObject(fails("already exists"));
  expect(await server.command("restore", file, "--replace")).toMatchObject(fails("is in use"));

  await server.stop();
  expect(await server.command("restore", file)).toMatchObject(fails("--replace"));
  expect(await server.command("restore", `${file}.missing`, "--replace")).toMatchObject(
    fails("Cannot read"),
  );
  expect(await server.command("restore", file, "--replace")).toMatchObject({ code: 0 });
});
