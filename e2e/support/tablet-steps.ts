import type { Customer, Product } from "@sales-crm/domain";
import { type Locator, type Page, expect } from "@playwright/test";

import type { Company } from "./company";
import { addCase, button, choice, openPad, sendOrder } from "./pad";
import type { Tablet } from "./tablet-browser";

/** From Customer Detail: one case of each product, not yet sent. */
export async function enterCases(page: Page, products: Product[]): Promise<void> {
  await openPad(page);
  await choice(page, "All").click();
  for (const { name } of products) await addCase(page, name);
}

/** From any screen to the order's confirmation. Returns its id. */
export async function takeOrder(
  tablet: Tablet,
  { name }: Pick<Customer, "name">,
  products: Product[],
): Promise<string> {
  await tablet.openCustomer(name);
  await enterCases(tablet.page, products);
  return sendOrder(tablet.page);
}

/** From any screen. It presses Save, whether or not the form takes it. */
export async function submitNewCustomer(
  tablet: Tablet,
  fields: Record<string, string>,
): Promise<void> {
  await tablet.openTab("Customers");
  await button(tablet.page, "New customer").click();
  await saveCustomerForm(tablet.page, fields);
}

export async function saveCustomerForm(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(fields)) {
    await page.getByRole("textbox", { name, exact: true }).fill(value);
  }
  await button(page, "Save").click();
}

export async function signOut(tablet: Tablet): Promise<void> {
  await tablet.openTab("Settings");
  await button(tablet.page, "Sign out").click();
  await answer(tablet.page, "Sign out");
  await expect(button(tablet.page, "Sign in")).toBeVisible();
}

/** Presses a button of the open dialog. */
export const answer = (page: Page, label: string): Promise<void> =>
  button(page.getByRole("dialog"), label).click();

/** A card of the Outbox, by any of its text. */
export const outboxItem = (page: Page, text: string | RegExp): Locator =>
  page.getByRole("group").filter({ hasText: text });

/** From Sign-in to the order pad of the company's first customer. */
export async function signInToPad(tablet: Tablet, { rep, customers }: Company): Promise<void> {
  await tablet.signIn(rep);
  await tablet.openCustomer(customers[0]!.name);
  await openPad(tablet.page);
}
