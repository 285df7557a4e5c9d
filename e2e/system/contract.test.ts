// One suite for the fake and the real server, so that what passes against one holds for the other.
import { randomUUID } from "node:crypto";

import { collections, healthSchema } from "@sales-crm/domain";
import {
  FakeServer,
  REP_PASSWORD,
  aCall,
  aCustomer,
  aLine,
  anOrder,
  pullAll,
} from "@sales-crm/offline/testing";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { realHeadOffice } from "../support/head-office";
import { onTheWire } from "../support/office";
import { databaseKinds, startServer } from "../support/server";

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
const refusal = (status, code, more = {}) => ({ status, body: { error: { code, ...more } } });

describe.each(["fake", ...databaseKinds])("the %s server", (kind) => {
  let server, transport, office, north, south, rep, token, product, customer;

  const signIn = (email, password = REP_PASSWORD) =>
    transport({ method: "POST", path: "/auth/login", body: { email, password } });
  const post = (path, body) => transport({ method: "POST", path, token, body });
  const pull = (since) => pullAll(transport, token, since);
  const send = (order) => post("/orders", onTheWire(order));
  const newOrder = (fields) =>
    anOrder({
      customerId: customer.id,
      lines: [aLine(product, { cases: 2, splits: 5 })],
      ...fields,
    });

  beforeAll(async () => {
    if (kind !== "fake") server = await startServer({ database: kind });
    ({ transport, office } = server ? await realHeadOffice(server) : new FakeServer());
  });
  afterAll(() => server?.close());

  beforeEach(async () => {
    north = await office.addTerritory(randomUUID());
    south = await office.addTerritory(randomUUID());
    rep = await office.addRep({ territoryId: north.id });
    product = await office.addProduct();
    customer = await office.addCustomer({ territoryId: north.id });
    ({ token } = (await signIn(rep.email)).body);
  });

  describe("sign-in", () => {
    it("names the product to anyone", async () => {
      const { body } = await transport({ method: "GET", path: "/health" });
      expect(healthSchema.safeParse(body).success).toBe(true);
    });

    it("tells an unknown user from a wrong password", async () => {
      expect(await signIn("nobody@example.com")).toMatchObject(
        refusal(403, "account_not_set_up", { message: "Account not set up by head office" }),
      );
      expect(await signIn(rep.email, "not the password")).toMatchObject(
        refusal(401, "wrong_password"),
      );
    });

    it.each([
      ["signed out", () => post("/auth/logout", {})],
      ["disabled", () => office.updateRep(rep.id, { disabled: true })],
    ])("gives 401 to a rep who is %s", async (_, end) => {
      await end();
      expect(await send(newOrder())).toMatchObject(refusal(401, "unauthenticated"));
    });
  });

  describe("orders", () => {
    it("stores one, and gives a replay its receipt whatever has changed since", async () => {
      const order = newOrder();
      const first = await send(order);
      expect(first).toMatchObject({ status: 201, body: { id: order.id, status: "sent" } });
      await office.updateProduct(product.id, { active: false });
      await office.acceptOrder(order.id);
      expect(await send(order)).toMatchObject({
        status: 200,
        body: { ...first.body, status: "accepted" },
      });
      expect(await office.ordersOf(rep.id)).toMatchObject([{ lines: order.lines, total: 6050 }]);
    });

    it("keeps the stored order against other content under its id", async () => {
      const order = newOrder();
      await send(order);
      expect(await send({ ...order, note: "Other" })).toMatchObject(
        refusal(409, "id_conflict", { details: { order: { id: order.id, note: null } } }),
      );
    });

    it("names the line at fault, and leaves the id free", async () => {
      const order = newOrder();
      const details = { lineIds: [order.lines[0].id] };
      expect(
        await send({ ...order, total: 1, lines: [{ ...order.lines[0], lineTotal: 1 }] }),
      ).toMatchObject(refusal(422, "invalid_order", { details }));
      await office.updateProduct(product.id, { active: false });
      expect(await send(order)).toMatchObject(refusal(422, "product_unavailable", { details }));
      await office.updateProduct(product.id, { active: true });
      expect((await send(order)).status).toBe(201);
    });

    it("refuses a malformed one, and one for another territory's customer", async () => {
      expect(await post("/orders", { id: "1" })).toMatchObject(refusal(400, "invalid_request"));
      const stranger = await office.addCustomer({ territoryId: south.id });
      expect(await send(newOrder({ customerId: stranger.id }))).toMatchObject(
        refusal(422, "unknown_customer"),
      );
    });

    it.each([
      ["price_differs", () => office.updateProduct(product.id, { casePrice: 2600 })],
      ["case_size_differs", () => office.updateProduct(product.id, { caseSize: 6 })],
      ["customer_deleted", () => office.deleteCustomer(customer.id)],
      ["customer_moved", () => office.updateCustomer(customer.id, { territoryId: south.id })],
    ])("receives one with the flag %s", async (flag, meanwhile) => {
      const order = newOrder();
      await meanwhile();
      expect((await send(order)).status).toBe(201);
      expect(await office.flagsOf(order.id)).toEqual([flag]);
    });

    it("takes back a lost one although its product is withdrawn", async () => {
      const order = newOrder({ firstSentAt: inDays(-1) });
      await office.updateProduct(product.id, { active: false });
      expect((await send(order)).status).toBe(201);
      expect(await office.flagsOf(order.id)).toContain("redelivered");
    });
  });

  describe("sync", () => {
    it("sends the rep's own territory, then only what changes", async () => {
      await office.addCustomer({ territoryId: south.id });
      const first = await pull();
      expect(first.changes.customers).toMatchObject([{ id: customer.id }]);
      expect(first.changes.users).toMatchObject([{ id: rep.id }]);
      expect(first.changes.settings).toHaveLength(1);

      await office.updateProduct(product.id, { active: false });
      const { changes, epoch } = await pull(first.cursor);
      expect(collections.flatMap((name) => changes[name])).toMatchObject([
        { id: product.id, active: false },
      ]);
      expect(epoch).toBe(first.epoch);
    });

    it("deletes a customer that moves away, and brings one that moves in with its history", async () => {
      const order = newOrder();
      await send(order);
      const ours = { token, cursor: (await pull()).cursor };
      ({ token } = (await signIn((await office.addRep({ territoryId: south.id })).email)).body);
      const { cursor } = await pull();
      await office.updateCustomer(customer.id, { territoryId: south.id });

      expect((await pull(cursor)).changes).toMatchObject({
        customers: [{ id: customer.id }],
        orders: [{ id: order.id }],
      });
      expect((await pullAll(transport, ours.token, ours.cursor)).deletions.customers).toEqual([
        customer.id,
      ]);
    });

    it("hides a deleted customer that has orders, and drops one that has none", async () => {
      const unused = await office.addCustomer({ territoryId: north.id });
      await send(newOrder());
      const { cursor } = await pull();
      for (const { id } of [customer, unused]) await office.deleteCustomer(id);
      expect(await pull(cursor)).toMatchObject({
        changes: { customers: [{ id: customer.id, deletedAt: expect.any(String) }] },
        deletions: { customers: [unused.id] },
      });
    });

    it("changes the epoch with the rep's territory", async () => {
      const { epoch, cursor } = await pull();
      await office.updateRep(rep.id, { territoryId: south.id });
      expect((await pull(cursor)).epoch).not.toBe(epoch);
    });
  });

  describe("other work", () => {
    it("takes back a customer whose upload is replayed after the rep has left its territory", async () => {
      const created = aCustomer();
      await post("/customers", created);
      await office.updateRep(rep.id, { territoryId: south.id });
      const { cursor } = await pull();
      await post("/customers", created);
      expect((await pull(cursor)).deletions.customers).toEqual([created.id]);
    });

    it("refuses answers that were never offered, and those to what it does not have", async () => {
      const about = { customerId: customer.id, updatedAt: inDays(0), submittedAt: inDays(0) };
      const [question, survey] = [await office.addQuestion(), await office.addSurvey()];
      const over = await office.addSurvey({ activeFrom: "2020-01-01", activeTo: "2020-01-31" });
      for (const [path, body] of [
        ["/profile-answers", { questionId: question.id, answer: "Never offered" }],
        ["/profile-answers", { questionId: randomUUID(), answer: "Large" }],
        ["/surveys", { id: randomUUID(), surveyId: survey.id, answers: { rating: 9 } }],
        ["/surveys", { id: randomUUID(), surveyId: over.id, answers: { rating: 3 } }],
        ["/surveys", { id: randomUUID(), surveyId: randomUUID(), answers: { rating: 3 } }],
      ]) {
        expect(await post(path, { ...about, ...body })).toMatchObject(
          refusal(422, "invalid_request"),
        );
      }
    });

    it("creates a customer once, in the rep's territory, unless its code is taken", async () => {
      const created = aCustomer({ territoryId: south.id });
      for (let tries = 0; tries < 2; tries++)
        expect((await post("/customers", created)).body).toEqual({ id: created.id });
      expect(
        (await office.customersIn(north.id)).filter(({ id }) => id === created.id),
      ).toHaveLength(1);
      expect(
        await post("/customers", aCustomer({ code: ` ${customer.code.toLowerCase()} ` })),
      ).toMatchObject(refusal(409, "code_in_use", { message: "Code in use" }));
    });

    it("lets the latest edit win, in its own fields, and counts a future one as now", async () => {
      await post("/customers", { ...customer, name: "Stale", updatedAt: inDays(-1) });
      await post("/customers", {
        ...customer,
        name: "Unedited",
        town: "York",
        editedFields: ["town"],
        updatedAt: inDays(1),
      });
      const [stored] = (await pull()).changes.customers;
      expect(stored).toMatchObject({ name: customer.name, town: "York" });
      expect(stored.updatedAt < inDays(0.01)).toBe(true);
    });

    it("stores a replayed call once, with the next call date that it has gained", async () => {
      const call = aCall({ customerId: customer.id });
      await post("/calls", call);
      expect((await post("/calls", { ...call, nextCallDate: "2099-01-01" })).body).toEqual({
        id: call.id,
      });
      expect((await pull()).changes.calls).toMatchObject([
        { id: call.id, userId: rep.id, nextCallDate: "2099-01-01" },
      ]);
    });

    it("lets the first response to a survey stand", async () => {
      const { id: surveyId } = await office.addSurvey();
      for (const rating of [2, 5]) {
        const response = {
          id: randomUUID(),
          surveyId,
          customerId: customer.id,
          answers: { rating },
          submittedAt: inDays(0),
        };
        expect((await post("/surveys", response)).body).toEqual({ id: response.id });
      }
      expect((await pull()).changes.surveyResponses).toMatchObject([{ answers: { rating: 2 } }]);
    });

    it("keeps the latest profile answer and the latest plan of a day", async () => {
      const key = { customerId: customer.id, questionId: (await office.addQuestion()).id };
      const date = inDays(0).slice(0, 10);
      const stop = { id: randomUUID(), customerId: customer.id, sequence: 1 };
      for (const [answer, stops, updatedAt] of [
        ["Large", [stop], inDays(-1)],
        ["Small", [], inDays(-2)],
      ]) {
        expect((await post("/profile-answers", { ...key, answer, updatedAt })).body).toEqual({
          id: `${key.customerId}:${key.questionId}`,
        });
        expect((await post("/journey", { date, stops, updatedAt })).body).toEqual({ id: date });
      }
      expect((await pull()).changes).toMatchObject({
        profileAnswers: [{ answer: "Large" }],
        journeys: [{ date, stops: [stop] }],
      });
    });
  });
});
