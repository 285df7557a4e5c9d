import { orderReference } from "@sales-crm/domain";

import { expectAccessible } from "../support/accessibility";
import { aLine, anOrder } from "../support/company";
import { button } from "../support/pad";
import { downloaded, openOrder, pick, rowsOf, signInToPanel } from "../support/panel";
import { expect, test } from "../support/tablet";

async function send(rep, customer, product, fields = {}) {
  const lines = [aLine(product, { cases: 2, splits: 5 })];
  return orderReference(
    (await rep.send(anOrder({ customerId: customer.id, lines, ...fields }))).id,
  );
}

test("orders appear without a reload, and the filters narrow the list and its export", async ({
  page,
  server,
  company,
}) => {
  const {
    office,
    rep,
    territory,
    customers,
    products: [product],
  } = company;
  const relief = await office.addRep(territory.id, { name: "Relief rep" });
  await signInToPanel(page, server.url, server.admin, "orders/");
  await expect(page.getByText("No orders yet")).toBeVisible();
  await expect(page.getByRole("region", { name: "Last sync" })).toContainText(/North rep/);

  const old = await send(rep, customers[0], product, { queuedAt: "2026-01-31T12:00:00.000Z" });
  const second = await send(rep, customers[1], product);
  const third = await send(relief, customers[1], product);
  const rows = rowsOf(page, "orders");
  await expect(rows).toContainText([third, second, old]);

  await pick(page, "Customer", customers[1].name);
  await expect(rows).toHaveCount(2);
  await pick(page, "Rep", "Relief rep");
  await expect(rows).toContainText([third]);
  await expect(rows).toHaveCount(1);
  await page.reload();
  await expect(rows).toHaveCount(1);
  const csv = await downloaded(page, "Export CSV");
  expect([old, second, third].filter((reference) => csv.includes(reference))).toEqual([third]);

  await page.goto(`${server.url}/admin/orders/`);
  await page.getByLabel("To", { exact: true }).fill("2026-01-31");
  await expect(rows).toHaveCount(1);
  await expect(rows).toContainText(["31 Jan 2026"]);
  await expect(rows).toContainText(["Received"]);
});

test("confirming many leaves out the flagged order, which shows both prices and prints alone", async ({
  page,
  server,
  company,
}) => {
  const {
    office,
    rep,
    customers,
    products: [product],
  } = company;
  await send(rep, customers[0], product);
  await send(rep, customers[1], product);
  await office.patch(`/office/products/${product.id}`, { casePrice: "26.00" });
  const flagged = await send(rep, customers[2], product, { note: "<b>Side door</b>" });
  await signInToPanel(page, server.url, server.admin, "orders/");

  await expect(rowsOf(page, "orders")).toHaveCount(3);
  await page.getByRole("checkbox", { name: "Select all on this page" }).check();
  await button(page, "Confirm 2 orders").click();
  await page.getByRole("radiogroup", { name: "Status" }).getByText("To confirm").click();
  await expect(rowsOf(page, "orders")).toHaveCount(1);

  const order = await openOrder(page, flagged);
  await expect(rowsOf(order, "Quoted and list prices")).toContainText(/£24\.00.*£26\.00.*\+£4\.00/);
  await expect(order).toContainText("<b>Side door</b>");
  await expectAccessible(page);

  await page.emulateMedia({ media: "print" });
  await expect(order.getByText("£60.50").last()).toBeVisible();
  await expect(button(order, "Confirm")).toBeHidden();
  await expect(page.locator("main table").first()).toBeHidden();
  await page.emulateMedia({ media: "screen" });

  await button(order, "Confirm").click();
  await expect(order).toContainText("Confirmed by");
  expect((await office.orders("status=accepted")).total).toBe(3);
});
