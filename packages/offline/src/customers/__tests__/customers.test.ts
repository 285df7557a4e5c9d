import { describe, expect, it } from "vitest";

import { faults } from "../../../testing";
import { details, inTheField, tickingClock } from "../../__tests__/field";

const atOffice = (server, id) => server.list("customers").find((customer) => customer.id === id);

describe("a new customer and its order are made offline", () => {
  it("sends the customer first, in the rep's territory", async () => {
    const { tablet, engine, server, rep, network, sendOrder, statusOf } = await inTheField();
    const customer = await engine.customers.create(details("C001"));
    const id = await sendOrder(customer);
    await tablet.sync();
    expect(network.requests.slice(1, 3).map(({ path }) => path)).toEqual(["/customers", "/orders"]);
    expect(atOffice(server, customer.id).territoryId).toBe(rep.territoryId);
    expect(await statusOf(id)).toBe("sent");
  });

  it("holds the order back while the customer cannot get through", async () => {
    const { tablet, engine, network, sendOrder, posts, outbox } = await inTheField();
    await sendOrder(await engine.customers.create(details("C001")));
    network.inject(faults.apiError(500), "/customers");
    await tablet.sync();
    expect(posts("/orders")).toEqual([]);
    expect((await outbox())[1]).toMatchObject({ heldBack: true, attempts: 0 });
  });

  async function refused() {
    const field = await inTheField();
    const existing = field.office.addCustomer({ code: "c001" });
    const customer = await field.engine.customers.create(details("C001"));
    const held = await field.sendOrder(customer);
    const other = await field.sendOrder();
    await field.tablet.sync();
    return { ...field, existing, customer, held, other };
  }

  it("holds back only its own orders when it is refused", async () => {
    const { held, other, receivedIds, outbox } = await refused();
    expect(receivedIds()).toEqual([other]);
    expect(await outbox()).toMatchObject([
      { kind: "customer", lastError: "Code in use", refusal: { code: "code_in_use" } },
      { recordId: held, heldBack: true, refusal: null },
    ]);
  });

  it("sends them once the rep changes the code", async () => {
    const { tablet, engine, server, customer, held, outbox } = await refused();
    await engine.customers.update(customer.id, details("C002"));
    await tablet.sync();
    expect(server.list("orders").at(-1)).toMatchObject({ id: held, customerId: customer.id });
    expect(await outbox()).toEqual([]);
  });

  it("moves its orders, draft, calls and stops to the existing customer", async () => {
    const { tablet, engine, server, existing, customer, held, product, outbox } = await refused();
    const draft = await tablet.draft(customer.id, [product]);
    await engine.calls.record(customer.id, { outcome: "visited", notes: "" });
    await engine.journeys.add(engine.clock.today(), customer.id);
    expect(await engine.customers.findExisting(customer.id)).toEqual(existing);

    await engine.customers.moveWork(customer.id, existing.id);
    await tablet.sync();
    const moved = { customerId: existing.id };
    expect(server.list("orders").at(-1)).toMatchObject({ id: held, ...moved });
    expect(server.list("calls")).toMatchObject([moved]);
    expect(server.list("journeys")).toMatchObject([{ stops: [moved] }]);
    expect(await engine.drafts.find(draft.id)).toMatchObject(moved);
    expect([await engine.customers.find(customer.id), await outbox()]).toEqual([null, []]);
  });

  it("never discards its orders along with it", async () => {
    const { engine, outbox } = await refused();
    const before = await outbox();
    await expect(engine.outbox.discard(before[0].id)).rejects.toThrow("work that is not sent yet");
    expect(await outbox()).toEqual(before);
  });

  it("moves no work of a customer that head office may have", async () => {
    const { engine, shop } = await inTheField();
    const customer = await engine.customers.create(details("C001"));
    await expect(engine.customers.moveWork(customer.id, shop.id)).rejects.toThrow("Only the work");
  });
});

