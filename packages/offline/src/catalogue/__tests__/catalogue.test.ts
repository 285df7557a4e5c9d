import { type Product, foldText } from "@sales-crm/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { aProduct } from "../../../testing";
import { Catalogue, entryFor } from "../catalogue";

const catalogueOf = (...products: Partial<Product>[]) =>
  new Catalogue(products.map((fields) => entryFor(aProduct(fields))));

const names = (products: readonly Product[]) => products.map(({ name }) => name);

describe("the catalogue", () => {
  it("is in slide order, then by name whatever its case or accents", () => {
    const catalogue = catalogueOf(
      { name: "Zest", slideOrder: 1 },
      { name: "fig", slideOrder: 2 },
      { name: "Grape", slideOrder: 2 },
      { name: "Éclair", slideOrder: 2 },
    );
    expect(names(catalogue.products)).toEqual(["Zest", "Éclair", "fig", "Grape"]);
  });

  it("lists each category once, by name", () => {
    const catalogue = catalogueOf(
      { name: "Still", category: "Water" },
      { name: "Milk", category: "dairy" },
      { name: "Sparkling", category: "Water" },
      { name: "Loose", category: null },
    );
    expect(catalogue.categories).toEqual(["dairy", "Water"]);
    expect(names(catalogue.inCategory("Water"))).toEqual(["Sparkling", "Still"]);
    expect(catalogue.inCategory("Gone")).toEqual([]);
  });

  it("knows which products only their SKU tells apart", () => {
    const catalogue = catalogueOf(
      { id: "a", name: "VODKA" },
      { id: "b", name: "Vodka" },
      { id: "c", name: "Vodka" },
      { id: "d", name: "Vodka mini" },
    );
    expect(["a", "b", "c", "d"].filter((id) => catalogue.sharesName(id))).toEqual(["a", "b", "c"]);
  });
});

describe("search", () => {
  const catalogue = catalogueOf(
    { name: "Blood orange soda", sku: "S-1", category: "Soft drinks" },
    { name: "Crème brûlée", sku: "D-7", category: "Dairy" },
    { name: "Orange juice 100", sku: "J-1001", category: "Juice" },
    { name: "Water", sku: "100", category: null },
  );

  it.each([
    ["juice orange", ["Orange juice 100"]],
    ["CREME brulee", ["Crème brûlée"]],
    ["wätér", ["Water"]],
    ["soft orange", ["Blood orange soda"]],
    ["d-7", ["Crème brûlée"]],
    [".*", []],
    ["null", []],
    ["drinks creme", []],
    ["drinkscreme", []],
  ])("finds “%s”", (query, expected) => {
    expect(names(catalogue.search(query))).toEqual(expected);
  });

  it("puts an exact SKU first, then names that start with the first word", () => {
    expect(names(catalogue.search(" 100 "))).toEqual(["Water", "Orange juice 100"]);
    expect(names(catalogue.search("orange"))).toEqual(["Orange juice 100", "Blood orange soda"]);
  });

  it("identifies a product by its SKU or as the only match, and never guesses", () => {
    expect(catalogue.identify("100")?.name).toBe("Water");
    expect(catalogue.identify("soda")?.name).toBe("Blood orange soda");
    expect(catalogue.identify("orange")).toBeUndefined();
    expect(catalogueOf({}).identify(" ")).toBeUndefined();
  });

  it("returns exactly the products that hold every word, each once", () => {
    const word = fc.string({ unit: fc.constantFrom(..."abÁé1"), minLength: 1, maxLength: 3 });
    const products = fc.array(fc.record({ name: word, sku: word, category: word }));
    fc.assert(
      fc.property(products, fc.array(word, { minLength: 1, maxLength: 2 }), (fields, words) => {
        const generated = catalogueOf(...fields);
        const expected = generated.products.filter(({ name, sku, category }) =>
          words.every((w) => [name, sku, category!].some((f) => foldText(f).includes(foldText(w)))),
        );
        const ids = (found: readonly Product[]) => found.map(({ id }) => id).sort();
        expect(ids(generated.search(words.join(" ")))).toEqual(ids(expected));
      }),
      { seed: 3 },
    );
  });
});
