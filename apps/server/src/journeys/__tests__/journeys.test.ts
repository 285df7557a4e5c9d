import { randomUUID } from "node:crypto";

import { inSequence } from "@sales-crm/domain";
import { expect, it } from "vitest";

import { DAY, describeServer, fromNow, pullAfter, refusal } from "../../../testing/harness";

const stop = () => ({
  id: randomUUID(),
  customerId: randomUUID(),
  source: "manual",
  calendarEventId: null,
});
const journey = (date, updatedAt) => ({ date, updatedAt, stops: inSequence([stop(), stop()]) });

describeServer("POST /journey", (t) => {
  it("keeps the latest version of a day, in whatever order they arrive", async () => {
    const versions = [1, 4, 2, 3].map((age) => journey("2099-01-01", fromNow(-age * 1000)));
    await Promise.all(versions.map((version) => t.rep.post("/journey", version)));

    const { changes } = await pullAfter(t.rep, async () => {
      expect(await t.rep.post("/journey", versions[1])).toEqual({ id: "2099-01-01" });
    });
    expect(changes.journeys).toEqual([versions[0]]);
  });

  it("does not let the replay of a fast clock's version undo a later one", async () => {
    const [early, later] = [
      journey("2099-01-02", fromNow(DAY)),
      journey("2099-01-02", fromNow(DAY + 1)),
    ];
    const { changes } = await pullAfter(t.rep, async () => {
      for (const version of [early, later, early]) await t.rep.post("/journey", version);
    });
    expect(changes.journeys).toMatchObject([{ stops: later.stops }]);
  });

  it("refuses a sequence with a gap", async () => {
    const gapped = { ...journey("2099-01-03", fromNow(0)), stops: [{ ...stop(), sequence: 2 }] };
    expect(await t.rep.request("POST", "/journey", gapped)).toMatchObject(
      refusal(400, "invalid_request"),
    );
  });
});
