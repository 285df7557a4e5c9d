import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { moneyFromText, priceLine } from "@sales-crm/domain";
import Papa from "papaparse";
import { expect, it } from "vitest";

import { productsCsv } from "../../../../../e2e/support/company";
import { describeServer, fileForm, newSale, pullAfter, refusal } from "../../../testing/harness";

const HEADER = "SKU,Name,Case size,Case price,Unit price";

describeServer("imports", (t) => {
  const post = (kind, lines, fields) =>
    t.office.request(
      "POST",
      `/office/imports/${kind}`,
      fileForm("file.csv", lines.join("\n"), fields),
    );
  const stored = async (search) => (await t.office.get(`/office/products?search=${search}`)).items;

  it("creates once, and sends tablets nothing the second time", async () => {
    const file = [HEADER, "00123,Orange juice,12,24.00,2.50"];
    expect((await post("products", file)).body).toMatchObject({ created: 1, updated: 0 });
    const { changes } = await pullAfter(t.rep, async () => {
      expect((await post("products", file)).body).toMatchObject({
        created: 0,
        updated: 0,
        unchanged: 1,
      });
    });
    expect(changes.products).toEqual([]);
    expect(await stored("00123")).toMatchObject([{ sku: "00123", casePrice: "24.00" }]);
  });

  it("previews a price list without storing it, then changes only its columns", async () => {
    const product = await t.office.addProduct({ sku: "Tea-1", description: "Loose leaf" });
    const file = ["Ref;Trade", " tea-1 ;26,00"];
    const columns = JSON.stringify({ sku: "Ref", casePrice: "Trade" });
    expect((await post("products", file, { columns, dryRun: "true" })).body.preview).toMatchObject([
      { row: 2, action: "update", changes: [{ field: "casePrice", from: "24.00", to: "26.00" }] },
    ]);
    expect(await stored("Tea-1")).toMatchObject([{ casePrice: "24.00" }]);

    const { changes } = await pullAfter(t.rep, () => post("products", file, { columns }));
    expect(changes.products).toEqual([{ ...product, casePrice: 2600 }]);
  });

  const DESCRIBED = "Code,Description,Pack,Case cost,Unit cost";

  it("takes Description for the name in a price list that has no other, month after month", async () => {
    const rows = ["D-1,Oats,6,9.00,1.50", "D-2,Rye,6,9.00,1.50", "D-3,Barly,6,9.00,1.50"];
    expect((await post("products", [DESCRIBED, ...rows])).body.created).toBe(3);
    await post("products", [DESCRIBED, ...rows.with(2, "D-3,Barley,6,9.50,1.50")]);
    expect(await stored("D-3")).toMatchObject([{ name: "Barley", description: "" }]);
  });

  it("never renames products after their descriptions", async () => {
    await t.office.addProduct({ sku: "N-1", name: "Assam" });
    await post("products", [DESCRIBED, "N-1,A strong and malty tea,12,26.00,2.50"]);
    expect(await stored("N-1")).toMatchObject([
      { name: "Assam", description: "A strong and malty tea", casePrice: "26.00" },
    ]);
  });

  it("stores nothing of a file with a problem, unless told to skip those rows", async () => {
    const file = [HEADER, "GOOD-1,Sound,6,9.00,1.50", "BAD-1,Broken,0,9.00,1.50"];
    const answer = await post("products", file);
    expect(answer).toMatchObject(refusal(422, "import_problems"));
    expect(answer.body.problems).toEqual([
      { row: 3, message: expect.stringContaining("Case size") },
    ]);
    expect(await stored("GOOD-1")).toEqual([]);

    expect(await post("products", file, { skipProblems: "true" })).toMatchObject({
      status: 200,
      body: { created: 1 },
    });
    expect(await stored("GOOD-1")).toHaveLength(1);
  });

  it("gives new customers the territory, and leaves the others in theirs", async () => {
    const south = await t.office.addTerritory("South");
    const old = await t.office.addCustomer(t.territory.id, { code: "OLD" });
    const file = ["Code,Name", "old,Renamed", "NEW,Newcomer"];
    expect(await post("customers", file)).toMatchObject(refusal(400, "invalid_request"));
    await post("customers", file, { territoryId: south.id });

    expect(await t.office.get(`/office/customers/${old.id}`)).toMatchObject({
      name: "Renamed",
      territoryId: t.territory.id,
    });
    expect((await t.office.get(`/office/customers?territoryId=${south.id}`)).items).toMatchObject([
      { code: "NEW" },
    ]);
  });

  it("takes an order and a pull in the middle of a large import, and misses no row", async () => {
    const { order } = await newSale(t);
    const before = await t.rep.pull();
    const importing = post("products", [productsCsv(20_000)], { progressId: "large" });
    const progress = () => t.office.get("/office/imports/progress/large");
    await expect
      .poll(async () => (await progress()).done, { interval: 5, timeout: 60_000 })
      .toBeGreaterThan(0);
    await t.rep.send(order);
    expect((await progress()).total).toBe(20_000);
    const during = await t.rep.pull(before.cursor);

    expect((await importing).body.created).toBe(20_000);
    const after = await t.rep.pull(during.cursor);
    const skus = [during, after].flatMap(({ changes }) => changes.products.map(({ sku }) => sku));
    expect(new Set(skus).size).toBe(20_000);
  }, 120_000);
});

