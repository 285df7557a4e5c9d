import { money } from "@sales-crm/domain";
import { describe, expect, it } from "vitest";

import { aLine, faults } from "../../../testing";
import { inTheField } from "../../__tests__/field";

describe("Send", () => {
  it("queues an order offline, which becomes sent and then accepted", async () => {
    const { tablet, engine, office, network, shop, sendOrder, statusOf } = await inTheField();
    network.offline = true;
    const id = await sendOrder();
    await tablet.sync();
    expect([await statusOf(id), await engine.drafts.list()]).toEqual(["queued", []]);

    network.heal();
    await tablet.sync();
    expect(await statusOf(id)).toBe("sent");
    office.acceptOrder(id);
    await tablet.sync();
    expect(await engine.orders.recent(shop.id, 5)).toMatchObject([{ id, status: "accepted" }]);
  });

  it("refuses an order that breaks a rule, and keeps its draft", async () => {
    const { tablet, engine, shop, product, outbox } = await inTheField();
    const draft = await tablet.draft(shop.id, [aLine(product, { splits: 12 })]);
    await expect(engine.drafts.send(draft)).rejects.toThrow("Splits must be under case size");
    await expect(engine.drafts.send({ ...draft, lines: [] })).rejects.toThrow("at least one line");
    await expect(engine.drafts.send({ ...draft, note: "x".repeat(2001) })).rejects.toThrow("2,000");
    expect([await engine.drafts.find(draft.id), await outbox()]).toEqual([draft, []]);
  });

  it("freezes the body: a late save or a second Send changes nothing", async () => {
    const { tablet, engine, server, shop, product } = await inTheField();
    const draft = await tablet.draft(shop.id, [product]);
    await engine.drafts.send(draft);
    const later = { ...draft, lines: [aLine(product, { cases: 7 })] };
    await expect(engine.drafts.save(later)).rejects.toThrow("can no longer be changed");
    await engine.drafts.send(later);
    await tablet.sync();
    expect(server.list("orders")).toMatchObject([{ lines: draft.lines }]);
  });

  it("moves the customer's last visit at once", async () => {
    const { engine, shop, sendOrder } = await inTheField();
    const { queuedAt } = await engine.orders.find(await sendOrder());
    expect((await engine.customers.find(shop.id)).lastVisitAt).toBe(queuedAt);
  });

  it("gives each customer one open draft, and keeps no blank one", async () => {
    const { tablet, engine, customers, product } = await inTheField();
    const draft = await tablet.draft(customers[0].id, [product]);
    expect(await engine.drafts.openFor(customers[0].id)).toEqual(draft);
    expect((await engine.drafts.openFor(customers[1].id)).lines).toEqual([]);
    await engine.drafts.save({ ...draft, lines: [] });
    expect(await engine.drafts.list()).toEqual([]);
  });
});

describe("money and history", () => {
  it("quoted 60.50 offline, and the case price then rises: it stays 60.50, flagged", async () => {
    const { tablet, engine, server, office, shop, product } = await inTheField();
    const draft = await tablet.draft(shop.id, [aLine(product, { cases: 2, splits: 5 })]);
    office.updateProduct(product.id, { casePrice: money(2600) });
    await tablet.sync();
    await engine.drafts.send(await engine.drafts.find(draft.id));
    await tablet.sync();
    expect(server.list("orders")).toMatchObject([{ total: 6050 }]);
    expect(server.office.flagsOf(draft.id)).toEqual(["price_differs"]);
  });

  it("three splits at 1.10 are 3.30 on the tablet and on the wire", async () => {
    const { tablet, engine, shop, product, posts } = await inTheField({
      products: [{ unitPrice: money(110) }],
    });
    const id = await tablet.send(shop.id, [aLine(product, { splits: 3 })]);
    await tablet.sync();
    expect((await engine.orders.find(id)).total).toBe(330);
    expect(posts("/orders")[0].body).toMatchObject({
      total: "3.30",
      lines: [{ lineTotal: "3.30" }],
    });
  });

  it("a product is withdrawn or renamed after it was sold: old orders are unchanged", async () => {
    const { tablet, engine, office, shop, products } = await inTheField();
    const id = await tablet.send(shop.id, products);
    await tablet.sync();
    const before = await engine.orders.find(id);
    office.updateProduct(products[0].id, { name: "Renamed", casePrice: money(1) });
    office.updateProduct(products[1].id, { active: false });
    office.deleteProduct(products[2].id);
    office.acceptOrder(id);
    await tablet.sync();
    expect(await engine.orders.find(id)).toEqual({ ...before, status: "accepted" });
  });

  it("a product is withdrawn while an order waits: failed, mended, and sent at the quoted prices", async () => {
    const { tablet, engine, server, office, shop, products, statusOf } = await inTheField();
    const [kept, withdrawn] = [aLine(products[0]), aLine(products[1])];
    const id = await tablet.send(shop.id, [kept, withdrawn]);
    office.updateProduct(withdrawn.productId, { active: false });
    office.updateProduct(kept.productId, { casePrice: money(9900) });
    await tablet.sync();
    expect(await engine.orders.find(id)).toMatchObject({
      status: "failed",
      outboxItem: { lastError: expect.stringContaining(withdrawn.name) },
    });

    const draft = await engine.drafts.reopen(id);
    expect(draft).toMatchObject({ id, refusal: { details: { lineIds: [withdrawn.id] } } });
    await engine.drafts.send({ ...draft, lines: draft.lines.slice(0, 1) });
    await tablet.sync();
    expect(await statusOf(id)).toBe("sent");
    expect(server.list("orders")).toMatchObject([{ id, total: 2400, lines: [kept] }]);
  });

  it("reopens a failed order beside the customer's open draft", async () => {
    const { tablet, engine, network, shop, products, sendOrder } = await inTheField();
    const id = await sendOrder();
    await expect(engine.drafts.reopen(id)).rejects.toThrow("Only an order that head office");
    network.inject(faults.apiError(422), "/orders");
    await tablet.sync();
    const open = await tablet.draft(shop.id, products);
    await engine.drafts.reopen(id);
    expect(await engine.drafts.openFor(shop.id)).toEqual(open);
    expect(await engine.drafts.list(shop.id)).toHaveLength(2);
  });

  it("head office deletes or moves a shop while its order waits: it arrives, flagged", async () => {
    const { tablet, engine, server, office, customers, sendOrder, statusOf } = await inTheField();
    const ids = [await sendOrder(customers[0]), await sendOrder(customers[1])];
    office.deleteCustomer(customers[0].id);
    office.updateCustomer(customers[1].id, { territoryId: office.addTerritory("South").id });
    await tablet.sync();
    expect(ids.map((id) => server.office.flagsOf(id))).toEqual([
      ["customer_deleted"],
      ["customer_moved"],
    ]);
    expect(await Promise.all(ids.map(statusOf))).toEqual(["sent", "sent"]);
    expect(await engine.customers.search("", 10)).toEqual([customers[2]]);
  });
});
