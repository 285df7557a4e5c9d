import { expectAccessible } from "../support/accessibility";
import { button, orderStatus } from "../support/pad";
import { expect, test } from "../support/tablet";
import { answer, signOut, takeOrder } from "../support/tablet-steps";

test("Sign-in tells an unknown user, a wrong password and no signal apart", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const alert = page.getByRole("alert");
  await tablet.visit("/settings");
  await tablet.submitSignIn({ email: "nobody@example.com", password: "a wrong password" });
  await expect(alert).toHaveText("Account not set up by head office");
  await expectAccessible(page);
  await tablet.submitSignIn({ email: company.rep.email, password: "a wrong password" });
  await expect(alert).toContainText(/password/i);
  await tablet.goOffline();
  await tablet.submitSignIn(company.rep);
  await expect(alert).toHaveText("No connection to head office.");

  await tablet.goOnline();
  await tablet.signIn(company.rep);
  await expect(tablet.tab("Journey Plan")).toHaveAttribute("aria-selected", "true");
});

test("the app starts offline at any route, and Settings says how things stand", async ({
  tablet,
  company,
}) => {
  await company.office.patch("/office/settings", {
    io69CalendarEnabled: true,
    hqEmail: "orders@example.com",
  });
  await tablet.signIn(company.rep);
  await tablet.goOffline();
  await tablet.restart("/settings");
  const { page } = tablet;
  await expect(tablet.banner).toContainText("Offline – 0 items waiting");
  for (const text of [
    "North rep",
    "Offline",
    "Calendar connection",
    "On",
    "Off",
    "orders@example.com",
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await expectAccessible(page);

  await tablet.goOnline();
  await company.office.patch(`/office/users/${company.rep.user.id}`, { name: "Coast rep" });
  await tablet.syncNow();
  await expect(page.getByText("Up to date")).toBeVisible();
  await expect(page.getByText("Coast rep")).toBeVisible();
});

test("401 with three orders waiting: Sign-in opens, and all go once the rep is back", async ({
  tablet,
  company,
}) => {
  const { office, rep, customers, products } = company;
  await tablet.signIn(rep);
  await tablet.goOffline();
  for (const customer of customers.slice(0, 3)) await takeOrder(tablet, customer, [products[0]]);
  await office.patch(`/office/users/${rep.user.id}`, { disabled: true });
  await tablet.goOnline();
  await expect(tablet.page.getByText(/Your sign-in has ended.*keeps 3 unsent items/)).toBeVisible();
  expect((await office.orders()).total).toBe(0);

  await office.patch(`/office/users/${rep.user.id}`, { disabled: false });
  await tablet.signIn(rep);
  await expect.poll(async () => (await office.orders()).total).toBe(3);
});

test("another rep on the same tablet sees none of the first one's work, and sends none of it", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const { office, rep } = company;
  const other = await office.addRep((await office.addTerritory("South")).id, { name: "South rep" });
  await tablet.signIn(rep);
  await tablet.goOffline();
  const orderId = await takeOrder(tablet, company.customers[0], [company.products[0]]);
  await tablet.openTab("Settings");
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText(
    "1 item not sent yet. Unsent work stays on this tablet",
  );
  await answer(page, "Sign out");
  await expect(page.getByText(/keeps 1 unsent item until North rep signs in again/)).toBeVisible();

  await tablet.goOnline();
  await tablet.signIn(other);
  await tablet.openTab("Customers");
  await expect(page.getByText("No customers yet")).toBeVisible();
  await tablet.syncNow();
  await expect(tablet.outboxBadge).toBeHidden();
  expect((await office.orders()).total).toBe(0);

  await signOut(tablet);
  await tablet.signIn(rep);
  await expect
    .poll(async () => (await office.orders()).items)
    .toMatchObject([{ id: orderId, userId: rep.user.id }]);
});

test("a second tab says that the app is open elsewhere, and takes over when the first closes", async ({
  tablet,
  company,
}) => {
  await tablet.signIn(company.rep);
  await tablet.goOffline();
  const orderId = await takeOrder(tablet, company.customers[0], [company.products[0]]);

  const second = await tablet.context.newPage();
  await second.goto(`${tablet.serverUrl}/app/orders/${orderId}`);
  await expect(second.getByText("Sales CRM is open in another tab")).toBeVisible();
  await tablet.page.close();
  await expect(orderStatus(second)).toContainText("Queued");
});

test("a sixth user of one browser is refused, and the first can still take orders", async ({
  tablet,
  company,
}) => {
  const { office, territory, rep } = company;
  const anotherRep = () => office.addRep(territory.id);
  for (const user of [rep, ...(await Promise.all(Array.from({ length: 4 }, anotherRep)))]) {
    await tablet.signIn(user);
    await signOut(tablet);
  }
  await tablet.submitSignIn(await anotherRep());
  await expect(tablet.page.getByRole("alert")).toContainText("storage may be full");

  await tablet.visit();
  await tablet.signIn(rep);
  await takeOrder(tablet, company.customers[0], [company.products[0]]);
  await expect(orderStatus(tablet.page)).toContainText("Sent");
});
