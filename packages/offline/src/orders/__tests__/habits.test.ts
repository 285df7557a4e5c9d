import { type OrderLine, type Product, money } from "@sales-crm/domain";
import { describe, expect, it, onTestFinished } from "vitest";

import { aLine, aProduct, anOrder, signedInTablet } from "../../../testing";
import { Catalogue, entryFor } from "../../catalogue/catalogue";
import type { Draft } from "../draft";
import { habitsFrom, repeatOrder } from "../habits";

const [juice, milk, oats] = [aProduct(), aProduct(), aProduct()];

const orderOn = (day: number, ...lines: OrderLine[]) =>
  anOrder({ customerId: "shop", queuedAt: `2027-01-0${day}T09:00:00.000Z`, lines });

describe("Usual", () => {
  it("lists the most regular first, then the most recent, each with its last quantity", () => {
    const { usual } = habitsFrom([
      orderOn(1, aLine(oats, { cases: 90 }), aLine(juice, { cases: 1 })),
      orderOn(3, aLine(milk)),
      orderOn(2, aLine(juice, { cases: 2, splits: 5 })),
    ]);
    expect([...usual.keys()]).toEqual([juice.id, milk.id, oats.id]);
    expect(usual.get(juice.id)).toMatchObject({ cases: 2, splits: 5 });
  });

  it("takes no notice of distribution", () => {
    const sale = orderOn(1, aLine(juice));
    const habits = habitsFrom([sale, orderOn(2, aLine(milk, { lineType: "distribution" }))]);
    expect([...habits.usual.keys()]).toEqual([juice.id]);
    expect(habits.lastOrder).toBe(sale);
  });

  it("counts this customer's waiting orders, but not a refused one", async () => {
    const { engine, tablet, server, products, customers } = await signedInTablet();
    onTestFinished(() => tablet.close());
    const [shop, other] = customers.map(({ id }) => id);
    const waiting = await tablet.send(shop!, [products[0]!]);
    await tablet.send(other!, [products[1]!]);
    expect((await engine.orders.habits(shop!)).lastOrder?.id).toBe(waiting);

    await tablet.send(shop!, [products[2]!]);
    server.office.updateProduct(products[2]!.id, { active: false });
    await tablet.sync();
    expect([...(await engine.orders.habits(shop!)).usual.keys()]).toEqual([products[0]!.id]);
  });
});

describe("Repeat last order", () => {
  const repeat = (past: OrderLine[], onSale: Product[], entered: OrderLine[] = []) => {
    const draft = { lines: entered } as unknown as Draft;
    const catalogue = new Catalogue(onSale.map(entryFor));
    return repeatOrder(draft, orderOn(1, ...past), catalogue, () => crypto.randomUUID());
  };

  it("takes the sale lines alone, as new lines at today's prices", () => {
    const past = aLine(juice, { cases: 2, splits: 5 });
    const { draft } = repeat(
      [past, aLine(milk, { lineType: "distribution" })],
      [{ ...juice, casePrice: money(2600) }, milk],
    );
    expect(draft.lines).toMatchObject([{ productId: juice.id, lineTotal: 6450 }]);
    expect(draft.lines[0]!.id).not.toBe(past.id);
  });

  it("names what is no longer sold", () => {
    const result = repeat([aLine(juice), aLine(milk)], [milk]);
    expect(result).toMatchObject({ repeated: 1, noLongerSold: [{ name: juice.name }] });
  });

  it("keeps the splits under a case size that has shrunk", () => {
    const { draft } = repeat([aLine(juice, { cases: 1, splits: 8 })], [{ ...juice, caseSize: 6 }]);
    expect(draft.lines).toMatchObject([{ cases: 2, splits: 2 }]);
  });

  it("reports the entered lines that it changes, and keeps the others", () => {
    const entered = [aLine(juice, { cases: 9 }), aLine(milk), aLine(oats)];
    const { draft, changed } = repeat([aLine(juice), aLine(milk)], [juice, milk, oats], entered);
    expect(changed).toEqual([entered[0]]);
    expect(draft.lines).toEqual([
      { ...entered[0], cases: 1, lineTotal: 2400 },
      ...entered.slice(1),
    ]);
  });

  it("counts a new price for an entered line as a change", () => {
    const entered = [aLine(juice)];
    const { changed } = repeat([aLine(juice)], [{ ...juice, unitPrice: money(1) }], entered);
    expect(changed).toEqual(entered);
  });
});
