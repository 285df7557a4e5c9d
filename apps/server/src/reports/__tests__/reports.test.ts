import { randomUUID } from "node:crypto";

import { moneyFromText, sumMoney } from "@sales-crm/domain";
import Papa from "papaparse";
import { beforeAll, expect, it } from "vitest";

import { aLine, aSurvey, anOrder, describeServer } from "../../../testing/harness";

const JANUARY = "from=2026-01-01&to=2026-01-31";
const YEAR = "from=2025-12-15&to=2026-12-31";

describeServer("reports", (t) => {
  let juice, mints, corner, harbour;
  const report = async (name, query) =>
    (await t.office.get(`/office/reports/${name}?${query}`)).items;
  const send = (customer, queuedAt, ...lines) =>
    t.rep.send(anOrder({ customerId: customer.id, queuedAt, lines }));

  beforeAll(async () => {
    await t.office.patch("/office/settings", { timeZone: "Pacific/Auckland" });
    juice = await t.office.addProduct();
    mints = await t.office.addProduct({ unitPrice: 110 });
    corner = await t.office.addCustomer(t.territory.id);
    harbour = await t.office.addCustomer(t.territory.id);
    // In Auckland: late on Sunday 25 January, early on Monday, late on the 31st, and 1 February.
    await send(corner, "2026-01-25T10:59:00.000Z", aLine(juice, { cases: 2, splits: 5 }));
    await send(
      corner,
      "2026-01-25T11:00:00.000Z",
      aLine(mints, { splits: 3 }),
      aLine(juice, { lineType: "distribution" }),
    );
    await send(harbour, "2026-01-31T10:59:00.000Z", aLine(juice));
    await send(harbour, "2026-01-31T11:00:00.000Z", aLine(juice, { cases: 10 }));
  });

  it("counts weeks from Monday and days from midnight in the company's zone", async () => {
    expect(await report("sales-by-week", JANUARY)).toEqual([
      { weekStart: "2026-01-19", orders: 1, total: "60.50" },
      { weekStart: "2026-01-26", orders: 2, total: "27.30" },
    ]);
    expect(await report("orders-per-customer", JANUARY)).toMatchObject([
      { customerId: corner.id, orders: 2, total: "63.80" },
      { customerId: harbour.id, orders: 1, total: "24.00" },
    ]);
  });

  it("shows distribution apart from sales", async () => {
    expect(await report("sales-by-product", JANUARY)).toMatchObject([
      { productId: juice.id, cases: 3, splits: 5, distributionCases: 1, total: "84.50" },
      { productId: mints.id, cases: 0, splits: 3, distributionCases: 0, total: "3.30" },
    ]);
  });

  it("agrees with the export after a late order, a move, a hidden shop and another zone", async () => {
    const south = await t.office.addTerritory("South");
    const sum = (amounts) => sumMoney(amounts.map(moneyFromText));
    const changes = [
      () => {},
      () => send(corner, "2026-01-10T00:00:00.000Z", aLine(mints, { splits: 7 })),
      () => t.office.patch(`/office/customers/${harbour.id}`, { territoryId: south.id }),
      () => t.office.delete(`/office/customers/${corner.id}`),
      () => t.office.patch("/office/settings", { timeZone: "America/Chicago" }),
    ];
    for (const change of changes) {
      await change();
      for (const query of [JANUARY, YEAR, `${YEAR}&territoryId=${t.territory.id}`]) {
        const { data } = Papa.parse(await t.office.get(`/office/orders.csv?${query}`), {
          header: true,
          skipEmptyLines: true,
        });
        const exported = sum(data.map((row) => row["Line total"]));
        expect(exported).toBeGreaterThan(0);
        for (const name of ["sales-by-week", "sales-by-product", "orders-per-customer"]) {
          expect(
            sum((await report(name, query)).map(({ total }) => total)),
            `${name}?${query}`,
          ).toBe(exported);
        }
      }
    }
  });

  it("draws a survey's bars from the responses of those days", async () => {
    const { id: surveyId } = await t.office.post("/office/surveys", aSurvey());
    for (const [rating, month] of [
      [4, "01"],
      [4, "01"],
      [1, "03"],
    ]) {
      const { id: customerId } = await t.office.addCustomer(t.territory.id);
      await t.rep.post("/surveys", {
        id: randomUUID(),
        surveyId,
        customerId,
        answers: { rating },
        submittedAt: `2026-${month}-15T12:00:00.000Z`,
      });
    }
    const [{ responses, questions }] = await report("surveys", JANUARY);
    expect([responses, questions[0].bars.map(({ count }) => count)]).toEqual([2, [0, 0, 0, 2, 0]]);
  });
});
