import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";
import { beforeAll, expect, it } from "vitest";

import { Api } from "../../../../../e2e/support/api";
import {
  aCall,
  aQuestion,
  aSurvey,
  describeServer,
  fromNow,
  newSale,
  onTheWire,
} from "../../../testing/harness";
import { users } from "../../db/schema";

const maintained = (kind) => [
  `GET /office/${kind}`,
  `POST /office/${kind}`,
  `GET /office/${kind}/:id`,
  `PATCH /office/${kind}/:id`,
  `DELETE /office/${kind}/:id`,
];

const ROUTES = {
  anyone: ["GET /", "GET /health", "GET /openapi.json", "POST /auth/login", "POST /auth/session"],
  signedIn: [
    "GET /auth/me",
    "POST /auth/password",
    "GET /sync",
    "POST /journey",
    "GET /pictures/:name",
    "POST /auth/logout",
  ],
  ownTerritory: [
    "POST /orders",
    "POST /customers",
    "POST /calls",
    "POST /surveys",
    "POST /profile-answers",
  ],
  admin: [
    ...["territories", "users", "products", "customers", "profile-questions", "surveys"].flatMap(
      maintained,
    ),
    "GET /office/settings",
    "PATCH /office/settings",
    "GET /office/orders",
    "GET /office/orders/:id",
    "POST /office/orders/:id/accept",
    "POST /office/orders/accept",
    "POST /office/products/:id/picture",
    "DELETE /office/products/:id/picture",
    "POST /office/pictures",
    "POST /office/imports/:kind",
    "POST /office/imports/:kind/columns",
    "GET /office/imports/progress/:id",
    ...["sales-by-week", "sales-by-product", "orders-per-customer", "surveys"].map(
      (name) => `GET /office/reports/${name}`,
    ),
    ...["orders", "calls", "profile-answers", "survey-responses"].map(
      (name) => `GET /office/${name}.csv`,
    ),
  ],
};

/**
 * By caller: no token, a made-up one, a disabled user, another territory's rep, an admin, the rep.
 */
const EXPECTED = {
  anyone: ["in", "in", "in", "in", "in", "in"],
  signedIn: [401, 401, 401, "in", "in", "in"],
  ownTerritory: [401, 401, 401, "not theirs", "not theirs", "done"],
  admin: [401, 401, 401, 403, "in", 403],
};

const routesOf = (stack) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : routesOf(handle.stack ?? []),
  );

describeServer("who may call what", (t) => {
  let callers, bodies;

  beforeAll(async () => {
    const disabled = await t.office.addRep(t.territory.id, { role: "admin" });
    // Past the route, which would also end the sessions: the guard must hold by itself.
    await t.database.orm
      .update(users)
      .set({ disabled: true })
      .where(eq(users.id, disabled.user.id));
    const otherRep = await t.office.addRep((await t.office.addTerritory("South")).id);
    callers = [t.stranger, new Api(t, randomUUID()), disabled, otherRep, t.office, t.rep];

    const { customer, order } = await newSale(t);
    const question = await t.office.post("/office/profile-questions", aQuestion());
    const survey = await t.office.post("/office/surveys", aSurvey());
    const customerId = customer.id;
    bodies = {
      "POST /orders": onTheWire(order),
      "POST /customers": customer,
      "POST /calls": aCall({ customerId }),
      "POST /surveys": {
        id: randomUUID(),
        customerId,
        surveyId: survey.id,
        answers: { rating: 3 },
        submittedAt: fromNow(0),
      },
      "POST /profile-answers": {
        customerId,
        questionId: question.id,
        answer: "Small",
        updatedAt: fromNow(0),
      },
    };
  });

  it("has every route in this table", () => {
    const served = routesOf(t.app.getHttpAdapter().getInstance().router.stack);
    expect(served.sort()).toEqual(Object.values(ROUTES).flat().sort());
  });

  function outcome(access, { status, body }) {
    expect(status).toBeLessThan(500);
    if (access === "ownTerritory" && ["unknown_customer", "forbidden"].includes(body.error?.code))
      return "not theirs";
    if (status === 401 || status === 403) return status;
    return access === "ownTerritory" && status < 300 ? "done" : "in";
  }

  // Signing out comes last, since it ends the callers' sessions.
  const rows = ["anyone", "admin", "ownTerritory", "signedIn"].flatMap((access) =>
    ROUTES[access].map((route) => [route, access]),
  );
  it.each(rows)("%s is for: %s", async (route, access) => {
    const [method, pattern] = route.split(" ");
    const path = pattern.replace(":kind", "products").replace(/:\w+/, randomUUID());
    const body = method === "GET" ? undefined : (bodies[route] ?? {});

    const outcomes = [];
    for (const caller of callers)
      outcomes.push(outcome(access, await caller.request(method, path, body)));
    expect(outcomes).toEqual(EXPECTED[access]);
  });
});
