import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { formatMoney, orderReference } from "@sales-crm/domain";

import { customersCsv, productsCsv } from "../support/company";
import { Office } from "../support/office";
import {
  addCase,
  enterLine,
  expectSaved,
  openPad,
  orderLines,
  orderStatus,
  productSearch,
  sendOrder,
  shownTotal,
} from "../support/pad";
import { confirmOrder, rowsOf, signInToPanel } from "../support/panel";
import { expect, test } from "../support/tablet";

const PRODUCTS = 8320;
const SHOPS = 2569;

const realFile = (name) => readFile(join(process.env.REAL_DATA, name));

const companies = {
  "generated data": async () => ({
    products: { file: productsCsv(PRODUCTS) },
    shops: { file: customersCsv(SHOPS) },
  }),
  ...(process.env.REAL_DATA && {
    "Iowa's catalogue and shops": async () => ({
      products: {
        file: await realFile("iowa-products.csv"),
        columns: {
          sku: "Item Number",
          name: "Item Description",
          category: "Category Name",
          caseSize: "Pack",
          casePrice: "State Case Cost",
          unitPrice: "State Bottle Cost",
        },
      },
      shops: {
        file: await realFile("iowa-stores.csv"),
        columns: {
          code: "Store",
          name: "Name",
          address1: "Address",
          town: "City",
          postcode: "Zip Code",
        },
      },
    }),
  }),
};

for (const [name, load] of Object.entries(companies)) {
  test(`an order taken offline reaches head office once, on ${name}`, async ({
    server,
    tablet,
    page: panel,
  }) => {
    test.slow();
    const office = await Office.signIn(server);
    const { id: territoryId } = await office.addTerritory();
    const rep = await office.addRep(territoryId);

    await test.step("head office imports its products and shops", async () => {
      const { products, shops } = await load();
      expect(await office.importFile("products", products.file, products)).toMatchObject({
        created: PRODUCTS,
        problems: [],
      });
      expect(
        await office.importFile("customers", shops.file, { ...shops, territoryId }),
      ).toMatchObject({ created: SHOPS, problems: [] });
    });

    const { changes } = await rep.pull();
    const shop = changes.customers.find(({ code }) => code === "010261" || code === "C001000");
    const [first, second] = changes.products
      .filter(({ caseSize }) => caseSize >= 6)
      .sort((a, b) => a.sku.localeCompare(b.sku));
    const total = formatMoney(2 * first.casePrice + 5 * first.unitPrice + second.casePrice, "GBP");

    await test.step("the rep starts an order with no signal", async () => {
      await tablet.signIn(rep);
      await tablet.goOffline();
      await tablet.openCustomer(shop.code);
      await openPad(tablet.page);
      await productSearch(tablet.page).fill(second.sku);
      await addCase(tablet.page, second.name);
      await enterLine(tablet.page, { sku: first.sku, cases: 2, splits: 5 });
      await expectSaved(tablet.page);
    });

    await test.step("the draft survives a reload", async () => {
      await tablet.page.reload();
      await expect(orderLines(tablet.page)).toHaveCount(2);
      await enterLine(tablet.page, { sku: first.sku, cases: 1, lineType: "distribution" });
      await expect(orderLines(tablet.page)).toHaveCount(3);
      await expect(shownTotal(tablet.page)).toHaveText(total);
    });

    const id = await sendOrder(tablet.page);

    await test.step("it is queued, and still is after a restart", async () => {
      await expect(orderStatus(tablet.page)).toContainText("Queued");
      await tablet.openTab("Outbox");
      await expect(tablet.outboxBadge).toHaveText("1");
      await tablet.restart(`/orders/${id}`);
      await expect(orderStatus(tablet.page)).toContainText("Queued");
      await expect(tablet.banner).toContainText("Offline – 1 item waiting");
      expect((await office.orders()).total).toBe(0);
    });

    await test.step("it goes with no tap when the signal returns", async () => {
      await tablet.goOnline();
      await expect(orderStatus(tablet.page)).toContainText("Sent", { timeout: 90_000 });
    });

    await test.step("head office sees it once, at the same total, and confirms it", async () => {
      await signInToPanel(panel, server.url, server.admin, "orders/");
      await expect(rowsOf(panel, "orders")).toHaveCount(1);
      await expect(rowsOf(panel, "orders")).toContainText(total);
      await confirmOrder(panel, orderReference(id));
      expect((await office.order(id)).lines).toMatchObject([
        { sku: second.sku, lineType: "sale", cases: 1, splits: 0 },
        { sku: first.sku, lineType: "sale", cases: 2, splits: 5 },
        { sku: first.sku, lineType: "distribution", cases: 1, lineTotal: 0 },
      ]);
    });

    await expect(orderStatus(tablet.page)).toContainText("Accepted", { timeout: 90_000 });
  });
}
