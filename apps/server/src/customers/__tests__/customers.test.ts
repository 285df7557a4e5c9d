import { CODE_IN_USE } from "@sales-crm/domain";
import { expect, it } from "vitest";

import {
  DAY,
  aCustomer,
  describeServer,
  fromNow,
  newSale,
  pullAfter,
  refusal,
} from "../../../testing/harness";

describeServer("customers", (t) => {
  const stored = ({ id }) => t.office.get(`/office/customers/${id}`);
  const upload = (customer, rep = t.rep) => rep.request("POST", "/customers", customer);
  const codeInUse = refusal(409, "code_in_use", {
    message: CODE_IN_USE,
    details: { fields: { code: CODE_IN_USE } },
  });

  it("puts a rep's new customer in the rep's territory, once however often it is posted", async () => {
    const customer = aCustomer();
    const answers = await Promise.all([upload(customer), upload(customer), upload(customer)]);

    expect(answers).toMatchObject(Array(3).fill({ status: 200, body: { id: customer.id } }));
    expect(await stored(customer)).toEqual({
      ...customer,
      territoryId: t.territory.id,
      territoryName: "North",
    });
    expect(await upload(aCustomer(), await t.office.addRep(null))).toMatchObject(
      refusal(403, "forbidden"),
    );
  });

  it("refuses a code in use whatever its case and outer spaces, but not its leading zeros", async () => {
    const { territoryId } = await t.office.addCustomer(t.territory.id, { code: "007a" });

    expect(await upload(aCustomer({ code: " 007A " }))).toMatchObject(codeInUse);
    expect(
      await t.office.request("POST", "/office/customers", aCustomer({ code: "007A", territoryId })),
    ).toMatchObject(codeInUse);
    expect((await upload(aCustomer({ code: "7a" }))).status).toBe(200);
  });

  it("lets the latest edit win, and sends the winner to the tablet that lost", async () => {
    const customer = await t.office.addCustomer(t.territory.id);
    const { changes } = await pullAfter(t.rep, () =>
      t.rep.post("/customers", { ...customer, name: "Older", updatedAt: fromNow(-DAY) }),
    );
    expect(changes.customers).toEqual([customer]);

    await upload({ ...customer, name: "Newer", updatedAt: fromNow(1000) });
    expect((await stored(customer)).name).toBe("Newer");
  });

  it("lets head office's later edit beat a fast clock, also when that edit is replayed", async () => {
    const customer = await t.office.addCustomer(t.territory.id);
    const edit = { ...customer, name: "From the future", updatedAt: fromNow(DAY) };
    await upload(edit);
    expect((await stored(customer)).updatedAt < fromNow(60_000)).toBe(true);

    await t.office.patch(`/office/customers/${customer.id}`, { name: "Head office's" });
    expect((await upload(edit)).status).toBe(200);
    expect((await stored(customer)).name).toBe("Head office's");
  });

  it("takes only the edited fields, and never the territory or the last visit", async () => {
    const customer = await t.office.addCustomer(t.territory.id);
    const south = await t.office.addTerritory("South");
    await t.office.patch(`/office/customers/${customer.id}`, { town: "York" });
    const edit = {
      ...customer,
      nextCallDate: "2030-01-01",
      territoryId: south.id,
      lastVisitAt: fromNow(0),
      updatedAt: fromNow(1000),
    };

    await upload({ ...edit, editedFields: [] });
    expect((await stored(customer)).nextCallDate).toBeNull();
    await upload({ ...edit, editedFields: ["nextCallDate"] });
    expect(await stored(customer)).toMatchObject({ town: "York", nextCallDate: "2030-01-01" });
    await upload(edit);
    expect(await stored(customer)).toMatchObject({
      town: "Leeds",
      territoryId: t.territory.id,
      lastVisitAt: null,
    });
  });

  it("frees the code of a deleted customer, but not of one hidden with its orders", async () => {
    const [sold, unsold] = [await newSale(t), await newSale(t)];
    await t.rep.send(sold.order);
    for (const { customer } of [sold, unsold])
      await upload({ ...customer, deletedAt: fromNow(0), updatedAt: fromNow(1000) });

    expect((await t.office.request("GET", `/office/customers/${sold.customer.id}`)).status).toBe(
      404,
    );
    expect(await upload(aCustomer({ code: sold.customer.code }))).toMatchObject(codeInUse);
    expect((await upload(aCustomer({ code: unsold.customer.code }))).status).toBe(200);
  });

  it("turns a deleted customer into a hidden one when its order arrives, even if its code was taken", async () => {
    const { customer, order } = await newSale(t);
    await t.office.delete(`/office/customers/${customer.id}`);
    await t.office.addCustomer(t.territory.id, { code: customer.code });

    const { changes } = await pullAfter(t.rep, () => t.rep.send(order));
    expect(changes.customers).toMatchObject([{ id: customer.id, deletedAt: expect.any(String) }]);
    expect((await upload({ ...changes.customers[0], updatedAt: fromNow(1000) })).status).toBe(200);
  });

  it("searches head office's list by code, name and town, within a territory", async () => {
    const west = await t.office.addTerritory("West");
    const { id } = await t.office.addCustomer(west.id, {
      code: "W1",
      name: "Épicerie",
      town: "Bath",
    });
    const search = (query) => t.office.get(`/office/customers?${query}`);

    expect(await search("search=bath EPIC w1")).toMatchObject({
      total: 1,
      items: [{ id, territoryName: "West" }],
    });
    expect((await search(`search=bath&territoryId=${t.territory.id}`)).total).toBe(0);
  });
});
