import { money } from "@sales-crm/domain";
import { expect, it, onTestFinished, vi } from "vitest";

import { signedInTablet } from "../../../testing";

async function tabletWith(products: number) {
  const signedIn = await signedInTablet({ products });
  onTestFinished(() => signedIn.tablet.close());
  return signedIn;
}

it("loads every product of a catalogue that takes several reads", async () => {
  const { engine, products } = await tabletWith(5_000);
  expect((await engine.products.load()).products).toEqual(products);
});

it("reads nothing again until a product changes", async () => {
  const { engine, tablet } = await tabletWith(3);
  const first = await engine.products.load();
  await tablet.sync();
  const query = vi.spyOn(tablet.disk, "rows");
  expect(await engine.products.load()).toBe(first);
  expect(query).not.toHaveBeenCalled();
});

it("follows a sync, and holds only what is sold", async () => {
  const { engine, tablet, server, products, customers } = await tabletWith(3);
  const [dearer, withdrawn, deleted] = products;
  await engine.products.load();
  const announced: unknown[] = [];
  engine.products.changes.subscribe((catalogue) => announced.push(catalogue));
  // A draft keeps the deleted product's row on the tablet.
  await tablet.draft(customers[0]!.id, [deleted!]);
  server.office.updateProduct(dearer!.id, { casePrice: money(2600) });
  server.office.updateProduct(withdrawn!.id, { active: false });
  server.office.deleteProduct(deleted!.id);
  await tablet.sync();

  const catalogue = await engine.products.load();
  expect(catalogue.products).toEqual([{ ...dearer, casePrice: 2600 }]);
  expect(announced).toEqual([catalogue]);
});

it("lets a Send through in the middle of a load", async () => {
  const { engine, tablet, products, customers } = await tabletWith(8_000);
  const draft = await tablet.draft(customers[0]!.id, [products[0]!]);
  const loading = engine.products.load();
  await engine.drafts.send(draft);
  expect(engine.products.catalogue).toBeNull();
  expect((await loading).products).toHaveLength(8_000);
});
