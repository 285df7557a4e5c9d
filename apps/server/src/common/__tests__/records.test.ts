import { expect, it } from "vitest";

import { describeServer, newSale, pullAfter, refusal } from "../../../testing/harness";

describeServer("head office's records", (t) => {
  it("changes only the fields that a PATCH names", async () => {
    const product = await t.office.addProduct({
      description: "Kept",
      active: false,
      slideOrder: 4,
    });
    const patched = await t.office.patch(`/office/products/${product.id}`, { name: "Crème soda" });

    expect(patched).toEqual({
      ...product,
      name: "Crème soda",
      casePrice: "24.00",
      unitPrice: "2.50",
    });
    expect(await t.office.get("/office/products?search=creme")).toEqual({
      total: 1,
      items: [patched],
    });
  });

  it("refuses a SKU in use until its product is deleted", async () => {
    const [first, second] = [
      await t.office.addProduct({ sku: "ab1" }),
      await t.office.addProduct(),
    ];
    const takeSku = () =>
      t.office.request("PATCH", `/office/products/${second.id}`, { sku: "AB1" });

    expect(await takeSku()).toMatchObject(
      refusal(409, "code_in_use", { details: { fields: { sku: "SKU in use" } } }),
    );
    expect((await t.office.request("DELETE", `/office/products/${first.id}`)).status).toBe(204);
    expect((await takeSku()).status).toBe(200);
    for (const [method, body] of [["GET"], ["PATCH", {}], ["DELETE"]]) {
      expect(await t.office.request(method, `/office/products/${first.id}`, body)).toMatchObject(
        refusal(404, "not_found"),
      );
    }
  });

  it("deletes a territory only when it is empty", async () => {
    const { id } = await t.office.addTerritory("West");
    const customer = await t.office.addCustomer(id);
    await t.office.patch(`/office/territories/${id}`, { name: "Wales" });
    expect((await t.office.get("/office/territories?search=wal")).items).toEqual([
      { id, name: "Wales" },
    ]);

    expect(await t.office.request("DELETE", `/office/territories/${id}`)).toMatchObject(
      refusal(409, "in_use", { message: "This territory still has 1 customer to move first" }),
    );
    await t.office.patch(`/office/customers/${customer.id}`, { territoryId: t.territory.id });
    await t.office.delete(`/office/territories/${id}`);
    await expect(t.office.addCustomer(id)).rejects.toMatchObject({ status: 400 });
  });

  it("sends changed settings to tablets, and refuses an unknown time zone", async () => {
    const { changes } = await pullAfter(t.rep, () =>
      t.office.patch("/office/settings", { io83NextCallPrompt: true }),
    );
    expect(changes.settings).toEqual([await t.office.get("/office/settings")]);
    expect(changes.settings[0]).toMatchObject({
      io83NextCallPrompt: true,
      io69CalendarEnabled: false,
    });
    expect(
      await t.office.request("PATCH", "/office/settings", { timeZone: "Mars/Olympus" }),
    ).toMatchObject(refusal(400, "invalid_request"));
  });

  it("fixes the currency once there is an order", async () => {
    const setCurrency = (currency) => t.office.request("PATCH", "/office/settings", { currency });
    expect((await setCurrency("EUR")).status).toBe(200);
    await t.rep.send((await newSale(t)).order);

    expect(await setCurrency("USD")).toMatchObject(refusal(409, "in_use"));
    expect((await setCurrency("EUR")).status).toBe(200);
  });
});
