import { collections } from "@sales-crm/domain";
import { expect, it } from "vitest";

import {
  DAY,
  aCall,
  aQuestion,
  aSurvey,
  describeServer,
  fromNow,
  newSale,
  pullAfter,
  refusal,
} from "../../../testing/harness";

const ids = (records) => records.map(({ id }) => id);

describeServer("GET /sync", (t) => {
  it("sends everything at first, with nothing secret", async () => {
    const { product, customer, order } = await newSale(t);
    await t.rep.send(order);
    const page = await t.rep.get("/sync");

    expect(Object.keys(page.changes)).toEqual(collections);
    expect(Object.keys(page.deletions)).toEqual(collections);
    expect(page.changes.users).toEqual([t.rep.user]);
    expect(page.changes.products).toEqual([{ ...product, casePrice: "24.00", unitPrice: "2.50" }]);
    expect(page.changes.customers).toEqual([{ ...customer, lastVisitAt: order.queuedAt }]);
    expect(page.changes).toMatchObject({
      settings: [{ currency: "GBP" }],
      territories: [t.territory],
      orders: [{ id: order.id, total: "24.00", lines: [{ lineTotal: "24.00" }] }],
    });
  });

  it("answers a sync with nothing new in under 1 kB, and notes when it was", async () => {
    const { cursor } = await t.rep.pull();
    const page = await t.rep.get(`/sync?since=${cursor}`);

    expect(Object.values(page.changes).flat()).toEqual([]);
    expect(page.nextPage).toBeNull();
    expect(page.cursor > cursor).toBe(true);
    expect(JSON.stringify(page).length).toBeLessThan(1000);
    expect((await t.office.get(`/office/users/${t.rep.user.id}`)).lastSyncAt).toBe(page.cursor);
  });

  it("keeps a territory's customers and history from other reps", async () => {
    const { customer, order } = await newSale(t);
    await t.rep.send(order);
    await t.rep.post("/calls", aCall({ customerId: customer.id }));
    await t.rep.post("/journey", {
      date: fromNow(0).slice(0, 10),
      updatedAt: fromNow(0),
      stops: [],
    });

    for (const territoryId of [(await t.office.addTerritory("South")).id, null]) {
      const { changes } = await (await t.office.addRep(territoryId)).pull();
      expect(changes).toMatchObject({ customers: [], orders: [], calls: [], journeys: [] });
      expect(changes.products).not.toEqual([]);
    }
  });

  it("sends a moved customer as a deletion to one rep, and with its history to the other", async () => {
    const { customer, order } = await newSale(t);
    const customerId = customer.id;
    const question = await t.office.post("/office/profile-questions", aQuestion());
    const survey = await t.office.post("/office/surveys", aSurvey());
    await t.rep.send(order);
    await t.rep.post("/calls", aCall({ customerId }));
    await t.rep.post("/profile-answers", {
      customerId,
      questionId: question.id,
      answer: "Small",
      updatedAt: fromNow(0),
    });
    await t.rep.post("/surveys", {
      id: order.id,
      customerId,
      surveyId: survey.id,
      answers: { rating: 4 },
      submittedAt: fromNow(0),
    });
    const east = await t.office.addTerritory("East");
    const eastRep = await t.office.addRep(east.id);
    const { cursor } = await eastRep.pull();

    const left = await pullAfter(t.rep, () =>
      t.office.patch(`/office/customers/${customerId}`, { territoryId: east.id }),
    );

    expect(left.deletions.customers).toEqual([customerId]);
    expect(left.changes).toMatchObject({
      customers: [],
      orders: [{ id: order.id }],
      profileAnswers: [],
    });
    const history = [{ customerId }];
    expect((await eastRep.pull(cursor)).changes).toMatchObject({
      customers: [{ id: customerId }],
      orders: history,
      calls: history,
      profileAnswers: history,
      surveyResponses: history,
    });
  });

  it("sends what was deleted as ids, and what was withdrawn or hidden as changes", async () => {
    const [sold, unsold] = [await newSale(t), await newSale(t)];
    const question = await t.office.post("/office/profile-questions", aQuestion());
    const survey = await t.office.post("/office/surveys", aSurvey());
    await t.rep.send(sold.order);

    const { changes, deletions } = await pullAfter(t.rep, async () => {
      await t.office.patch(`/office/products/${sold.product.id}`, { active: false });
      await t.office.delete(`/office/products/${unsold.product.id}`);
      await t.office.delete(`/office/customers/${sold.customer.id}`);
      await t.office.delete(`/office/customers/${unsold.customer.id}`);
      await t.office.delete(`/office/profile-questions/${question.id}`);
      await t.office.delete(`/office/surveys/${survey.id}`);
    });

    expect(changes.products).toMatchObject([{ id: sold.product.id, active: false }]);
    expect(changes.customers).toMatchObject([
      { id: sold.customer.id, deletedAt: expect.any(String) },
    ]);
    expect(deletions).toMatchObject({
      products: [unsold.product.id],
      customers: [unsold.customer.id],
      profileQuestions: [question.id],
      surveys: [survey.id],
    });
  });

  it("leaves out old history, but not the news that an old order was confirmed", async () => {
    const recent = (await newSale(t, { queuedAt: fromNow(-365 * DAY) })).order;
    const old = (await newSale(t, { queuedAt: fromNow(-500 * DAY) })).order;
    await Promise.all([t.rep.send(recent), t.rep.send(old)]);

    const first = ids((await t.rep.pull()).changes.orders);
    expect(first).toContain(recent.id);
    expect(first).not.toContain(old.id);
    const { changes } = await pullAfter(t.rep, () => t.office.accept(old.id));
    expect(changes.orders).toMatchObject([{ id: old.id, status: "accepted" }]);
  });

  it("has a new epoch after each change of the rep's territory, and after no other", async () => {
    const rep = await t.office.addRep(t.territory.id);
    const epochs = [];
    for (const patch of [
      {},
      { name: "Renamed", territoryId: t.territory.id },
      { territoryId: null },
      { territoryId: t.territory.id },
    ]) {
      await t.office.patch(`/office/users/${rep.user.id}`, patch);
      epochs.push((await rep.pull()).epoch);
    }
    expect(epochs[1]).toBe(epochs[0]);
    expect(new Set(epochs).size).toBe(3);
  });

  it("refuses a cursor or page that it did not give out", async () => {
    expect(await t.rep.request("GET", "/sync?since=yesterday")).toMatchObject(
      refusal(400, "invalid_request"),
    );
    expect(await t.rep.request("GET", "/sync?page=7")).toMatchObject(
      refusal(400, "invalid_request"),
    );
  });
});
