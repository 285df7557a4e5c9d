import { randomUUID } from "node:crypto";

import { orderReference } from "@sales-crm/domain";
import { beforeAll, expect, it } from "vitest";

import { aLine, anOrder, describeServer, newSale, refusal } from "../../../testing/harness";

describeServer("head office's orders", (t) => {
  let south, southRep, cafe, january, february, southern;
  const idsOf = async (query) => {
    const { items, total } = await t.office.orders(query);
    expect(total).toBe(items.length);
    return items.map(({ id }) => id);
  };

  beforeAll(async () => {
    await t.office.patch("/office/settings", { timeZone: "Pacific/Auckland" });
    south = await t.office.addTerritory("South");
    southRep = await t.office.addRep(south.id, { name: "South rep" });
    cafe = await t.office.addCustomer(south.id, { name: "Café 100% Blue" });
    const { product, customer } = await newSale(t);
    const at = (customerId, queuedAt) => anOrder({ customerId, queuedAt, lines: [aLine(product)] });
    january = at(customer.id, "2025-01-31T10:59:59.999Z");
    february = at(customer.id, "2025-01-31T11:00:00.000Z");
    southern = at(cafe.id, "2025-03-01T00:00:00.000Z");
    await t.rep.send(january);
    await t.rep.send(february);
    await southRep.send(southern);
    await t.office.accept(january.id);
  });

  it("lists the newest first, a page at a time", async () => {
    expect(await t.office.orders("pageSize=2")).toMatchObject({
      total: 3,
      items: [
        { id: southern.id, customerName: cafe.name, userName: "South rep", lineCount: 1 },
        { id: february.id },
      ],
    });
    expect(await t.office.orders("pageSize=2&page=2")).toMatchObject({
      total: 3,
      items: [{ id: january.id }],
    });
  });

  it("filters by status, rep, customer and territory", async () => {
    expect(await idsOf("status=accepted")).toEqual([january.id]);
    expect(await idsOf(`status=sent&userId=${t.rep.user.id}`)).toEqual([february.id]);
    expect(await idsOf(`customerId=${cafe.id}`)).toEqual([southern.id]);
    expect(await idsOf(`territoryId=${t.territory.id}`)).toEqual([february.id, january.id]);
    expect(await idsOf(`userId=${randomUUID()}`)).toEqual([]);
  });

  it("filters by the day on which an order was taken, in the company's time zone", async () => {
    expect(await idsOf("to=2025-01-31")).toEqual([january.id]);
    expect(await idsOf("from=2025-02-01&to=2025-02-01")).toEqual([february.id]);
  });

  it("searches by reference and by customer, with no character special", async () => {
    expect(await idsOf(`search=${orderReference(february.id)}`)).toEqual([february.id]);
    expect(await idsOf("search=BLUE cafe")).toEqual([southern.id]);
    expect(await idsOf("search=%25")).toEqual([southern.id]);
    expect(await idsOf("search=_")).toEqual([]);
  });

  it("records who confirmed an order and when, the first time only", async () => {
    const first = await t.office.order(january.id);
    expect(first).toMatchObject({
      status: "accepted",
      acceptedByName: "Administrator",
      acceptedAt: expect.any(String),
    });
    expect(await t.office.accept(january.id)).toEqual(first);
    expect(await t.office.request("POST", `/office/orders/${randomUUID()}/accept`)).toMatchObject(
      refusal(404, "not_found"),
    );
  });

  it("leaves the flagged out when confirming many", async () => {
    const { product, order: flagged } = await newSale(t);
    await t.office.patch(`/office/products/${product.id}`, { unitPrice: "9.99" });
    await t.rep.send(flagged);

    const ids = [february.id, flagged.id, southern.id, randomUUID()];
    expect(await t.office.post("/office/orders/accept", { ids })).toEqual({
      accepted: [february.id, southern.id],
      flagged: [flagged.id],
    });
    expect(await idsOf("status=sent")).toEqual([flagged.id]);
  });
});
