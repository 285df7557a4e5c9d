import { orderReference } from "@sales-crm/domain";

import {
  addCase,
  button,
  enterLine,
  expectSaved,
  openPad,
  orderLines,
  orderStatus,
  sendOrder,
  shownTotal,
} from "../support/pad";
import { expect, test } from "../support/tablet";
import { answer, signInToPad } from "../support/tablet-steps";

test("a draft outlives a killed browser, resumes from its customer, and is discarded only after asking", async ({
  tablet,
  company,
}) => {
  const [customer] = company.customers;
  await signInToPad(tablet, company);
  await enterLine(tablet.page, { sku: "P000001", cases: 2, splits: 5 });
  await tablet.page.getByRole("textbox", { name: "Note for head office" }).fill("Side door");
  await expectSaved(tablet.page);

  await tablet.kill();
  const { page } = tablet;
  await tablet.openCustomer(customer.name);
  await openPad(page);
  await expect(shownTotal(page)).toHaveText("£60.50");
  await expect(page.getByRole("textbox", { name: "Note for head office" })).toHaveValue(
    "Side door",
  );

  await button(page, "Discard draft").click();
  await answer(page, "Keep it");
  await button(page, "Save draft").click();
  await openPad(page);
  await button(page, "Discard draft").click();
  await answer(page, "Discard");
  await openPad(page);
  await expect(shownTotal(page)).toHaveText("£0.00");
});

test("a sync points out a new price and a withdrawn product, and changes nothing by itself", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const [dearer, withdrawn] = company.products;
  await signInToPad(tablet, company);
  await enterLine(page, { sku: dearer.sku, cases: 2, splits: 5 });
  await enterLine(page, { sku: withdrawn.sku, cases: 1 });
  await company.office.patch(`/office/products/${dearer.id}`, { casePrice: "26.00" });
  await company.office.patch(`/office/products/${withdrawn.id}`, { active: false });
  await tablet.goOffline();
  await tablet.goOnline();

  await expect(orderLines(page, dearer.name)).toContainText("Now £26.00 a case of 12");
  await expect(button(page, "Send")).toBeDisabled();
  await expect(page.getByRole("button", { name: /Show the line$/ })).toContainText(
    `${withdrawn.name}: No longer sold`,
  );
  await button(page, `Remove: ${withdrawn.name}`).click();
  await expect(shownTotal(page)).toHaveText("£60.50");
  await expect(button(page, "Send")).toBeEnabled();
  await button(page, `Use new price: ${dearer.name}`).click();
  await expect(shownTotal(page)).toHaveText("£64.50");
});

test("a refused order says why, and goes back to the pad with its line marked", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const [dearer, withdrawn] = company.products;
  await signInToPad(tablet, company);
  await tablet.goOffline();
  await enterLine(page, { sku: dearer.sku, cases: 2, splits: 5 });
  await enterLine(page, { sku: withdrawn.sku, cases: 1 });
  const id = await sendOrder(page);
  await expect(page.getByText("Waiting on this tablet", { exact: true })).toBeVisible();
  await expect(page.getByText(orderReference(id)).first()).toBeVisible();

  await company.office.patch(`/office/products/${dearer.id}`, { casePrice: "26.00" });
  await company.office.patch(`/office/products/${withdrawn.id}`, { active: false });
  await tablet.goOnline();
  await expect(orderStatus(page)).toContainText("Failed");
  await button(page, "Edit order").click();
  await button(page, `Remove: ${withdrawn.name}`).click();

  expect(await sendOrder(page)).toBe(id);
  await expect(page.getByText("Received by head office", { exact: true })).toBeVisible();
  expect(await company.office.order(id)).toMatchObject({
    total: 6050,
    flags: [{ difference: 400 }],
  });
});

test("a browser killed straight after a double tap on Send still delivers one whole order", async ({
  tablet,
  company,
}) => {
  await signInToPad(tablet, company);
  await tablet.goOffline();
  const names = company.products
    .map(({ name }) => name)
    .sort()
    .slice(0, 4);
  for (const name of names) await addCase(tablet.page, name);
  await button(tablet.page, "Send").dblclick();
  await tablet.page.waitForURL(/\/orders\//);

  await tablet.kill();
  await expect(tablet.outboxBadge).toHaveText("1");
  await tablet.goOnline();
  await expect(tablet.outboxBadge).toBeHidden({ timeout: 90_000 });
  const { items } = await company.office.orders();
  expect(items).toHaveLength(1);
  expect((await company.office.order(items[0].id)).lines.map(({ name }) => name)).toEqual(names);
});
