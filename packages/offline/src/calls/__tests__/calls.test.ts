import { shiftDay } from "@sales-crm/domain";
import { afterEach, describe, expect, it, vi } from "vitest";

import { faults, signedInTablet } from "../../../testing";

const visit = { outcome: "visited", notes: "" };

async function oneShop(options) {
  const world = await signedInTablet({ customers: 1, ...options });
  return { ...world, id: world.customers[0].id, tomorrow: shiftDay(world.engine.clock.today(), 1) };
}

afterEach(() => vi.unstubAllEnvs());

describe("recording a call", () => {
  it("reaches head office once when the reply is lost", async () => {
    const { engine, tablet, server, id } = await oneShop();
    const call = await engine.calls.record(id, { outcome: "no_answer", notes: " Closed " });
    tablet.network.inject(faults.loseReply, "/calls", 1);
    await tablet.sync();
    expect(server.list("calls")).toEqual([{ ...call, notes: "Closed" }]);
    expect(await engine.outbox.list()).toEqual([]);
  });

  it("moves the last visit for a Visited call alone, offline too", async () => {
    const { engine, id } = await oneShop();
    await engine.calls.record(id, { outcome: "rescheduled", notes: null });
    expect((await engine.customers.find(id)).lastVisitAt).toBeNull();
    const { at } = await engine.calls.record(id, visit);
    expect((await engine.customers.find(id)).lastVisitAt).toBe(at);
  });

  it("refuses notes over the limit and stores nothing", async () => {
    const { engine, id } = await oneShop();
    await expect(engine.calls.record(id, { ...visit, notes: "x".repeat(2001) })).rejects.toThrow(
      "Notes can be at most 2,000 characters",
    );
    expect(await engine.calls.recent(id, 5)).toEqual([]);
  });
});

describe("the next call", () => {
  it("sets the date and plans one stop, however often it is chosen", async () => {
    const { engine, tablet, server, id, tomorrow } = await oneShop();
    await engine.calls.planNext(id, tomorrow);
    await engine.calls.planNext(id, tomorrow);
    await tablet.sync();
    expect(server.list("customers")).toMatchObject([{ nextCallDate: tomorrow }]);
    expect(server.list("journeys")).toMatchObject([
      { date: tomorrow, stops: [{ customerId: id }] },
    ]);
  });

  it("joins a call that has gone already, even if a pull brings that call back first", async () => {
    const { engine, tablet, server, id, tomorrow } = await oneShop();
    const call = await engine.calls.record(id, visit);
    const pull = tablet.network.hold("/sync");
    const round = tablet.sync();
    await pull.reached;
    await engine.calls.planNext(id, tomorrow, call.id);
    pull.release();
    await round;
    await tablet.sync();
    expect(server.list("calls")).toMatchObject([{ id: call.id, nextCallDate: tomorrow }]);
    expect(await engine.outbox.list()).toEqual([]);
  });

  it("stores the date and the stop together, wherever the app is killed", async () => {
    const { tablet, id, tomorrow } = await oneShop();
    for (let statements = 0, saved = false; !saved; statements++) {
      tablet.disk.crashAfter(statements);
      saved = await tablet.engine.calls.planNext(id, tomorrow).then(
        () => true,
        () => false,
      );
      await tablet.restart();
      expect((await tablet.engine.customers.find(id)).nextCallDate).toBe(saved ? tomorrow : null);
      expect(await tablet.engine.journeys.stops(tomorrow)).toHaveLength(saved ? 1 : 0);
    }
  });

  it.each([
    ["Pacific/Auckland", "2027-01-12T08:30:00+13:00", "2027-01-11", "2027-01-12", "2027-01-13"],
    ["America/Los_Angeles", "2027-01-31T20:00:00-08:00", "2027-01-30", "2027-01-31", "2027-02-01"],
    ["Europe/London", "2027-03-27T23:30:00Z", "2027-03-26", "2027-03-27", "2027-03-28"],
    ["Europe/London", "2027-10-31T00:30:00+01:00", "2027-10-30", "2027-10-31", "2027-11-01"],
  ])("goes by the rep's days in %s at %s", async (zone, now, yesterday, today, nextDay) => {
    vi.stubEnv("TZ", zone);
    const { engine, id, tomorrow } = await oneShop({ deviceTime: () => Date.parse(now) });
    expect(tomorrow).toBe(nextDay);
    await expect(engine.calls.planNext(id, yesterday)).rejects.toThrow("today or a later day");
    await engine.calls.planNext(id, today);
    expect(await engine.journeys.stops(today)).toHaveLength(1);
  });
});
