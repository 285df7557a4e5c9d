import { randomUUID } from "node:crypto";

import { SPLITS_UNDER_CASE_SIZE, TOO_MANY_LINES, money } from "@sales-crm/domain";
import { expect, it } from "vitest";

import {
  DAY,
  aLine,
  aProduct,
  anOrder,
  describeServer,
  fromNow,
  newSale,
  onTheWire,
  refusal,
} from "../../../testing/harness";

describeServer("POST /orders", (t) => {
  const post = (order, rep = t.rep) => rep.request("POST", "/orders", onTheWire(order));
  const isStored = async (order) =>
    (await t.office.request("GET", `/office/orders/${order.id}`)).status === 200;
  const flagsOf = async (order) => (await t.office.order(order.id)).flags.map(({ code }) => code);

  it("stores a mixed order as it was quoted", async () => {
    const { product, customer } = await newSale(t);
    const lines = [
      aLine(product, { cases: 2, splits: 5 }),
      aLine(product, { lineType: "distribution" }),
    ];
    const order = anOrder({ customerId: customer.id, lines, note: `Back door'); -- "é" 🙂` });

    const answer = await post(order);

    expect(answer.status).toBe(201);
    expect(answer.body).toEqual({ id: order.id, status: "sent", sentAt: expect.any(String) });
    expect(await t.office.order(order.id)).toMatchObject({
      total: 6050,
      lines,
      note: order.note,
      flags: [],
      userId: t.rep.user.id,
    });
  });

  it("answers a replay with today's status, whatever has changed since", async () => {
    const { product, customer, order } = await newSale(t, { queuedAt: fromNow(DAY) });
    const { sentAt } = await t.rep.send(order);
    await t.office.accept(order.id);
    await t.office.delete(`/office/products/${product.id}`);
    await t.office.delete(`/office/customers/${customer.id}`);

    expect(await post(order)).toMatchObject({
      status: 200,
      body: { id: order.id, status: "accepted", sentAt },
    });
    expect((await t.office.orders(`customerId=${customer.id}`)).total).toBe(1);
  });

  it("stores one order when the same one arrives many times at once", async () => {
    const { customer, order } = await newSale(t);
    const answers = await Promise.all(Array.from({ length: 40 }, () => post(order)));

    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(39).fill(200), 201]);
    expect((await t.office.orders(`customerId=${customer.id}`)).items).toMatchObject([
      { lineCount: 1 },
    ]);
  });

  it("judges each of the orders that arrive together by itself", async () => {
    const { product, customer } = await newSale(t);
    const orders = Array.from({ length: 20 }, (_, index) =>
      anOrder({ customerId: customer.id, lines: [aLine(index % 2 ? aProduct() : product)] }),
    );
    const answers = await Promise.all(orders.map((order) => post(order)));

    expect(answers.map(({ status }) => status)).toEqual(
      orders.map((_, index) => (index % 2 ? 422 : 201)),
    );
  });

  it("keeps the stored order when its id comes with other content, and shows it only to its own rep", async () => {
    const { order } = await newSale(t);
    await t.rep.send(order);
    const colleague = await t.office.addRep(t.territory.id);

    expect(await post({ ...order, note: "Other" })).toMatchObject(
      refusal(409, "id_conflict", {
        details: { order: { id: order.id, note: null, total: "24.00" } },
      }),
    );
    const foreign = await post(order, colleague);
    expect(foreign).toMatchObject(refusal(409, "id_conflict"));
    expect(foreign.body.error.details).toBeUndefined();
  });

  it("names the line that breaks a rule, and leaves the id unused", async () => {
    const { product, order } = await newSale(t);
    const broken = aLine(product, { splits: 12 });

    expect(
      await post(anOrder({ ...order, lines: [broken], total: broken.lineTotal })),
    ).toMatchObject(
      refusal(422, "invalid_order", {
        message: `Line 1, ${product.name}: ${SPLITS_UNDER_CASE_SIZE}`,
        details: { lineIds: [broken.id] },
      }),
    );
    expect(await isStored(order)).toBe(false);
    expect((await post(order)).status).toBe(201);
  });

  it("refuses wrong arithmetic and an order without lines", async () => {
    const { order } = await newSale(t);
    expect(await post({ ...order, total: money(2399) })).toMatchObject(
      refusal(422, "invalid_order", { message: "The order total is 23.99 but should be 24.00" }),
    );
    expect(await post({ ...order, lines: [], total: money(0) })).toMatchObject(
      refusal(422, "invalid_order"),
    );
  });

  it("refuses a withdrawn product, unless the order is being delivered again after a restore", async () => {
    const { product, customer } = await newSale(t);
    const order = anOrder({ customerId: customer.id, lines: [aLine(product), aLine(aProduct())] });
    await t.office.patch(`/office/products/${product.id}`, { active: false });

    expect(await post(order)).toMatchObject(
      refusal(422, "product_unavailable", {
        message: expect.stringContaining(product.name),
        details: { lineIds: order.lines.map(({ id }) => id) },
      }),
    );
    expect((await post({ ...order, firstSentAt: fromNow(-DAY) })).status).toBe(201);
    expect(await flagsOf(order)).toEqual(["redelivered"]);
  });

  it("refuses a customer that was never in the rep's territory, as it does an unknown one", async () => {
    const { order } = await newSale(t);
    const elsewhere = await t.office.addCustomer((await t.office.addTerritory("South")).id);

    const foreign = await post({ ...order, customerId: elsewhere.id });
    expect(foreign).toMatchObject(refusal(422, "unknown_customer"));
    expect((await post({ ...order, customerId: randomUUID() })).body).toEqual(foreign.body);
  });

  it("keeps the quoted 60.50 after a price rise, and shows head office the 4.00", async () => {
    const { product, customer } = await newSale(t);
    const lines = [
      aLine(product, { cases: 2, splits: 5 }),
      aLine(product, { lineType: "distribution" }),
    ];
    const order = anOrder({ customerId: customer.id, lines });
    await t.office.patch(`/office/products/${product.id}`, { casePrice: "26.00" });
    await t.rep.send(order);

    expect(await t.office.order(order.id)).toMatchObject({
      total: 6050,
      flags: [
        {
          code: "price_differs",
          lineId: lines[0].id,
          quoted: { casePrice: 2400 },
          list: { casePrice: 2600 },
          difference: 400,
        },
      ],
    });
  });

  it("flags a changed case size, a moved customer and a deleted one", async () => {
    const { product, customer, order } = await newSale(t);
    await t.office.patch(`/office/products/${product.id}`, { caseSize: 6 });
    await t.office.patch(`/office/customers/${customer.id}`, {
      territoryId: (await t.office.addTerritory("East")).id,
    });
    await t.office.delete(`/office/customers/${customer.id}`);
    await t.rep.send(order);

    expect(await flagsOf(order)).toEqual([
      "customer_deleted",
      "customer_moved",
      "case_size_differs",
    ]);
  });

  it("takes an order from the territory that a rep has left", async () => {
    const { order } = await newSale(t);
    const rep = await t.office.addRep(t.territory.id);
    await t.office.patch(`/office/users/${rep.user.id}`, { territoryId: null });
    await rep.send(order);

    expect(await flagsOf(order)).toEqual(["customer_moved"]);
  });

  it("fills in a missing SKU and name, and keeps them when the product is renamed", async () => {
    const { product, order } = await newSale(t);
    const { sku, name, ...bare } = order.lines[0];
    await t.rep.send({ ...order, lines: [bare] });
    await t.office.patch(`/office/products/${product.id}`, { name: "Renamed", sku: `${sku}-2` });

    expect((await t.office.order(order.id)).lines).toMatchObject([{ sku, name }]);
  });

  it("counts a time in the future as now, and moves the last visit only forward", async () => {
    const { product, customer, order } = await newSale(t, { queuedAt: fromNow(DAY) });
    const { sentAt } = await t.rep.send(order);
    await t.rep.send(
      anOrder({ customerId: customer.id, lines: [aLine(product)], queuedAt: fromNow(-DAY) }),
    );

    expect(await t.office.order(order.id)).toMatchObject({ createdAt: sentAt, queuedAt: sentAt });
    expect(await t.office.get(`/office/customers/${customer.id}`)).toMatchObject({
      lastVisitAt: sentAt,
      updatedAt: customer.updatedAt,
    });
  });

  it("keeps the largest order exact, and refuses one line more", async () => {
    const { customer } = await newSale(t);
    const dearest = {
      caseSize: 10_000,
      casePrice: money(99_999_999),
      unitPrice: money(99_999_999),
    };
    const lines = Array.from({ length: 1000 }, () =>
      aLine(aProduct(dearest), { cases: 9999, splits: 9999 }),
    );
    const order = { ...anOrder({ customerId: customer.id, lines }), firstSentAt: fromNow(0) };
    const wire = onTheWire(order);

    expect(
      await t.rep.request("POST", "/orders", { ...wire, lines: [...wire.lines, wire.lines[0]] }),
    ).toMatchObject(
      refusal(400, "invalid_request", { details: { fields: { lines: TOO_MANY_LINES } } }),
    );
    await t.rep.send(order);
    expect((await t.office.get(`/office/orders/${order.id}`)).total).toBe("19997999800020.00");
  });
});
