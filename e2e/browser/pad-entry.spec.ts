import { aLine, anOrder } from "../support/company";
import {
  addCase,
  button,
  choice,
  enterLine,
  expectSaved,
  figure,
  openPad,
  orderLines,
  orderStatus,
  productCells,
  productSearch,
  shownTotal,
} from "../support/pad";
import { expect, test } from "../support/tablet";
import { answer, signInToPad } from "../support/tablet-steps";

const sendPastOrder = ({ rep, customers }, lines, daysAgo = 1) =>
  rep.send(
    anOrder({
      customerId: customers[0].id,
      queuedAt: new Date(Date.now() - daysAgo * 86_400_000).toISOString(),
      lines,
    }),
  );

/** Counts the taps that reach the page, and notes what it asks of the server besides its timed pull. */
async function watch(page) {
  const requests = [];
  page.on("request", (request) => {
    const { pathname, protocol } = new URL(request.url());
    if (protocol === "http:" && pathname !== "/sync")
      requests.push(`${request.method()} ${pathname}`);
  });
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener("pointerdown", () => window.taps++, true);
  });
  return { requests, taps: () => page.evaluate("taps") };
}

test("ten single cases take 12 taps from Customer Detail, and one request", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  await tablet.signIn(company.rep);
  await tablet.openCustomer(company.customers[0].name);
  const { requests, taps } = await watch(page);

  await openPad(page);
  const firstTen = company.products
    .map(({ name }) => name)
    .sort()
    .slice(0, 10);
  for (const name of firstTen) await addCase(page, name);
  await expectSaved(page);
  expect(requests).toEqual([]);
  await button(page, "Send").click();

  await expect(orderStatus(page)).toContainText("Sent");
  expect(await taps()).toBe(12);
  expect(requests).toEqual(["POST /orders"]);
  expect((await company.office.orders()).items).toMatchObject([{ lineCount: 10 }]);
});

test("a repeat order takes 3 taps, has today's prices and leaves out distribution", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const [juice, tea, sample] = company.products;
  await sendPastOrder(company, [
    aLine(juice, { cases: 2, splits: 5 }),
    aLine(tea, { cases: 1 }),
    aLine(sample, { lineType: "distribution" }),
  ]);
  await company.office.patch(`/office/products/${juice.id}`, { casePrice: "26.00" });
  await tablet.signIn(company.rep);
  await tablet.openCustomer(company.customers[0].name);
  const { requests, taps } = await watch(page);

  for (const name of ["Order Pad", "Repeat last order", "Send"]) await button(page, name).click();

  await expect(orderStatus(page)).toContainText("Sent");
  expect(await taps()).toBe(3);
  expect(requests).toEqual(["POST /orders"]);
  const [repeat] = (await company.office.orders()).items;
  expect(repeat).toMatchObject({ lineCount: 2, total: 6450 + tea.casePrice, flags: [] });
});

test("Usual leads with the most regular product, and Repeat asks before it changes a line", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const [once, always, withdrawn] = company.products;
  await sendPastOrder(company, [aLine(always, { cases: 9 })], 8);
  await sendPastOrder(company, [
    aLine(once, { cases: 1 }),
    aLine(always, { cases: 3 }),
    aLine(withdrawn),
  ]);
  await company.office.patch(`/office/products/${withdrawn.id}`, { active: false });
  await signInToPad(tablet, company);

  await expect(choice(page, "Usual")).toBeChecked();
  await expect(productCells(page)).toContainText([always.name, once.name]);
  await button(page, `Last 3 cs: the same again of ${always.name}`).click();
  await addCase(page, always.name);
  await button(page, "Repeat last order").click();
  await expect(page.getByRole("dialog")).toContainText(always.name);
  await answer(page, "Cancel");
  await expect(figure(page, always.name)).toHaveText("4 cs");

  await button(page, "Repeat last order").click();
  await answer(page, "Change");
  await expect(figure(page, always.name)).toHaveText("3 cs");
  await expect(page.getByText(`No longer sold, so left out: ${withdrawn.name}`)).toBeVisible();
});

