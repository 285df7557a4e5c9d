import { eq } from "drizzle-orm";
import { beforeAll, expect, it } from "vitest";

import { createCompany } from "../../../../../e2e/support/company";
import { describeServer } from "../../../testing/harness";
import { products } from "../../db/schema";

describeServer("a sync of many pages", (t) => {
  let company;
  beforeAll(async () => {
    company = await createCompany(t, {
      products: 9000,
      customers: 10,
      orders: 40,
      linesPerOrder: 300,
    });
  });

  async function pagesOf(afterFirst = async (_page) => {}) {
    const pages = [await company.rep.get("/sync")];
    await afterFirst(pages[0]);
    while (pages.at(-1).nextPage)
      pages.push(await company.rep.get(`/sync?page=${pages.at(-1).nextPage}`));
    return pages;
  }
  const productsIn = (pages) => pages.flatMap(({ changes }) => changes.products);

  it("sends every record once, in pages of bounded size under one cursor, history last", async () => {
    const pages = await pagesOf();

    expect(productsIn(pages)).toHaveLength(9000);
    expect(new Set(productsIn(pages).map(({ id }) => id)).size).toBe(9000);
    expect(pages.flatMap(({ changes }) => changes.orders)).toHaveLength(40);
    expect(new Set(pages.map(({ cursor }) => cursor)).size).toBe(1);
    expect(pages[1].changes.orders).toEqual([]);
    for (const { changes } of pages) {
      expect(changes.products.length).toBeLessThanOrEqual(5000);
      expect(changes.orders.flatMap(({ lines }) => lines).length).toBeLessThanOrEqual(10_300);
    }
  });

  it("gives the same page again for the same token", async () => {
    const [first, second] = await pagesOf();
    expect((await company.rep.get(`/sync?page=${first.nextPage}`)).changes).toEqual(second.changes);
  });

  it("skips nothing when records change between pages", async () => {
    const pages = await pagesOf(async ({ changes }) => {
      for (const { id } of changes.products.slice(0, 3))
        await t.office.delete(`/office/products/${id}`);
    });
    expect(new Set(productsIn(pages).map(({ id }) => id)).size).toBe(9000);
    expect((await company.rep.pull(pages[0].cursor)).deletions.products).toHaveLength(3);
  });

  it("misses no row when writers commit out of order during pulls", async () => {
    let { cursor, changes } = await company.rep.pull();
    const waiting = changes.products.slice(0, 200).map(({ id }) => id);
    const unseen = new Set(waiting);
    const writer = async (pause) => {
      for (let id; (id = waiting.pop());) {
        await t.database.write(async (tx, changedAt) => {
          await tx.update(products).set({ slideOrder: 1, changedAt }).where(eq(products.id, id));
          await tx.execute(`select pg_sleep(${pause / 1000})`);
        });
        await t.stranger.get("/health");
      }
    };

    let writing = true;
    const writers = Promise.all([0, 1, 3, 8, 20].map(writer)).finally(() => (writing = false));
    for (let last = false; !last;) {
      last = !writing;
      ({ cursor, changes } = await company.rep.pull(cursor));
      for (const { id } of changes.products) unseen.delete(id);
    }
    await writers;
    expect([...unseen]).toEqual([]);
  });
});
