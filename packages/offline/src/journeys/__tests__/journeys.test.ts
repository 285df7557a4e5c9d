import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";

import { signedInTablet } from "../../../testing";

const DAY = "2027-01-12";
const named = [{ name: "A" }, { name: "B" }, { name: "C" }];

async function threeStops(options = {}) {
  const world = await signedInTablet({ customers: named, ...options });
  for (const { id } of world.customers) await world.engine.journeys.add(DAY, id);
  return { ...world, stops: await world.engine.journeys.stops(DAY) };
}

const planOf = async (engine) =>
  (await engine.journeys.stops(DAY)).map(({ sequence, customer }) => sequence + customer.name);

afterEach(() => vi.unstubAllEnvs());

describe("a day's journey", () => {
  it("keeps a new order through a restart and sends the day as one item", async () => {
    const { engine, tablet, server, stops } = await threeStops();
    const ids = [stops[2].id, stops[0].id, stops[1].id];
    await engine.journeys.reorder(DAY, ids);
    await tablet.restart();
    expect(await planOf(tablet.engine)).toEqual(["1C", "2A", "3B"]);
    expect(await tablet.engine.outbox.counts()).toEqual({ waiting: 1, failed: 0 });

    await tablet.sync();
    expect(server.list("journeys")).toMatchObject([
      { date: DAY, stops: ids.map((id, index) => ({ id, sequence: index + 1 })) },
    ]);
  });

  it("queues nothing for a change that changes nothing", async () => {
    const { engine, tablet, customers, stops } = await threeStops();
    await tablet.sync();
    await engine.journeys.add(DAY, customers[1].id);
    await engine.journeys.reorder(DAY, [stops[0].id]);
    await engine.journeys.remove("2027-01-13", stops[0].id);
    expect(await planOf(engine)).toEqual(["1A", "2B", "3C"]);
    expect(await engine.outbox.list()).toEqual([]);
  });

  it("closes the gap left by a customer that head office moved away", async () => {
    const { engine, tablet, server, customers } = await threeStops();
    const territoryId = server.office.addTerritory("South").id;
    server.office.updateCustomer(customers[0].id, { territoryId });
    await tablet.sync();
    expect(await planOf(engine)).toEqual(["1B", "2C"]);
    await expect(engine.journeys.add(DAY, customers[0].id)).rejects.toThrow(
      "no longer in your list",
    );
  });

  it("refuses a stop past the limit, and a day that is not one", async () => {
    const { engine, customers } = await signedInTablet({ customers: 501 });
    await engine.diary.apply(
      DAY,
      customers.slice(1).map(({ id, code }) => ({ id, title: "", location: code, startsAt: null })),
    );
    const { id } = customers[0];
    await expect(engine.journeys.add(DAY, id)).rejects.toThrow("at most 500 stops");
    await expect(engine.journeys.add("2027-02-30", id)).rejects.toThrow("Must be a day");
    expect(await engine.journeys.stops(DAY)).toHaveLength(500);
  });

  it("is numbered 1..n at head office after any adds, drags and removals", async () => {
    const step = fc.tuple(fc.constantFrom("add", "remove", "toTop"), fc.nat(4));
    const property = fc.asyncProperty(fc.array(step, { maxLength: 15 }), async (steps) => {
      const { engine, tablet, server, customers } = await signedInTablet({ customers: 5 });
      let expected = [];
      for (const [action, index] of steps) {
        const { id } = customers[index];
        const stop = (await engine.journeys.stops(DAY)).find(({ customerId }) => customerId === id);
        const others = expected.filter((other) => other !== id);
        if (action === "add") {
          await engine.journeys.add(DAY, id);
          if (!stop) expected.push(id);
        } else if (stop && action === "remove") {
          await engine.journeys.remove(DAY, stop.id);
          expected = others;
        } else if (stop) {
          await engine.journeys.reorder(DAY, [stop.id]);
          expected = [id, ...others];
        }
      }
      await tablet.sync();
      expect(server.list("journeys")[0]?.stops ?? []).toMatchObject(
        expected.map((customerId, index) => ({ customerId, sequence: index + 1 })),
      );
      await tablet.close();
    });
    await fc.assert(property, { seed: 6, numRuns: 25 });
  });

  it("counts an order or a Visited call on the rep's own day as a visit", async () => {
    vi.stubEnv("TZ", "Pacific/Auckland");
    const deviceTime = () => Date.parse("2027-01-12T08:30:00+13:00");
    const { engine, tablet, customers, products } = await threeStops({ deviceTime });
    await tablet.send(customers[0].id, products);
    await engine.calls.record(customers[1].id, { outcome: "no_answer", notes: null });
    await engine.calls.record(customers[2].id, { outcome: "visited", notes: null });
    await engine.journeys.add("2027-01-11", customers[0].id);

    const visited = async (day) => (await engine.journeys.stops(day)).map((stop) => stop.visited);
    expect(await visited(DAY)).toEqual([true, false, true]);
    expect(await visited("2027-01-11")).toEqual([false]);
  });
});
