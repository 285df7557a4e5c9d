import type { LineType } from "@sales-crm/domain";
import { type Locator, type Page, expect } from "@playwright/test";

export interface LineEntry {
  /** The product's SKU, or any search that only it matches. */
  sku: string;
  cases?: number;
  splits?: number;
  lineType?: LineType;
}

export const button = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole("button", { name, exact: true });

/** A chip, whatever its count, or a segment such as "Distribution" or "List". */
export const choice = (page: Page, name: string): Locator =>
  page.getByRole("radio", { name: new RegExp(`^${name}( \\d+)?$`) });

export const productSearch = (page: Page): Locator =>
  page.getByRole("textbox", { name: "Search products" });

/** The total of the pad or of the order view, whichever is showing. */
export const shownTotal = (page: Page): Locator =>
  page.getByTestId("order-total").filter({ visible: true });

/** The lines of the pad's order or of the order view; or one product's. Off-screen lines are not drawn. */
export const orderLines = (page: Page, productName?: string): Locator =>
  page.getByRole("group", { name: /, (sale|distribution) line$/ }).filter({ hasText: productName });

/** "Queued", "Sent", "Accepted" or "Failed", in the order view. */
export const orderStatus = (page: Page): Locator => page.getByTestId("order-status");

/** From Customer Detail. */
export async function openPad(page: Page): Promise<void> {
  await button(page, "Order Pad").click();
  await expect(productSearch(page)).toBeVisible();
}

export const addCase = (page: Page, productName: string): Promise<void> =>
  button(page, `Add a case of ${productName}`).click();

/** Finds the product, and gives it a quantity with the keypad. */
export async function enterLine(page: Page, entry: LineEntry): Promise<void> {
  const { sku, cases = 0, splits, lineType = "sale" } = entry;
  await choice(page, lineType === "sale" ? "Sale" : "Distribution").click();
  await productSearch(page).fill(sku);
  await productSearch(page).press("Enter");
  const keypad = page.getByRole("dialog");
  await keypad.getByRole("textbox", { name: "Cases" }).fill(String(cases));
  if (splits !== undefined) {
    await keypad.getByRole("textbox", { name: "Splits" }).fill(String(splits));
  }
  await button(keypad, "Done").click();
  await expect(keypad).toBeHidden();
}

/** After this, the draft survives a reload or a crash. */
export const expectSaved = (page: Page): Promise<void> =>
  expect(page.getByText("Saved on this tablet", { exact: true })).toBeVisible();

/** Presses Send, and stays on the confirmation. Returns the order's id. */
export async function sendOrder(page: Page): Promise<string> {
  await button(page, "Send").click();
  await page.waitForURL(/\/orders\/[\da-f-]{36}$/);
  return page.url().slice(-36);
}

/** The cells of the grid or the list that are drawn; or one product's. */
export const productCells = (page: Page, product?: { name: string; sku: string }): Locator =>
  page
    .getByTestId("products")
    .getByRole("group", product && { name: `${product.name}, ${product.sku}` });

/** A product's figure between minus and plus, which opens the keypad. */
export const figure = (page: Page, productName: string, unit = "cases"): Locator =>
  page.getByRole("button", { name: `type the ${unit} of ${productName}` });

export const scrollProducts = (page: Page, pixels: number): Promise<void> =>
  page.getByTestId("products").evaluate((list, top) => {
    const scroller = [list, ...list.querySelectorAll("div")].find(
      (element) => element.scrollHeight > element.clientHeight + 100,
    );
    scroller!.scrollTop = top;
  }, pixels);
