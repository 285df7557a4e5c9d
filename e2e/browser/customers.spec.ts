import { expectAccessible } from "../support/accessibility";
import { button } from "../support/pad";
import { expect, test } from "../support/tablet";
import { answer, saveCustomerForm, submitNewCustomer, takeOrder } from "../support/tablet-steps";

const row = (page, text) => page.getByRole("button").filter({ hasText: text });
const atHeadOffice = async ({ office }) => (await office.get("/office/customers")).items;

test.describe("with no customers", () => {
  test.use({ companySize: { customers: 0 } });

  test("Create a customer", async ({ tablet, company }) => {
    const { page } = tablet;
    await tablet.signIn(company.rep);
    await tablet.openTab("Customers");
    await expect(page.getByText("No customers yet")).toBeVisible();

    await submitNewCustomer(tablet, { Name: "Corner Shop", Code: "C001", Town: "Whitby" });
    await expect(button(page, "Order Pad")).toBeVisible();
    await tablet.openTab("Customers");
    await expect(row(page, "Corner Shop")).toContainText("C001");

    await submitNewCustomer(tablet, { Name: "Second Shop", Code: "C001" });
    await expect(page.getByRole("alert")).toHaveText("Code in use");
    await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Second Shop");
    await expect
      .poll(() => atHeadOffice(company))
      .toMatchObject([{ code: "C001", name: "Corner Shop", territoryId: company.territory.id }]);
  });

  test("the form names each fault, and asks before typing is lost", async ({ tablet, company }) => {
    const { page } = tablet;
    await tablet.signIn(company.rep);
    await submitNewCustomer(tablet, { Email: "the shop" });
    await expect(page.getByRole("alert")).toHaveText([
      "Name is required",
      "Code is required",
      /^Enter an email address/,
    ]);
    await expectAccessible(page);

    await button(page, "Back").click();
    await answer(page, "Keep editing");
    await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue("the shop");
    await button(page, "Back").click();
    await answer(page, "Leave");
    await expect(page.getByText("No customers yet")).toBeVisible();
  });
});

test.describe("with many customers", () => {
  test.use({ companySize: { customers: 120 } });

  test("the list is searched by name, code or town, and scrolls to its end", async ({
    tablet,
    company,
  }) => {
    const { page } = tablet;
    await company.office.addCustomer(company.territory.id, {
      name: "Zoë's Café",
      code: "007",
      town: "Whitby",
    });
    await tablet.signIn(company.rep);
    await tablet.openTab("Customers");
    await expect(row(page, "Alder Stores 000001")).toBeVisible();
    await expectAccessible(page);

    await page.mouse.move(600, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(row(page, "Zoë's Café")).toBeInViewport({ timeout: 500 });
    }).toPass();

    const search = page.getByRole("textbox", { name: "Search customers" });
    for (const [query, found] of [
      ["c000012", "Alder Stores 000012"],
      ["cafe zoe", "Zoë's Café"],
      ["ripon 000119", "Stores 000119"],
    ]) {
      await search.fill(query);
      await expect(row(page, /Stores|Café/)).toHaveText([new RegExp(found)]);
    }
    await search.fill("100%_");
    await expect(page.getByText("No customer matches “100%_”")).toBeVisible();
  });
});

test("an edit made offline shows at once, and leaves head office's own change standing", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const [{ id, name }] = company.customers;
  await tablet.signIn(company.rep);
  await tablet.goOffline();
  await company.office.patch(`/office/customers/${id}`, { town: "Whitby" });
  await tablet.openCustomer(name);
  await button(page, "Edit").click();
  await saveCustomerForm(page, { Name: "Harbour Stores" });
  await expect(page.getByRole("heading", { name: "Harbour Stores" })).toBeVisible();

  await tablet.goOnline();
  await expect
    .poll(() => company.office.get(`/office/customers/${id}`))
    .toMatchObject({ name: "Harbour Stores", town: "Whitby" });
});

test("a customer without orders is deleted and frees its code; one with orders is hidden", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const [unused, buyer] = company.customers;
  await tablet.signIn(company.rep);
  const orderId = await takeOrder(tablet, buyer, [company.products[0]]);

  for (const [customer, verb] of [
    [unused, "Delete"],
    [buyer, "Hide"],
  ] as const) {
    await tablet.openCustomer(customer.name);
    await button(page, "Edit").click();
    await button(page, verb).click();
    await answer(page, verb);
    await expect(page.getByText(`No customer matches “${customer.name}”`)).toBeVisible();
  }

  await submitNewCustomer(tablet, { Name: "New Shop", Code: buyer.code });
  await expect(page.getByRole("alert")).toHaveText("Code in use");
  await saveCustomerForm(page, { Code: unused.code });
  await expect
    .poll(() => atHeadOffice(company))
    .toContainEqual(expect.objectContaining({ name: "New Shop" }));
  expect((await company.office.order(orderId)).customerId).toBe(buyer.id);
});
