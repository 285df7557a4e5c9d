import { money } from "@sales-crm/domain";
import { describe, expect, it } from "vitest";

import { aLine, anOrder, signedInTablet } from "../../../testing";

const FEBRUARY = { from: "2027-02-01", to: "2027-02-28" };

async function company(timeZone = "UTC", start = "2027-02-10T12:00:00Z") {
  const clock = { now: Date.parse(start) };
  const world = await signedInTablet({ deviceTime: () => clock.now });
  world.server.office.updateSettings({ timeZone });
  await world.tablet.sync();
  const past = (customer, at, lines = [aLine(world.products[0])]) =>
    world.server.office.addPastOrder(
      anOrder({ customerId: customer.id, queuedAt: new Date(at).toISOString(), lines }),
    );
  return { ...world, clock, past, reports: world.engine.reports };
}

const totalsOf = (rows) => rows.map(({ total }) => total);

describe("reports", () => {
  it("counts an order taken on 31 January in January, once it is received on 2 February", async () => {
    const { tablet, reports, clock, customers, products } = await company(
      "America/Chicago",
      "2027-01-31T20:00:00-06:00",
    );
    const { id } = customers[0];
    await tablet.send(id, [aLine(products[0], { cases: 2, splits: 5 })]);
    clock.now = Date.parse("2027-02-02T09:00:00-06:00");
    expect(totalsOf(await reports.salesByMonth(id))).toEqual(Array(12).fill(0));

    await tablet.sync();
    const months = await reports.salesByMonth(id);
    expect(months[0].monthStart).toBe("2026-03-01");
    expect(months.slice(-2)).toEqual([
      { monthStart: "2027-01-01", orders: 1, total: 6050 },
      { monthStart: "2027-02-01", orders: 0, total: 0 },
    ]);
    expect(totalsOf(await reports.salesByMonth(customers[1].id))).toEqual(Array(12).fill(0));
  });

  it("starts weeks on Monday in the company's zone, across a clock change", async () => {
    const { tablet, reports, past, customers } = await company(
      "Europe/London",
      "2027-04-07T12:00:00Z",
    );
    past(customers[0], "2027-03-21T23:59:59.999Z");
    past(customers[0], "2027-03-28T23:59:59.999+01:00");
    past(customers[0], "2027-03-29T00:00:00+01:00");
    past(customers[1], "2027-04-04T12:00:00Z");
    await tablet.sync();
    expect(await reports.salesByWeek(await reports.lastWeeks(3))).toEqual([
      { weekStart: "2027-03-22", orders: 1, total: 2400 },
      { weekStart: "2027-03-29", orders: 2, total: 4800 },
      { weekStart: "2027-04-05", orders: 0, total: 0 },
    ]);
  });

  it("keeps a hidden customer's orders and leaves out those of one that moved away", async () => {
    const { tablet, server, reports, customers, products } = await company();
    for (const { id } of [...customers, customers[1]]) await tablet.send(id, [products[0]]);
    await tablet.sync();
    expect(totalsOf(await reports.salesByProduct(FEBRUARY))).toEqual([9600]);

    server.office.deleteCustomer(customers[1].id);
    server.office.updateCustomer(customers[2].id, {
      territoryId: server.office.addTerritory("South").id,
    });
    await tablet.sync();
    expect(await reports.ordersPerCustomer(FEBRUARY)).toMatchObject([
      { code: customers[1].code, orders: 2, total: 4800 },
      { code: customers[0].code, orders: 1, total: 2400 },
    ]);
    expect(totalsOf(await reports.salesByWeek(FEBRUARY))).toEqual([0, 7200, 0, 0]);
    expect(totalsOf(await reports.salesByProduct(FEBRUARY))).toEqual([7200]);
  });

  it("shows distribution apart from sales, at the quoted price and under today's name", async () => {
    const { tablet, server, reports, past, customers, products } = await company();
    past(customers[0], "2027-02-03", [
      aLine(products[0], { cases: 2, splits: 5 }),
      aLine(products[0], { cases: 1, splits: 3, lineType: "distribution" }),
      aLine(products[1]),
    ]);
    server.office.updateProduct(products[0].id, { name: "Renamed", casePrice: money(2600) });
    server.office.deleteProduct(products[1].id);
    await tablet.sync();
    expect(await reports.salesByProduct(FEBRUARY)).toMatchObject([
      {
        name: "Renamed",
        cases: 2,
        splits: 5,
        distributionCases: 1,
        distributionSplits: 3,
        total: 6050,
      },
      { name: products[1].name, total: 2400 },
    ]);
  });

  it("adds each order to the product totals once, through overlapping looks and crashes", async () => {
    const { tablet, reports, past, customers } = await company();
    for (let count = 0; count < 600; count++) past(customers[0], "2027-02-03");
    past(customers[0], "2027-01-03");
    await tablet.sync();
    const january = { from: "2027-01-01", to: "2027-01-31" };
    const looks = await Promise.all(
      [FEBRUARY, FEBRUARY, january].map((period) => reports.salesByProduct(period)),
    );
    expect(looks.flat().map(({ cases }) => cases)).toEqual([600, 600, 1]);

    let found = null;
    for (let statements = 0; !found; statements++) {
      tablet.disk.crashAfter(statements);
      found = await tablet.engine.reports.salesByProduct(FEBRUARY).catch(() => null);
      await tablet.restart();
    }
    expect(found).toMatchObject([{ cases: 600 }]);

    past(customers[1], "2027-02-04");
    await tablet.sync();
    expect(await tablet.engine.reports.salesByProduct(FEBRUARY)).toMatchObject([{ cases: 601 }]);
  });

  it("has a bar for every answer of the surveys that ran in the period", async () => {
    const { engine, tablet, server, reports, customers } = await company();
    const survey = server.office.addSurvey();
    server.office.addSurvey({ activeTo: "2027-01-31" });
    await tablet.sync();
    for (const [index, rating] of [4, 4, 1].entries()) {
      await engine.surveys.submit(customers[index].id, survey, [rating]);
    }
    const bars = [1, 0, 0, 2, 0].map((count) => ({ count }));
    expect(await reports.surveyResults(FEBRUARY)).toMatchObject([
      { responses: 3, questions: [{ bars }] },
    ]);
  });
});
