import { join } from "node:path";

import { simulate } from "@sales-crm/offline/simulation";
import { REP_PASSWORD, TestTablet } from "@sales-crm/offline/testing";
import { afterEach, beforeEach, describe, expect, it } from "vitest";

import { realHeadOffice } from "../support/head-office";
import { databaseKinds, startServer } from "../support/server";

describe.each(databaseKinds)("tablets against the real server on the %s database", (database) => {
  let server;
  beforeEach(async () => {
    server = await startServer({ database });
  });
  afterEach(() => server.close());

  it("keep every promise under seeded faults", async () => {
    const headOffice = { ...(await realHeadOffice(server)), time: Date.now };
    let queued = 0;
    await simulate({
      seed: 7,
      runs: 12,
      shrink: false,
      server: () => headOffice,
      afterEach: ({ reps }) => reps.forEach((rep) => (queued += rep.queued.size)),
    });
    expect(queued).toBeGreaterThan(20);
  });

  it("deliver again the orders and the customer that a restore lost", async () => {
    const { transport, office } = await realHeadOffice(server);
    const { id: territoryId } = await office.addTerritory("North");
    const rep = await office.addRep({ territoryId });
    const product = await office.addProduct();
    const shop = await office.addCustomer({ territoryId });
    const tablet = new TestTablet(transport, { email: rep.email, password: REP_PASSWORD });
    await tablet.signIn();
    await tablet.sync();
    const kept = await tablet.send(shop.id, [product]);
    await tablet.sync();
    const backup = join(server.storage.DATA_DIR, "yesterday.backup");
    expect(await server.command("backup", backup)).toMatchObject({ code: 0 });

    const newShop = await tablet.engine.customers.create({ code: "NEW", name: "New shop" });
    const lost = await tablet.send(newShop.id, [await office.addProduct()]);
    await tablet.sync();
    await office.acceptOrder(lost);
    await server.stop();
    expect(await server.command("restore", backup, "--replace")).toMatchObject({ code: 0 });
    const waiting = await tablet.send(newShop.id, [product]);
    await server.start();
    await tablet.sync();
    await tablet.sync();

    const ids = (await office.ordersOf(rep.id)).map(({ id }) => id);
    expect(ids.sort()).toEqual([kept, lost, waiting].sort());
    expect(await office.flagsOf(lost)).toEqual(["redelivered"]);
    expect(await office.flagsOf(kept)).toEqual([]);
    expect(await tablet.engine.outbox.list()).toEqual([]);
    await tablet.close();
  });
});
