import { expect, it } from "vitest";

import { aLine } from "../../testing";
import { StorageError } from "../errors";
import { details, inTheField } from "./field";

/** Runs `attempt` with a crash before the first statement, then the second, until it gets through. */
async function atEveryStatement(attempt) {
  let statements = 0;
  while (await attempt(statements)) statements += 1;
  expect(statements).toBeGreaterThan(3);
}

it("the app is killed after two of five uploads: the other three go after the restart", async () => {
  const { tablet, network, sendOrder, receivedIds, posts } = await inTheField();
  const ids = [];
  for (let count = 0; count < 5; count++) ids.push(await sendOrder());
  network.inject(
    () => new Promise(() => tablet.disk.crash()),
    ({ body }) => body?.id === ids[2],
    1,
  );
  void tablet.sync();
  await expect.poll(() => tablet.disk.crashed).toBe(true);
  expect(receivedIds()).toEqual(ids.slice(0, 2));

  await tablet.restart();
  await tablet.sync();
  expect(receivedIds()).toEqual(ids);
  expect(posts("/orders")).toHaveLength(6);
});

it("the app is killed between any two statements of Send: a draft or an order, never both or neither", () =>
  atEveryStatement(async (statements) => {
    const { tablet, engine, shop, products, outbox, statusOf } = await inTheField();
    const draft = await tablet.draft(shop.id, products);
    tablet.disk.crashAfter(statements);
    const crashed = await engine.drafts.send(draft).then(
      () => false,
      () => true,
    );
    await tablet.restart();
    const found = [
      await tablet.engine.drafts.find(draft.id),
      await statusOf(draft.id),
      (await outbox()).length,
    ];
    expect(found).toEqual(crashed ? [draft, undefined, 0] : [null, "queued", 1]);
    return crashed;
  }));

it("the app is killed between any two statements of a round: all arrives once", () =>
  atEveryStatement(async (statements) => {
    const { tablet, engine, office, product, sendOrder, receivedIds, statusOf, outbox } =
      await inTheField();
    const ids = [await sendOrder(), await sendOrder(await engine.customers.create(details("C1")))];
    office.updateProduct(product.id, { name: "Renamed" });
    tablet.disk.crashAfter(statements);
    await tablet.sync();
    const { crashed } = tablet.disk;

    await tablet.restart();
    await tablet.sync();
    expect(receivedIds()).toEqual(ids);
    expect([await statusOf(ids[0]), await statusOf(ids[1]), await outbox()]).toEqual([
      "sent",
      "sent",
      [],
    ]);
    expect(
      tablet.disk.rows("SELECT 1 FROM products WHERE data ->> 'name' = 'Renamed'"),
    ).toHaveLength(1);
    return crashed;
  }));

it("the app is killed between any two statements of the recovery from a restore", () =>
  atEveryStatement(async (statements) => {
    const { tablet, engine, server, sendOrder, receivedIds } = await inTheField();
    const backup = server.backup();
    const id = await sendOrder(await engine.customers.create(details("C1")));
    await tablet.sync();
    server.restore(backup);
    tablet.disk.crashAfter(statements);
    await tablet.sync();
    const { crashed } = tablet.disk;

    await tablet.restart();
    await tablet.sync();
    expect(receivedIds()).toEqual([id]);
    return crashed;
  }));

it("the app is killed with a half-entered order: it is there to the last saved quantity", async () => {
  const { tablet, engine, shop, product } = await inTheField();
  const saved = await tablet.draft(shop.id, [aLine(product, { cases: 2, splits: 5 })]);
  tablet.disk.crashAfter(0);
  const unsaved = engine.drafts.save({ ...saved, lines: [aLine(product, { cases: 3 })] });
  await expect(unsaved).rejects.toThrow();
  await tablet.restart();
  expect(await tablet.engine.drafts.openFor(shop.id)).toEqual(saved);
});

it("storage is full at an edit: a clear error, and the same edit is stored once there is room", async () => {
  const { tablet, engine, shop, products } = await inTheField({ products: 40 });
  const saved = await tablet.draft(shop.id, products.slice(0, 2));
  const edited = { ...saved, lines: products.map((product) => aLine(product)) };
  tablet.disk.fill();
  await expect(engine.drafts.save(edited)).rejects.toThrow(StorageError);
  expect(await engine.drafts.find(saved.id)).toEqual(saved);

  tablet.disk.makeRoom();
  await engine.drafts.save(edited);
  await tablet.restart();
  expect(await tablet.engine.drafts.find(saved.id)).toEqual(edited);
});

it("storage is full at Send: a clear error, and the draft is intact and not queued", async () => {
  const { tablet, engine, shop, products, statusOf, outbox } = await inTheField({ products: 40 });
  const draft = await tablet.draft(shop.id, products.slice(0, 2));
  const shown = { ...draft, lines: products.map((product) => aLine(product)) };
  tablet.disk.fill();

  const error = await engine.drafts.send(shown).catch((error) => error);
  expect(error).toBeInstanceOf(StorageError);
  expect(error.message).toContain("storage may be full");
  expect(error.cause.message).toBe("database or disk is full");
  expect(await engine.drafts.find(draft.id)).toEqual(draft);
  expect([await statusOf(draft.id), await outbox()]).toEqual([undefined, []]);

  tablet.disk.makeRoom();
  await engine.drafts.send(shown);
  await tablet.sync();
  expect(await statusOf(draft.id)).toBe("sent");
});

it("storage is full during a pull: waiting orders still go, and the pull resumes later", async () => {
  const { tablet, engine, office, sendOrder, receivedIds } = await inTheField();
  const id = await sendOrder();
  for (let count = 0; count < 100; count++) office.addCustomer();
  tablet.disk.fill();
  await tablet.sync();
  expect(receivedIds()).toEqual([id]);
  expect(engine.sync.status.lastError).toContain("storage may be full");

  tablet.disk.makeRoom();
  await tablet.sync();
  expect(await engine.customers.count()).toBe(103);
});