describe("codes", () => {
  it("refuses one that is on the tablet, whatever its case or outer spaces", async () => {
    const { engine, shop } = await inTheField();
    await engine.customers.create(details("C001"));
    const inUse = { message: "Code in use", field: "code" };
    await expect(engine.customers.create(details(" c001 "))).rejects.toMatchObject(inUse);
    await expect(engine.customers.update(shop.id, details("C001"))).rejects.toMatchObject(inUse);
    expect((await engine.customers.create(details("0C001"))).code).toBe("0C001");
  });

  it("frees a deleted customer's code, and keeps a hidden one's", async () => {
    const { tablet, engine, customers, product, outbox } = await inTheField();
    const [deleted, hidden] = customers;
    await tablet.draft(hidden.id, [product]);
    expect((await engine.customers.find(hidden.id)).hasOrders).toBe(true);
    await engine.customers.remove(deleted.id);
    await engine.customers.remove(hidden.id);

    await engine.customers.create(details(deleted.code));
    await expect(engine.customers.create(details(hidden.code))).rejects.toThrow("Code in use");
    await tablet.sync();
    expect([await engine.customers.count(), await outbox()]).toEqual([2, []]);
  });

  it("takes a code that a later item in the queue frees", async () => {
    const { tablet, engine, server, shop, outbox } = await inTheField();
    const customer = await engine.customers.create(details("C001"));
    await engine.customers.remove(shop.id);
    await engine.customers.update(customer.id, details(shop.code));
    await tablet.sync();
    expect([atOffice(server, customer.id).code, await outbox()]).toEqual([shop.code, []]);
  });

  it("goes back to head office's copy when a refused edit is discarded", async () => {
    const { tablet, engine, office, shop, sendOrder, statusOf, outbox } = await inTheField();
    office.addCustomer({ code: "TAKEN", territoryId: office.addTerritory("South").id });
    await engine.customers.update(shop.id, { ...shop, code: "TAKEN" });
    const id = await sendOrder();
    await tablet.sync();
    expect(await statusOf(id)).toBe("sent");
    await engine.outbox.discard((await outbox())[0].id);
    expect((await engine.customers.find(shop.id)).code).toBe(shop.code);
  });
});

describe("conflicts", () => {
  const ticking = () => inTheField({ deviceTime: tickingClock() });

  it("a pull arrives while a local edit waits: the newer edit survives and is sent", async () => {
    const { tablet, engine, server, office, network, shop } = await ticking();
    office.updateCustomer(shop.id, { town: "York" });
    await engine.customers.update(shop.id, { ...shop, name: "The rep's name" });
    network.inject(faults.hang, "/customers", 1);
    await tablet.sync();
    expect((await engine.customers.find(shop.id)).name).toBe("The rep's name");

    await tablet.sync();
    const merged = { name: "The rep's name", town: "York" };
    expect(atOffice(server, shop.id)).toMatchObject(merged);
    expect(await engine.customers.find(shop.id)).toMatchObject(merged);
  });

  it("the rep edits during the upload: the newer edit survives and is sent", async () => {
    const { tablet, engine, server, network, shop, outbox } = await ticking();
    await engine.customers.update(shop.id, { ...shop, name: "First" });
    const upload = network.hold("/customers");
    const round = tablet.sync();
    await upload.reached;
    await engine.customers.update(shop.id, { ...shop, name: "Second" });
    upload.release();
    await round;
    expect([atOffice(server, shop.id).name, await outbox()]).toEqual(["Second", []]);
  });

  it.each([
    ["is right", 0],
    ["is a day fast", 86_400_000],
  ])("a later edit by head office wins when the tablet's clock %s", async (_, clockError) => {
    const { tablet, office, shop, sendOrder, statusOf } = await ticking();
    tablet.clockError = clockError;
    await tablet.sync();
    await tablet.restart();
    await tablet.engine.customers.update(shop.id, { ...shop, name: "The rep's" });
    const id = await sendOrder();
    office.updateCustomer(shop.id, { name: "Head office's" });
    await tablet.sync();
    expect((await tablet.engine.customers.find(shop.id)).name).toBe("Head office's");
    expect(await statusOf(id)).toBe("sent");
  });

  it("an edit on a slow clock still beats the version that it changed", async () => {
    const { tablet, engine, server, shop } = await ticking();
    tablet.clockError = -86_400_000;
    await engine.customers.update(shop.id, { ...shop, name: "Edited" });
    await tablet.sync();
    expect(atOffice(server, shop.id).name).toBe("Edited");
  });
});

it("searches name, code and town, in any order and without accents", async () => {
  const { engine } = await inTheField({
    customers: [
      { name: "Épicerie 100%", code: "0042", town: "York" },
      { name: "Bakery", code: "B1", town: "York" },
    ],
  });
  const names = async (query) => (await engine.customers.search(query, 10)).map(({ name }) => name);
  expect(await names("york")).toEqual(["Bakery", "Épicerie 100%"]);
  expect(await names("004 epic")).toEqual(["Épicerie 100%"]);
  expect(await names("%")).toEqual(["Épicerie 100%"]);
  expect(await names("' OR 1 --")).toEqual([]);
});
