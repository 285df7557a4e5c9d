import { describe, expect, it } from "vitest";

import { faults } from "../../../testing";
import { about, inTheField } from "../../__tests__/field";

async function threeWaiting() {
  const field = await inTheField();
  const ids = [];
  for (const customer of field.customers) ids.push(await field.sendOrder(customer));
  return { ...field, ids };
}

describe("A, B and C wait", () => {
  it("sends them one at a time, oldest first, and then pulls", async () => {
    const { tablet, network, ids, receivedIds } = await threeWaiting();
    const first = network.hold("/orders");
    const round = tablet.sync();
    await first.reached;
    expect(receivedIds()).toEqual([ids[0]]);
    first.release();
    await round;
    expect(receivedIds()).toEqual(ids);
    expect(network.requests.at(-1).path).toBe("/sync");
  });

  it.each([
    [
      "always gets 422",
      faults.apiError(422, "invalid_order", "Line 1: no"),
      "failed",
      "Line 1: no",
    ],
    ["always gets 500", faults.apiError(500, "internal", "It broke"), "queued", "It broke"],
    ["always hangs", faults.hang, "queued", "Head office did not answer in time."],
  ])("A %s: B and C are sent, and A shows why not", async (_, fault, status, lastError) => {
    const { tablet, network, ids, receivedIds, statusOf, outbox } = await threeWaiting();
    network.inject(fault, about(ids[0]));
    await tablet.sync();
    expect(receivedIds()).toEqual(ids.slice(1));
    expect(await statusOf(ids[0])).toBe(status);
    expect(await outbox()).toMatchObject([{ recordId: ids[0], attempts: 1, lastError }]);
  });

  it.each([
    ["is silent", faults.hang, "offline"],
    ["has lost its database", faults.apiError(503, "unavailable"), "online"],
  ])("ends the round at A when the server %s", async (_, fault, connection) => {
    const { tablet, engine, network, outbox } = await threeWaiting();
    network.inject(fault);
    await tablet.sync();
    expect((await outbox()).map(({ attempts }) => attempts)).toEqual([1, 0, 0]);
    expect(engine.sync.status.connection).toBe(connection);
  });
});

it.each([408, 429, 500])("retries a %i for ever, and never fails the item", async (status) => {
  const { tablet, network, sendOrder, statusOf, outbox } = await inTheField();
  const id = await sendOrder();
  network.inject(faults.apiError(status), "/orders");
  for (let round = 0; round < 30; round++) await tablet.sync();
  expect(await outbox()).toMatchObject([{ attempts: 30, refusal: null }]);
  network.heal();
  await tablet.sync();
  expect(await statusOf(id)).toBe("sent");
});

it("retries a lost request within the round", async () => {
  const { tablet, network, sendOrder, statusOf } = await inTheField();
  const id = await sendOrder();
  network.inject(faults.loseRequest, "/orders", 2);
  await tablet.sync();
  expect(await statusOf(id)).toBe("sent");
});

it("401 with three orders waiting: all go once the same rep is back", async () => {
  const { tablet, office, rep, ids, receivedIds, outbox, posts } = await threeWaiting();
  office.revokeTokens(rep.id);
  await tablet.sync();
  await tablet.sync();
  expect(tablet.engine.sync.status.unauthorised).toBe(true);
  expect(posts("/orders")).toHaveLength(1);
  expect(await outbox()).toMatchObject(ids.map(() => ({ attempts: 0, refusal: null })));

  await tablet.signIn();
  await tablet.sync();
  expect(receivedIds()).toEqual(ids);
});

it.each([200, 302, 401, 403, 404, 511])(
  "shop Wi-Fi answers everything with a %i page: still queued and signed in, cursor unmoved",
  async (status) => {
    const { tablet, engine, network, sendOrder, statusOf } = await inTheField();
    const before = tablet.disk.rows("SELECT * FROM pullState");
    network.inject(faults.htmlPage(status));
    await tablet.sync();
    const id = await sendOrder();
    await tablet.sync();

    expect(await statusOf(id)).toBe("queued");
    expect(engine.sync.status).toMatchObject({ connection: "offline", unauthorised: false });
    expect(tablet.disk.rows("SELECT * FROM pullState")).toEqual(before);
  },
);

it("takes no receipt that names another record", async () => {
  const { tablet, network, sendOrder, statusOf } = await inTheField();
  const id = await sendOrder();
  const body = { id: crypto.randomUUID(), status: "sent", sentAt: new Date().toISOString() };
  network.inject(async () => ({ status: 201, body }), "/orders");
  await tablet.sync();
  expect(await statusOf(id)).toBe("queued");
});

it("reports the connection as the last request found it", async () => {
  const { tablet, engine, network } = await inTheField();
  network.offline = true;
  await tablet.sync();
  expect(engine.sync.status.connection).toBe("offline");
  network.heal();
  await tablet.sync();
  expect(engine.sync.status).toMatchObject({ connection: "online", lastError: null });
});

describe("the Outbox", () => {
  it("lists each item with its customer and total, and counts the failed apart", async () => {
    const { tablet, engine, network, ids, customers, outbox } = await threeWaiting();
    network.inject(faults.apiError(422), about(ids[0]));
    network.inject(faults.hang);
    await tablet.sync();
    expect(await engine.outbox.counts()).toEqual({ waiting: 2, failed: 1 });
    expect(await outbox()).toMatchObject(
      customers.map(({ name, code }) => ({ customerName: name, customerCode: code, total: 2400 })),
    );
  });

  it("leaves a failed item alone until Retry, for one or for all", async () => {
    const { tablet, engine, network, ids, receivedIds, outbox } = await threeWaiting();
    network.inject(faults.apiError(422), "/orders", 3);
    await tablet.sync();
    await tablet.sync();
    expect(receivedIds()).toEqual([]);

    await engine.outbox.retry((await outbox())[1].id);
    await tablet.sync();
    expect(receivedIds()).toEqual([ids[1]]);
    await engine.outbox.retry();
    await tablet.sync();
    expect(receivedIds()).toEqual([ids[1], ids[0], ids[2]]);
  });

  it("discards a failed order, but never one that is waiting", async () => {
    const { tablet, engine, network, sendOrder, statusOf, outbox } = await inTheField();
    const id = await sendOrder();
    const [item] = await outbox();
    await expect(engine.outbox.discard(item.id)).rejects.toThrow("Only a failed item");
    network.inject(faults.apiError(422), "/orders");
    await tablet.sync();
    await engine.outbox.discard(item.id);
    expect([await statusOf(id), await outbox()]).toEqual([undefined, []]);
  });
});
