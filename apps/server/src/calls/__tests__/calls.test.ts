import { expect, it } from "vitest";

import { DAY, aCall, describeServer, fromNow, pullAfter } from "../../../testing/harness";

describeServer("POST /calls", (t) => {
  const newCall = async (fields = {}) =>
    aCall({ customerId: (await t.office.addCustomer(t.territory.id)).id, ...fields });

  it("stores a call once, under the rep whose token it came with", async () => {
    const call = await newCall({ notes: "First" });
    const { changes } = await pullAfter(t.rep, async () => {
      expect(await t.rep.post("/calls", call)).toEqual({ id: call.id });
      expect(await t.rep.post("/calls", { ...call, notes: "Second" })).toEqual({ id: call.id });
    });
    expect(changes.calls).toEqual([{ ...call, userId: t.rep.user.id }]);
  });

  it("moves the last visit with a visit alone", async () => {
    const visit = await newCall({ at: fromNow(-DAY) });
    await t.rep.post("/calls", visit);
    await t.rep.post("/calls", aCall({ customerId: visit.customerId, outcome: "no_answer" }));

    expect((await t.office.get(`/office/customers/${visit.customerId}`)).lastVisitAt).toBe(
      visit.at,
    );
  });

  it("fills in the next call date once, and only for the call's own rep", async () => {
    const call = await newCall();
    const colleague = await t.office.addRep(t.territory.id);
    await t.rep.post("/calls", call);

    const { changes } = await pullAfter(t.rep, async () => {
      await colleague.post("/calls", { ...call, nextCallDate: "2030-01-01" });
      await t.rep.post("/calls", { ...call, nextCallDate: "2030-01-02" });
      await t.rep.post("/calls", call);
    });
    expect(changes.calls).toMatchObject([{ nextCallDate: "2030-01-02" }]);
  });
});
