import sharp from "sharp";

import { expectAccessible } from "../support/accessibility";
import { addOrders } from "../support/company";
import { signIn } from "../support/office";
import { button } from "../support/pad";
import {
  csvFile,
  fillIn,
  openSection,
  rowsOf,
  saveRecord,
  signInToPanel,
  submitPanelSignIn,
} from "../support/panel";
import { expect, test } from "../support/tablet";

const picture = async (name) => ({
  name,
  mimeType: "image/png",
  buffer: await sharp({ create: { width: 40, height: 40, channels: 3, background: "teal" } })
    .png()
    .toBuffer(),
});

const openRow = (page, table, text) =>
  rowsOf(page, table).filter({ hasText: text }).getByRole("button").first().click();

test("a rep's account does not open the panel", async ({ page, server, company }) => {
  await page.goto(`${server.url}/admin/`);
  await submitPanelSignIn(page, company.rep);
  await expect(page.locator("form").getByRole("alert")).toBeVisible();
  await expect(button(page, "Sign out")).toBeHidden();
});

test("a product is added with its picture, found, withdrawn and deleted", async ({
  page,
  server,
  company,
}) => {
  const stored = async () => (await company.office.get("/office/products?search=Lemonade")).items;
  const form = page.getByRole("dialog");
  await signInToPanel(page, server.url, server.admin, "products/");

  await button(page, "New product").click();
  await fillIn(form, {
    Name: "Lemonade",
    SKU: "p000001",
    "Case size": "6",
    "Case price": "9,5",
    "Unit price": "2",
  });
  await form.locator("input[type=file]").setInputFiles(await picture("lemonade.png"));
  await button(form, "Save").click();
  await expect(form.getByLabel("SKU", { exact: true })).toHaveAttribute("aria-invalid", "true");
  await fillIn(form, { SKU: "007" });
  await saveRecord(page);
  expect(await stored()).toMatchObject([
    { sku: "007", casePrice: "9.50", unitPrice: "2.00", imageUrl: expect.any(String) },
  ]);

  await page.getByLabel("Search products").fill("lemon");
  await expect(rowsOf(page, "products")).toHaveCount(1);
  await openRow(page, "products", "Lemonade");
  await form.getByLabel("Active").uncheck();
  await saveRecord(page);
  expect(await stored()).toMatchObject([{ active: false, casePrice: "9.50" }]);

  await openRow(page, "products", "Lemonade");
  await button(form, "Delete").click();
  await button(page.locator("dialog").filter({ hasText: "Keep it" }).last(), "Delete").click();
  await expect.poll(stored).toEqual([]);
});

test("pictures are matched to SKUs in bulk, and the rest are named", async ({
  page,
  server,
  company,
}) => {
  await signInToPanel(page, server.url, server.admin, "products/pictures/");
  await page
    .locator("input[type=file]")
    .setInputFiles(await Promise.all(["P000001.png", "p000002.png", "stray.png"].map(picture)));
  await expect(rowsOf(page, "Files that were not stored")).toContainText(["stray.png"]);
  const pictured = async () =>
    (await company.rep.pull()).changes.products
      .filter(({ imageUrl }) => imageUrl)
      .map(({ sku }) => sku)
      .sort();
  await expect.poll(pictured).toEqual(["P000001", "P000002"]);
});

test("an import's columns can be corrected, and its problems are named by row before anything is stored", async ({
  page,
  server,
  company,
}) => {
  await signInToPanel(page, server.url, server.admin, "products/import/");
  await page
    .locator("input[type=file]")
    .setInputFiles(csvFile("prices.csv", ["SKU;Trade", "P000001;26,00", "P000002;ask"]));
  await page.getByLabel("Case price", { exact: true }).selectOption("Trade");
  await button(page, "Preview").click();

  await expect(page.getByRole("row").filter({ hasText: "ask" })).toContainText("3");
  await expect(page.getByRole("row").filter({ hasText: "P000001" })).toContainText(
    /24\.00.*26\.00/,
  );
  await expectAccessible(page);
  const price = async () =>
    (await company.office.get(`/office/products/${company.products[0].id}`)).casePrice;
  expect(await price()).toBe("24.00");
  await page.getByRole("checkbox").check();
  await button(page, "Import 1 row").click();
  await expect(page.getByText("1 row left out")).toBeVisible();
  expect(await price()).toBe("26.00");
});

