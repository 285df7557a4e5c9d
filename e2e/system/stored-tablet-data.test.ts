import { copyFileSync, mkdtempSync, readFileSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { Disk, FakeServer, REP_PASSWORD, TestTablet } from "@sales-crm/offline/testing";
import { expect, it, onTestFinished } from "vitest";

const FIXTURES = fileURLToPath(new URL("../fixtures/tablet", import.meta.url));

it.each(readdirSync(FIXTURES))(
  "opens a tablet database of %s, with its draft, and sends its queued orders",
  async (version) => {
    const { rep, products, customers, draft, queued } = JSON.parse(
      readFileSync(join(FIXTURES, version, "contents.json"), "utf8"),
    );
    const folder = mkdtempSync(join(tmpdir(), "sales-crm-"));
    copyFileSync(join(FIXTURES, version, "tablet.db"), join(folder, "tablet.db"));

    const server = new FakeServer();
    const territoryId = server.office.territory.id;
    server.office.addRep({ ...rep, territoryId });
    for (const product of products) server.office.addProduct(product);
    for (const customer of customers) server.office.addCustomer({ ...customer, territoryId });
    const credentials = { email: rep.email, password: REP_PASSWORD };
    const tablet = new TestTablet(server.transport, credentials, {
      disk: new Disk(join(folder, "tablet.db")),
    });
    onTestFinished(() => tablet.close().then(() => rmSync(folder, { recursive: true })));
    await tablet.signIn();

    expect(await tablet.engine.drafts.find(draft.id)).toMatchObject(draft);
    for (const order of queued)
      expect(await tablet.engine.orders.find(order.id)).toMatchObject(order);
    await tablet.sync();
    expect(server.office.ordersOf(rep.id)).toMatchObject(
      queued.map(({ id, customerId, total, lines }) => ({ id, customerId, total, lines })),
    );
    expect(await tablet.engine.drafts.find(draft.id)).toMatchObject(draft);
  },
);
