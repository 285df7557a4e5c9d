import { describe, expect, it } from "vitest";

import { aLine, anOrder, faults } from "../../../testing";
import { details, inTheField } from "../../__tests__/field";

describe("the server is restored from yesterday's backup", () => {
  it("delivers again the orders that it lost, flagged, and keeps the outbox and drafts", async () => {
    const { tablet, engine, server, office, shop, product, sendOrder, statusOf, receivedIds } =
      await inTheField();
    const kept = await sendOrder();
    await tablet.sync();
    const backup = server.backup();
    const [sent, accepted] = [await sendOrder(), await sendOrder()];
    await tablet.sync();
    office.acceptOrder(accepted);
    await tablet.sync();
    const waiting = await sendOrder();
    const draft = await tablet.draft(shop.id, [product]);

    server.restore(backup);
    await tablet.sync();

    const ids = [kept, waiting, sent, accepted];
    expect(receivedIds()).toEqual(ids);
    expect(ids.map((id) => server.office.flagsOf(id))).toEqual([
      [],
      [],
      ["redelivered"],
      ["redelivered"],
    ]);
    expect(await Promise.all(ids.map(statusOf))).toEqual(["sent", "sent", "sent", "sent"]);
    expect(await engine.drafts.find(draft.id)).toEqual(draft);
  });

  it("brings back the customers that they need, and passes over a product that it lost", async () => {
    const { tablet, engine, server, office, sendOrder, receivedIds, outbox } = await inTheField();
    const backup = server.backup();
    const [product, theirs] = [office.addProduct(), office.addCustomer()];
    office.addCustomer();
    const ours = await engine.customers.create(details("C001"));
    const lost = [await tablet.send(theirs.id, [product]), await sendOrder(ours)];
    await tablet.sync();
    const waiting = await sendOrder(ours);

    server.restore(backup);
    await tablet.sync();

    expect(receivedIds().sort()).toEqual([...lost, waiting].sort());
    expect([await outbox(), await engine.customers.count()]).toEqual([[], 5]);
    expect(tablet.disk.rows("SELECT 1 FROM products WHERE NOT gone")).toHaveLength(3);
  });

  it("shows a lost order as queued until it is back", async () => {
    const { tablet, server, network, sendOrder, statusOf } = await inTheField();
    const backup = server.backup();
    const id = await sendOrder();
    await tablet.sync();
    server.restore(backup);
    network.inject(faults.hang, "/orders");
    await tablet.sync();
    expect(await statusOf(id)).toBe("queued");

    server.restore(backup);
    network.heal();
    await tablet.sync();
    expect([await statusOf(id), server.office.flagsOf(id)]).toEqual(["sent", ["redelivered"]]);
  });

  it("delivers again the rep's calls, survey responses and plans", async () => {
    const { tablet, engine, server, office, shop } = await inTheField();
    const survey = office.addSurvey();
    const backup = server.backup();
    await engine.calls.record(shop.id, { outcome: "visited", notes: "" });
    await engine.surveys.submit(shop.id, survey, [4]);
    await engine.journeys.add(engine.clock.today(), shop.id);
    await tablet.sync();
    server.restore(backup);
    await tablet.sync();
    const lengths = ["calls", "surveyResponses", "journeys"].map(
      (name) => server.list(name).length,
    );
    expect(lengths).toEqual([1, 1, 1]);
  });

  it("leaves another rep's orders to that rep's tablet", async () => {
    const { tablet, engine, server, office, shop, product, receivedIds } = await inTheField();
    const backup = server.backup();
    const { id } = office.addPastOrder(anOrder({ customerId: shop.id, lines: [aLine(product)] }));
    await tablet.sync();
    server.restore(backup);
    await tablet.sync();
    expect([receivedIds(), await engine.orders.find(id)]).toEqual([[], null]);
  });
});

it("the rep changes territory: a fresh pull, which keeps the unsent work", async () => {
  const { tablet, engine, server, office, network, rep, customers, product, sendOrder } =
    await inTheField();
  const south = office.addTerritory("South");
  const theirs = office.addCustomer({ territoryId: south.id });
  const waiting = await sendOrder(customers[0]);
  const draft = await tablet.draft(customers[1].id, [product]);
  office.updateRep(rep.id, { territoryId: south.id });
  network.inject(faults.hang, "/orders", 1);
  await tablet.sync();

  expect(await engine.customers.search("", 10)).toEqual([theirs]);
  expect(server.office.flagsOf(waiting)).toEqual(["customer_moved"]);
  expect(await engine.drafts.list()).toMatchObject([
    { id: draft.id, customerName: customers[1].name },
  ]);
  expect(server.list("customers")[1]).toEqual(customers[1]);
});