if (process.env.REAL_DATA) {
  const real = (name) => readFile(join(process.env.REAL_DATA, name));

  describeServer("imports of real files, by their own headers", (t) => {
    const importCustomers = async (name) =>
      t.office.request(
        "POST",
        "/office/imports/customers",
        fileForm(name, await real(name), { territoryId: t.territory.id }),
      );

    it("Iowa's products", async () => {
      const { changes } = await pullAfter(t.rep, async () =>
        t.office.importFile("products", await real("iowa-products.csv")),
      );
      const { products } = changes;
      const names = products.map(({ name }) => name).sort();
      const shared = new Set(names.filter((name, index) => name === names[index + 1]));
      expect(products).toHaveLength(8320);
      expect(products.filter((p) => p.casePrice !== p.caseSize * p.unitPrice)).toHaveLength(161);
      expect(products.filter(({ caseSize }) => caseSize === 1)).toHaveLength(212);
      expect(shared.size).toBe(953);
    }, 120_000);

    it("Iowa's shops, with their leading zeros", async () => {
      const { changes } = await pullAfter(t.rep, () => importCustomers("iowa-stores.csv"));
      expect(changes.customers).toHaveLength(2569);
      expect(changes.customers.filter(({ code }) => code.startsWith("0"))).toHaveLength(338);
    });

    it("Northwind's broken customers, of which 24 are named", async () => {
      const { status, body } = await importCustomers("northwind-customers-broken.csv");
      expect([status, body.problems.length, body.created]).toEqual([422, 24, 67]);
    });

    it("Northwind's customers, with their accents and the word NULL", async () => {
      const { changes } = await pullAfter(t.rep, () => importCustomers("northwind-customers.csv"));
      expect(changes.customers).toHaveLength(91);
      expect(changes.customers).toContainEqual(
        expect.objectContaining({ code: "ANATR", town: "México D.F.", postcode: "05021" }),
      );
      expect(changes.customers).toContainEqual(expect.objectContaining({ postcode: "NULL" }));
    });
  });

  it("prices Iowa's sales as published, but for the 13 that are wrong at the source", async () => {
    const { data } = Papa.parse(String(await real("iowa-sales.csv")), {
      header: true,
      skipEmptyLines: true,
    });
    const amount = (text) => moneyFromText(Number(text).toFixed(2));
    const matches = data.filter(
      ({ pack, bottles_sold: bottles, state_bottle_retail: price, sale_dollars: total }) => {
        const quantity = { cases: Math.floor(bottles / pack), splits: bottles % pack };
        const terms = { casePrice: amount(price) * pack, unitPrice: amount(price) };
        return priceLine({ lineType: "sale", ...quantity, ...terms }) === amount(total);
      },
    );
    expect([data.length, matches.length]).toEqual([999, 986]);
  });
}
