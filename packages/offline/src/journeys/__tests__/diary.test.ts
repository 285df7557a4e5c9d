import { describe, expect, it } from "vitest";

import { signedInTablet } from "../../../testing";

const DAY = "2027-01-12";
const event = (id, location) => ({ id, title: id, location, startsAt: null });
const twoShops = () => signedInTablet({ customers: [{ code: "C001" }, { code: "C002" }] });

const planOf = async (engine, day = DAY) =>
  (await engine.journeys.stops(day)).map(({ customer, source }) => `${customer.code} ${source}`);

describe("the diary", () => {
  it("makes stops of the events with a whole code, and returns the others", async () => {
    const { engine, tablet, server } = await twoShops();
    const events = [event("a", "Back door, c002"), event("b", "C0012"), event("c", "C001")];
    expect(await engine.diary.apply(DAY, events)).toEqual([events[1]]);

    await tablet.sync();
    expect(server.list("journeys")[0].stops).toMatchObject([
      { sequence: 1, source: "diary", calendarEventId: "a" },
      { sequence: 2, source: "diary", calendarEventId: "c" },
    ]);
    await engine.diary.apply(DAY, events);
    expect(await engine.outbox.list()).toEqual([]);
  });

  it("drops the stop of an event that has gone, unless the rep has made it their own", async () => {
    const { engine, customers } = await twoShops();
    await engine.diary.apply(DAY, [event("a", "C001"), event("b", "C002")]);
    await engine.journeys.add(DAY, customers[1].id);
    await engine.diary.apply(DAY, []);
    expect(await planOf(engine)).toEqual(["C002 manual"]);
  });

  it("gives a linked weekly event one stop each week", async () => {
    const { engine, customers } = await twoShops();
    await engine.diary.link("weekly", customers[0].id);
    for (const day of [DAY, "2027-01-19", DAY]) {
      await engine.diary.apply(day, [event("weekly", "The harbour")]);
      expect(await planOf(engine, day)).toEqual(["C001 diary"]);
    }
  });

  it("leaves an event unmatched once it is unlinked or its customer is deleted", async () => {
    const { engine, customers } = await twoShops();
    const events = [event("a", "C001"), event("b", "C002"), event("c", "")];
    await engine.diary.link("a", null);
    await engine.diary.link("c", customers[1].id);
    await engine.customers.remove(customers[1].id);
    expect(await engine.diary.apply(DAY, events)).toEqual(events);
    expect(await planOf(engine)).toEqual([]);
  });
});
