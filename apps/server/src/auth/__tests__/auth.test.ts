import { ACCOUNT_NOT_SET_UP } from "@sales-crm/domain";
import { eq } from "drizzle-orm";
import { expect, it } from "vitest";

import { Api } from "../../../../../e2e/support/api";
import { DAY, describeServer, fromNow, refusal } from "../../../testing/harness";
import { sessions, users } from "../../db/schema";

describeServer("signing in", (t) => {
  const login = (email, password) => t.stranger.request("POST", "/auth/login", { email, password });
  const statusFor = async (api) => (await api.request("GET", "/auth/me")).status;
  const newRep = () => t.office.addRep(t.territory.id);

  it("takes an email in any case, and stores neither the token nor the password", async () => {
    const { status, body } = await login(` ${t.rep.email.toUpperCase()} `, t.rep.password);

    expect(status).toBe(200);
    expect(await new Api(t, body.token).get("/auth/me")).toEqual(body.user);
    const stored = JSON.stringify([
      await t.database.orm.select().from(sessions),
      await t.database.orm.select().from(users),
    ]);
    expect(stored).not.toContain(body.token);
    expect(stored).not.toContain(t.rep.password);
    expect(stored).toContain("$argon2id$");
  });

  it("tells an unknown or disabled account from a wrong password", async () => {
    const rep = await newRep();
    const notSetUp = refusal(403, "account_not_set_up", { message: ACCOUNT_NOT_SET_UP });

    expect(await login("nobody@example.com", "anything")).toMatchObject(notSetUp);
    expect(await login(rep.email, "wrong")).toMatchObject(refusal(401, "wrong_password"));
    await t.office.patch(`/office/users/${rep.user.id}`, { disabled: true });
    expect(await login(rep.email, rep.password)).toMatchObject(notSetUp);
  });

  it("allows ten tries however fast they come, and locks out that account alone, for a while", async () => {
    const rep = await newRep();
    const tries = await Promise.all(Array.from({ length: 25 }, () => login(rep.email, "wrong")));

    expect(tries.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(await login(rep.email, rep.password)).toMatchObject(refusal(429, "too_many_tries"));
    expect(await statusFor(rep)).toBe(200);
    expect((await login(t.rep.email, t.rep.password)).status).toBe(200);

    await t.database.orm.update(users).set({ firstTryAt: fromNow(-16 * 60_000) });
    expect((await login(rep.email, rep.password)).status).toBe(200);
  });

  it("ends a lock-out and every session when head office sets a password", async () => {
    const rep = await newRep();
    await Promise.all(Array.from({ length: 11 }, () => login(rep.email, "wrong")));
    await t.office.patch(`/office/users/${rep.user.id}`, { password: "a new password" });

    expect(await statusFor(rep)).toBe(401);
    expect((await login(rep.email, "a new password")).status).toBe(200);
  });

  it("revokes a token on sign-out, and does not revive one when a user is enabled again", async () => {
    const [leaver, paused] = [await newRep(), await newRep()];
    await leaver.post("/auth/logout");
    await t.office.patch(`/office/users/${paused.user.id}`, { disabled: true });
    await t.office.patch(`/office/users/${paused.user.id}`, { disabled: false });

    expect([await statusFor(leaver), await statusFor(paused)]).toEqual([401, 401]);
  });

  it("renews a tablet's session with use, and ends one that has run out", async () => {
    const rep = await newRep();
    const own = eq(sessions.userId, rep.user.id);
    await t.database.orm
      .update(sessions)
      .set({ expiresAt: fromNow(DAY) })
      .where(own);
    expect(await statusFor(rep)).toBe(200);
    const [session] = await t.database.orm.select().from(sessions).where(own);
    expect(session.expiresAt > fromNow(89 * DAY)).toBe(true);

    await t.database.orm
      .update(sessions)
      .set({ expiresAt: fromNow(-1000) })
      .where(own);
    expect(await statusFor(rep)).toBe(401);
  });

  it("changes one's own password, and signs out the other devices", async () => {
    const rep = await newRep();
    const other = new Api(t, (await login(rep.email, rep.password)).body.token);
    const change = (currentPassword) =>
      rep.request("POST", "/auth/password", { currentPassword, newPassword: "a new password" });

    expect(await change("wrong")).toMatchObject(
      refusal(400, "invalid_request", {
        details: { fields: { currentPassword: "Wrong password" } },
      }),
    );
    expect((await change(rep.password)).status).toBe(204);
    expect([await statusFor(rep), await statusFor(other)]).toEqual([200, 401]);
    expect((await login(rep.email, "a new password")).status).toBe(200);
  });

  it("gives the panel a cookie that scripts and other sites cannot use", async () => {
    const signedIn = await t.stranger.request("POST", "/auth/session", t.admin);
    const setCookie = signedIn.headers.get("set-cookie");
    const cookie = setCookie.split(";")[0];
    const own = { cookie, "x-requested-with": "sales-crm" };
    const addTerritory = (headers) =>
      t.stranger.request("POST", "/office/territories", { name: "West" }, headers);

    expect(Object.keys(signedIn.body)).toEqual(["user"]);
    expect(setCookie).toMatch(/HttpOnly; SameSite=Strict/);
    expect((await t.stranger.request("GET", "/office/orders", undefined, { cookie })).status).toBe(
      200,
    );
    expect(await addTerritory({ cookie })).toMatchObject(refusal(403, "forbidden"));
    expect((await addTerritory(own)).status).toBe(201);

    const preflight = await t.stranger.request("OPTIONS", "/office/territories", undefined, {
      origin: "https://elsewhere.example",
      "access-control-request-method": "POST",
    });
    expect(preflight.headers.get("access-control-allow-origin")).toBeNull();

    const signedOut = await t.stranger.request("POST", "/auth/logout", undefined, own);
    expect(signedOut.headers.get("set-cookie")).toContain("1970");
    expect((await addTerritory(own)).status).toBe(401);
  });

  it("marks the cookie Secure behind HTTPS, and gives a rep none", async () => {
    const secure = await t.stranger.request("POST", "/auth/session", t.admin, {
      "x-forwarded-proto": "https",
    });
    expect(secure.headers.get("set-cookie")).toContain("Secure");

    const asRep = await t.stranger.request("POST", "/auth/session", {
      email: t.rep.email,
      password: t.rep.password,
    });
    expect(asRep).toMatchObject(refusal(403, "forbidden"));
    expect(asRep.headers.get("set-cookie")).toBeNull();
  });
});
