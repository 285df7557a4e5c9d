import { button, enterLine, openPad, orderStatus, sendOrder } from "../support/pad";
import {
  confirmOrder,
  csvFile,
  downloaded,
  fillIn,
  openSection,
  previewAndImport,
  saveRecord,
  signInToPanel,
} from "../support/panel";
import { expect, test } from "../support/tablet";

test("from an empty server to a confirmed order and its report, by the panel and the tablet alone", async ({
  page: panel,
  server,
  tablet,
}) => {
  const rep = { email: "north@example.com", password: "a pass phrase for the rep" };
  const importFile = async (section, lines) => {
    await openSection(panel, section);
    await panel
      .getByRole("link", { name: /^Import/ })
      .first()
      .click();
    await expect(panel.getByRole("heading", { name: "1. Choose a file" })).toBeVisible();
    await panel.locator("input[type=file]").setInputFiles(csvFile("export.csv", lines));
    await previewAndImport(panel);
  };
  const add = async (section, thing, values) => {
    await openSection(panel, section);
    await button(panel, `New ${thing}`).click();
    await fillIn(panel.getByRole("dialog"), values);
    await saveRecord(panel);
  };

  await signInToPanel(panel, server.url, server.admin);
  await expect(panel.getByRole("heading", { level: 1, name: "Get started" })).toBeVisible();
  await importFile("Products", [
    "Spring price list",
    "",
    "Item number;Product;Pack;Case cost;Unit cost",
    "0040;Orange juice;12;£24,00;£2,50",
    "0041;Mints;20;£20,00;£1,10",
  ]);
  await add("Territories", "territory", { Name: "North" });
  await importFile("Customers", ["Account number,Company name,City", "C001,Café Nord,Whitby"]);
  await add("Users", "user", { Name: "North rep", Email: rep.email, Password: rep.password });

  await tablet.signIn(rep);
  await tablet.openCustomer("Café Nord");
  await openPad(tablet.page);
  await enterLine(tablet.page, { sku: "0040", cases: 2, splits: 5 });
  await enterLine(tablet.page, { sku: "0041", splits: 3 });
  await sendOrder(tablet.page);
  await expect(orderStatus(tablet.page)).toContainText("Sent");

  await openSection(panel, "Orders");
  await confirmOrder(panel, "Café Nord");
  await openSection(panel, "Reports");
  await tablet.syncNow();
  await tablet.openTab("Reports");
  for (const page of [panel, tablet.page]) {
    for (const amount of ["£63.80", "£60.50", "£3.30"]) {
      await expect(page.getByText(amount).filter({ visible: true }).first()).toBeVisible();
    }
  }
  expect(await downloaded(panel, "Order lines")).toMatch(/Confirmed.*,60\.50,.*\n.*,3\.30,/s);
});
