import { orderReference } from "@sales-crm/domain";

import { expectAccessible } from "../support/accessibility";
import { button, expectSaved, orderLines, sendOrder, shownTotal } from "../support/pad";
import { expect, test } from "../support/tablet";
import {
  answer,
  enterCases,
  outboxItem,
  saveCustomerForm,
  submitNewCustomer,
  takeOrder,
} from "../support/tablet-steps";

const ALL_SENT = "Everything has reached head office";

test("waiting work of every kind is counted and listed, and goes with no tap", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  await tablet.signIn(company.rep);
  await tablet.goOffline();
  await submitNewCustomer(tablet, { Name: "Corner Shop", Code: "N1" });
  await enterCases(page, [company.products[0]]);
  const orderId = await sendOrder(page);

  await expect(tablet.banner).toContainText("Offline – 2 items waiting");
  await tablet.banner.click();
  await expect(tablet.outboxBadge).toHaveText("2");
  await expect(outboxItem(page, "Customer N1")).toContainText(
    /\d+\sattempts?.*No connection to head office/,
  );
  await expect(outboxItem(page, orderReference(orderId))).toContainText(
    /Corner Shop.*(just\snow|min\sago).*as soon as head office has this new customer.*£24\.00.*Queued/,
  );
  await expectAccessible(page);

  await tablet.goOnline();
  await expect(page.getByText(ALL_SENT)).toBeVisible();
  await expect(tablet.banner).toBeHidden();
  await expect(tablet.outboxBadge).toBeHidden();
  expect((await company.office.order(orderId)).total).toBe(2400);
});

test("a draft is listed until it is resumed and sent, or discarded after asking", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const [kept, dropped] = company.customers;
  await tablet.signIn(company.rep);
  for (const { name } of [kept, dropped]) {
    await tablet.openCustomer(name);
    await enterCases(page, [company.products[0]]);
    await expectSaved(page);
  }

  await tablet.openTab("Outbox");
  await button(outboxItem(page, dropped.name), "Discard").click();
  await answer(page, "Discard");
  await expect(outboxItem(page, "Draft")).toHaveText([new RegExp(`${kept.name}1 line.*£24.00`)]);
  await button(page, "Resume").click();
  await expect(shownTotal(page)).toHaveText("£24.00");
  await sendOrder(page);
  await tablet.openTab("Outbox");
  await expect(page.getByText(ALL_SENT)).toBeVisible();
});

test.describe("an order for a product that was withdrawn meanwhile", () => {
  test.beforeEach(async ({ tablet, company }) => {
    const { office, customers, products } = company;
    await office.patch("/office/settings", { hqEmail: "orders@example.com" });
    await tablet.signIn(company.rep);
    await tablet.goOffline();
    await takeOrder(tablet, customers[0], products.slice(0, 2));
    await takeOrder(tablet, customers[1], products.slice(0, 1));
    await office.patch(`/office/products/${products[1].id}`, { active: false });
    await tablet.goOnline();
    await tablet.openTab("Outbox");
    await expect(tablet.page.getByRole("group")).toHaveText([/Failed/]);
  });

  test("fails in plain sight, holds nothing else back, and opens for editing", async ({
    tablet,
    company,
  }) => {
    const { page } = tablet;
    const item = outboxItem(page, company.customers[0].name);
    await expect(item.getByRole("alert")).toContainText(company.products[1].name);
    await expect(item).toContainText("orders@example.com");
    await expect(tablet.banner).toContainText("1 item failed");
    await expect(tablet.outboxBadge).toHaveText("1");
    expect((await company.office.orders()).total).toBe(1);
    await expectAccessible(page);

    await button(item, "Edit").click();
    await expect(orderLines(page)).toHaveCount(2);
    await tablet.openTab("Outbox");
    await expect(item).toContainText(/Head office refused this order.*Draft/);
  });

  for (const retry of ["Retry", "Retry all"]) {
    test(`goes on ${retry} once head office sells it again`, async ({ tablet, company }) => {
      await company.office.patch(`/office/products/${company.products[1].id}`, { active: true });
      await button(tablet.page, retry).click();
      await expect(tablet.page.getByText(ALL_SENT)).toBeVisible();
      expect((await company.office.orders()).total).toBe(2);
    });
  }

  test("is discarded only after asking", async ({ tablet, company }) => {
    const { page } = tablet;
    await button(page, "Discard").click();
    await expectAccessible(page);
    await page.keyboard.press("Shift+Tab");
    await expect(button(page.getByRole("dialog"), "Discard")).toBeFocused();
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toBeHidden();
    await button(page, "Discard").click();
    await answer(page, "Discard");
    await expect(page.getByText(ALL_SENT)).toBeVisible();
    expect((await company.office.orders()).total).toBe(1);
  });
});

test.describe("a new customer whose code only the server knew", () => {
  let existing, orderId;

  test.beforeEach(async ({ tablet, company }) => {
    const { page } = tablet;
    await tablet.signIn(company.rep);
    await tablet.goOffline();
    existing = await company.office.addCustomer(company.territory.id, {
      code: "N1",
      name: "Quay Stores",
    });
    await submitNewCustomer(tablet, { Name: "Corner Shop", Code: "n1" });
    await enterCases(page, [company.products[0]]);
    orderId = await sendOrder(page);
    await tablet.goOnline();
    await tablet.openTab("Outbox");
    await expect(page.getByRole("alert")).toHaveText("Code in use");
  });

  test("cannot be discarded with its order, and goes with a new code", async ({
    tablet,
    company,
  }) => {
    const { page } = tablet;
    await expect(button(page, "Discard")).toBeHidden();
    await button(page, "Change code").click();
    await saveCustomerForm(page, { Code: "N2" });
    await expect(page.getByText(ALL_SENT)).toBeVisible();
    const { customerId } = await company.office.order(orderId);
    expect(await company.office.get(`/office/customers/${customerId}`)).toMatchObject({
      code: "N2",
    });
  });

  test("gives its order to the existing customer", async ({ tablet, company }) => {
    await button(tablet.page, "Move orders to Quay Stores").click();
    await answer(tablet.page, "Move");
    await expect(tablet.page.getByText(ALL_SENT)).toBeVisible();
    expect((await company.office.order(orderId)).customerId).toBe(existing.id);
  });
});