test("search ignores order, case, accents and the chosen chip, and puts an exact SKU first", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const twin = { name: "Crème Brûlée 4 pack", category: "Chilled" };
  await company.office.addProduct({ ...twin, sku: "770" });
  await company.office.addProduct({ ...twin, sku: "77" });
  await signInToPad(tablet, company);

  await choice(page, "Snacks").click();
  await productSearch(page).fill("chilled BRULEE creme");
  await expect(productCells(page)).toHaveCount(2);
  await productSearch(page).fill("77");
  await expect(productCells(page).first()).toHaveAccessibleName(`${twin.name}, 77`);
  await expect(button(page, `Add a case of ${twin.name}, 77`)).toBeVisible();

  await enterLine(page, { sku: "770", cases: 1 });
  await expect(orderLines(page)).toContainText("770");
  await choice(page, "In this order").click();
  await expect(productCells(page)).toHaveAccessibleName(`${twin.name}, 770`);
  await productSearch(page).fill("anchovy");
  await expect(page.getByText("No product matches “anchovy”")).toBeVisible();
});

test("the keypad prices a line, converts splits and refuses what is not a quantity", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const [{ name }] = company.products;
  await company.office.addProduct({ sku: "ONE", name: "Gift hamper", caseSize: 1 });
  await signInToPad(tablet, company);
  const keypad = page.getByRole("dialog");
  const field = (name) => keypad.getByRole("textbox", { name });

  await figure(page, name).click();
  for (const text of ["-1", "1.5", "two", "10000", "1e3"]) {
    await field("Cases").fill(text);
    await expect(keypad).toContainText("Cases must be a whole number from 0 to 9,999");
    await expect(button(keypad, "Done")).toBeDisabled();
  }
  for (const key of ["Clear", "1"]) await button(keypad, key).click();
  await field("Splits").click();
  const keysBefore = await button(keypad, "7").boundingBox();
  for (const key of ["1", "7"]) await button(keypad, key).click();
  await expect(keypad).toContainText("Splits must be under case size");
  await expect.poll(() => button(keypad, "7").boundingBox()).toEqual(keysBefore);
  await keypad.getByRole("button", { name: "Convert to 2 cases + 5 splits" }).click();
  await expect(page.getByTestId("line-total")).toHaveText("£60.50");
  await button(keypad, "Done").click();

  await enterLine(page, { sku: "P000001", cases: 0, splits: 0 });
  await expect(orderLines(page)).toHaveCount(0);
  await button(page, "Undo").click();
  await expect(shownTotal(page)).toHaveText("£60.50");

  await choice(page, "List").click();
  await button(page, `Remove a split of ${name}`).click();
  await expect(shownTotal(page)).toHaveText("£58.00");
  await productSearch(page).fill("ONE");
  await expect(figure(page, "Gift hamper", "splits")).toBeHidden();
  await figure(page, "Gift hamper").click();
  await expect(field("Cases")).toBeVisible();
  await expect(field("Splits")).toBeHidden();
});

test("a hardware keyboard enters line after line without a pause", async ({ tablet, company }) => {
  const { page } = tablet;
  await signInToPad(tablet, company);
  await productSearch(page).click();
  await page.keyboard.type("p000001\n2");
  await page.keyboard.press("Tab");
  await page.keyboard.type("5\nP000002\n12\nP000003\n1\n");

  await expect(orderLines(page)).toContainText([
    "2 × £24.00 + 5 × £2.50",
    "12 × £24.35",
    "1 × £24.70",
  ]);
  await expect(productSearch(page)).toBeFocused();
  await expect(productSearch(page)).toHaveValue("");
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("plus and minus leave the search ready for the next product", async ({
    tablet,
    company,
  }) => {
    const { page } = tablet;
    const [{ name, sku }] = company.products;
    await signInToPad(tablet, company);
    await productSearch(page).fill(sku);

    await button(page, `Add a case of ${name}`).tap();
    await button(page, `Add a case of ${name}`).click();
    await expect(shownTotal(page)).toHaveText("£48.00");
    await button(page, `Remove a case of ${name}`).tap();

    await expect(shownTotal(page)).toHaveText("£24.00");
    await expect(productSearch(page)).toBeFocused();
  });
});

test.describe("with no products", () => {
  test.use({ companySize: { products: 0 } });

  test("the pad says who must add them", async ({ tablet, company }) => {
    await tablet.signIn(company.rep);
    await tablet.openCustomer(company.customers[0].name);
    await button(tablet.page, "Order Pad").click();
    await expect(
      tablet.page.getByText("No products yet – head office must add products"),
    ).toBeVisible();
    await expect(button(tablet.page, "Send")).toBeDisabled();
  });
});
