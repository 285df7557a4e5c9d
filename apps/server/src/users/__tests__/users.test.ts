import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { describeServer, refusal } from "../../../testing/harness";

describeServer("users", (t) => {
  const create = (fields) =>
    t.office.request("POST", "/office/users", {
      name: "East rep",
      password: randomUUID(),
      ...fields,
    });

  it("lists by role and territory, without anything secret", async () => {
    expect(
      await t.office.get(`/office/users?role=rep&territoryId=${t.territory.id}&search=north`),
    ).toEqual({
      total: 1,
      items: [{ ...t.rep.user, territoryName: "North", lastSyncAt: null }],
    });
  });

  it("refuses an email in use until its user is deleted", async () => {
    const { body: user } = await create({ email: "east@example.com" });
    expect(await create({ email: "EAST@example.com" })).toMatchObject(
      refusal(409, "in_use", { details: { fields: { email: "Email in use" } } }),
    );
    await t.office.delete(`/office/users/${user.id}`);
    expect((await create({ email: "east@example.com" })).status).toBe(201);
  });

  it("refuses a territory that is not there", async () => {
    expect(await create({ email: "lost@example.com", territoryId: randomUUID() })).toMatchObject(
      refusal(400, "invalid_request", {
        details: { fields: { territoryId: "There is no such territory" } },
      }),
    );
  });

  it("never locks out the last administrator", async () => {
    const path = `/office/users/${(await t.office.get("/auth/me")).id}`;
    for (const [method, body] of [
      ["PATCH", { disabled: true }],
      ["PATCH", { role: "rep" }],
      ["DELETE"],
    ]) {
      expect(await t.office.request(method, path, body)).toMatchObject(refusal(409, "in_use"));
    }
    expect(await t.office.get(path)).toMatchObject({ role: "admin", disabled: false });
  });

  it("leaves one when two administrators disable each other at once", async () => {
    const first = await t.office.get("/auth/me");
    const second = await t.office.addRep(null, { role: "admin" });
    const answers = await Promise.all([
      t.office.request("PATCH", `/office/users/${second.user.id}`, { disabled: true }),
      second.request("PATCH", `/office/users/${first.id}`, { disabled: true }),
    ]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});