test("customers, questions, surveys and settings reach the rep", async ({
  page,
  server,
  company,
}) => {
  const add = async (section, thing, values) => {
    await openSection(page, section);
    await button(page, `New ${thing}`).click();
    await fillIn(page.getByRole("dialog"), values);
    await saveRecord(page);
  };
  await signInToPanel(page, server.url, server.admin);
  await add("Customers", "customer", { Name: "Quay Stores", Code: "0042" });
  await add("Profile questions", "question", { Question: "Shop size", Answers: "Small\nLarge" });
  await add("Surveys", "survey", {
    Title: "Easter",
    "Question 1": "Display up?",
    Answers: "Yes\nNo",
  });
  await openSection(page, "Settings");
  await page.getByLabel("Next call prompt (IO83)").check();
  await fillIn(page, { "Head office's email": "orders@example.com" });
  await page.getByRole("button", { name: /^Save/ }).click();

  await expect
    .poll(async () => (await company.rep.pull()).changes)
    .toMatchObject({
      customers: expect.arrayContaining([expect.objectContaining({ code: "0042" })]),
      profileQuestions: [{ text: "Shop size", answers: ["Small", "Large"] }],
      surveys: [{ title: "Easter", questions: [{ options: ["Yes", "No"] }] }],
      settings: [{ io83NextCallPrompt: true, hqEmail: "orders@example.com" }],
    });
});

test("a survey question that changes its type leaves its half-typed answers behind", async ({
  page,
  server,
  company,
}) => {
  await signInToPanel(page, server.url, server.admin, "surveys/?id=new");
  const form = page.getByRole("dialog");
  await fillIn(form, { Title: "Easter", "Question 1": "How is trade?", Answers: "Good" });
  await form.getByLabel("Type").selectOption("scale");
  await saveRecord(page);
  expect((await company.rep.pull()).changes.surveys).toMatchObject([
    { questions: [{ type: "scale", options: null }] },
  ]);
});

test("a rep can be shut out, the last administrator cannot, and one's own password changes", async ({
  page,
  server,
  company,
}) => {
  const form = page.getByRole("dialog");
  await signInToPanel(page, server.url, server.admin, "users/");
  await openRow(page, "users", company.rep.email);
  await form.getByLabel("Disabled").check();
  await saveRecord(page);
  expect((await company.rep.request("GET", "/sync")).status).toBe(401);

  await openRow(page, "users", server.admin.email);
  await form.getByLabel("Disabled").check();
  await button(form, "Save").click();
  await expect(form.getByRole("alert")).toContainText("administrator");
  await button(form, "Cancel").click();
  await page.getByRole("button", { name: /^Discard/ }).click();

  const password = "a longer pass phrase";
  await openSection(page, "Settings");
  await fillIn(page, {
    "Current password": server.admin.password,
    "New password": password,
    "New password again": password,
  });
  await button(page, "Change password").click();
  await expect(page.getByLabel("Current password")).toHaveValue("");
  expect((await signIn(server, { ...server.admin, password })).user.role).toBe("admin");
});

test("every section is accessible, and fits a narrow window", async ({ page, server, company }) => {
  await addOrders(company, 8, 3);
  await signInToPanel(page, server.url, server.admin);
  for (const [colorScheme, width] of [
    ["light", 1180],
    ["dark", 390],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 820 });
    for (const path of [
      "start",
      "orders",
      "reports",
      "products",
      "customers",
      "users",
      "surveys",
      "settings",
    ]) {
      await page.goto(`${server.url}/admin/${path}/`, { waitUntil: "networkidle" });
      await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
      await expectAccessible(page);
      expect(await page.evaluate("document.documentElement.scrollWidth"), path).toBe(width);
    }
  }
});
