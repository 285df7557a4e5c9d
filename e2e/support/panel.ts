import { readFile } from "node:fs/promises";

import { type Locator, type Page, expect } from "@playwright/test";

interface Account {
  email: string;
  password: string;
}

export async function submitPanelSignIn(page: Page, { email, password }: Account): Promise<void> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}

/** Opens the admin panel at `path`, such as "orders/", and signs in there. */
export async function signInToPanel(
  page: Page,
  serverUrl: string,
  admin: Account,
  path = "",
): Promise<void> {
  await page.goto(`${serverUrl}/admin/${path}`);
  await submitPanelSignIn(page, admin);
  await expect(page.getByRole("button", { name: /^(Sign out|Menu)$/ })).toBeVisible();
}

/** Follows a link of the sidebar, such as "Products". */
export async function openSection(page: Page, title: string): Promise<void> {
  await page
    .getByRole("navigation", { name: "Sections" })
    .getByRole("link", { name: title })
    .click();
  await expect(page.getByRole("heading", { level: 1, name: title })).toBeVisible();
}

/** The rows under the header of the table with this name, such as "orders". */
export const rowsOf = (scope: Page | Locator, table: string): Locator =>
  scope.getByRole("table", { name: table, exact: true }).locator("tbody tr");

/** From the list of orders, by its reference or its customer's name. Returns its dialog. */
export async function openOrder(page: Page, text: string): Promise<Locator> {
  await rowsOf(page, "orders").filter({ hasText: text }).getByRole("button").click();
  return page.getByRole("dialog", { name: /^Order / });
}

/** Opens an order from the list, confirms it and closes it. */
export async function confirmOrder(page: Page, text: string): Promise<void> {
  const order = await openOrder(page, text);
  await order.getByRole("button", { name: "Confirm" }).click();
  await order.getByRole("button", { name: "Done" }).click();
}

/** Types into text fields, by their exact labels. */
export async function fillIn(scope: Page | Locator, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await scope
      .getByLabel(label, { exact: true })
      .locator("xpath=self::input|self::textarea")
      .fill(value);
  }
}

/** Chooses a record in a picker, by searching for its name. */
export async function pick(scope: Page | Locator, label: string, name: string): Promise<void> {
  await scope.getByRole("combobox", { name: label, exact: true }).fill(name);
  await scope.getByRole("listbox").getByRole("option", { name }).first().click();
}

/** Presses Save in the open form, and waits until it has closed. */
export async function saveRecord(page: Page): Promise<void> {
  await page.getByRole("dialog").getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export const csvFile = (
  name: string,
  lines: string[],
): { name: string; mimeType: string; buffer: Buffer } => ({
  name,
  mimeType: "text/csv",
  buffer: Buffer.from(lines.join("\r\n")),
});

/** On an import page whose file is chosen: previews, imports and waits for the end. */
export async function previewAndImport(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Preview" }).click();
  await page.getByRole("button", { name: /^Import [\d,]+ rows?$/ }).click({ timeout: 90_000 });
  await expect(page.getByRole("heading", { name: "Import finished" })).toBeVisible({
    timeout: 90_000,
  });
}

/** Follows a download link, and returns the file's text. */
export async function downloaded(page: Page, link: string): Promise<string> {
  const download = page.waitForEvent("download");
  await page.getByRole("main").getByRole("link", { name: link, exact: true }).click();
  return readFile(await (await download).path(), "utf8");
}
