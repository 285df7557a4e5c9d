// The specification's acceptance checks. "Create a customer" is with the other customer tests, and
// "Calendar features on" runs in jest-expo, since a browser has no calendar.
import { addLocation, addSurvey, expectStops, nextCallPrompt } from "../support/day";
import {
  addCase,
  button,
  choice,
  enterLine,
  openPad,
  orderLines,
  orderStatus,
  shownTotal,
} from "../support/pad";
import { expect, test } from "../support/tablet";
import { takeOrder } from "../support/tablet-steps";

test.describe("with a product of 12 to a case, at 24.00 a case and 2.50 a unit", () => {
  const sku = "P000001";

  test.beforeEach(async ({ tablet, company }) => {
    await tablet.signIn(company.rep);
    await tablet.openCustomer(company.customers[0].name);
    await openPad(tablet.page);
  });

  test("Price a mixed order", async ({ tablet: { page } }) => {
    await enterLine(page, { sku, cases: 2, splits: 5 });
    await expect(orderLines(page)).toContainText("£60.50");
  });

  test("Mix line types", async ({ tablet: { page } }) => {
    await enterLine(page, { sku, cases: 2, splits: 5 });
    await enterLine(page, { sku, cases: 1, lineType: "distribution" });
    await expect(orderLines(page)).toContainText(["£60.50", "No charge"]);
    await expect(orderLines(page)).toHaveCount(2);
    await expect(shownTotal(page)).toHaveText("£60.50");
  });

  test("Reject invalid splits", async ({ tablet: { page } }) => {
    await enterLine(page, { sku, splits: 12 });
    await expect(orderLines(page)).toContainText("Splits must be under case size");
    await expect(button(page, "Send")).toBeDisabled();
  });
});

test("Send offline", async ({ tablet, company }) => {
  await tablet.signIn(company.rep);
  await tablet.goOffline();
  const id = await takeOrder(tablet, company.customers[0], company.products.slice(0, 1));
  await expect(orderStatus(tablet.page)).toContainText("Queued");
  await tablet.openTab("Outbox");
  await expect(tablet.outboxBadge).toHaveText("1");

  await tablet.goOnline();
  await expect(tablet.outboxBadge).toBeHidden();
  await tablet.visit(`/orders/${id}`);
  await expect(orderStatus(tablet.page)).toContainText("Sent");
});

test("Reorder the journey", async ({ tablet, company }) => {
  const [first, second, third] = company.customers;
  const { page } = tablet;
  await tablet.signIn(company.rep);
  for (const customer of [first, second, third]) await addLocation(page, customer);

  const handle = ({ name }) => page.getByRole("img", { name: `Drag ${name}` });
  const top = await handle(first).boundingBox();
  await handle(third).hover();
  await page.mouse.down();
  // The list follows the finger a frame at a time, so the drag goes on until the stop is there.
  let nudge = 0;
  await expect(async () => {
    await page.mouse.move(top.x + 10, top.y - 10 - (nudge++ % 5), { steps: 20 });
    expect((await handle(first).boundingBox()).y).toBeGreaterThan(top.y + 40);
  }).toPass({ timeout: 20_000 });
  await page.mouse.up();
  await expectStops(page, [third, first, second]);

  await tablet.restart();
  await expectStops(tablet.page, [third, first, second]);
  await tablet.syncNow();
  expect((await company.rep.pull()).changes.journeys[0].stops).toMatchObject(
    [third, first, second].map(({ id }, index) => ({ customerId: id, sequence: index + 1 })),
  );
});

test("Next call prompt on", async ({ tablet, company }) => {
  const { page } = tablet;
  const [customer] = company.customers;
  await company.office.patch("/office/settings", { io83NextCallPrompt: true });
  await tablet.signIn(company.rep);
  await takeOrder(tablet, customer, company.products.slice(0, 1));

  await expect(nextCallPrompt(page)).toBeVisible();
  // The order does not wait for the answer.
  await expect.poll(async () => (await company.office.orders()).total).toBe(1);
  await choice(page, "Tomorrow").click();
  await button(nextCallPrompt(page), "Save").click();
  await expect(nextCallPrompt(page)).toBeHidden();

  await tablet.openTab("Journey Plan");
  await button(page, "Next day").click();
  await expectStops(page, [customer]);
});

test("Next call prompt off", async ({ tablet, company }) => {
  const { page } = tablet;
  await tablet.signIn(company.rep);
  await tablet.openCustomer(company.customers[0].name);
  await button(page, "Record Call").click();
  await page.getByRole("textbox", { name: "Notes" }).fill("Buyer away until Monday");
  await button(page, "Save").click();

  await expect(button(page, "Order Pad")).toBeVisible();
  await expect(page.getByText("Buyer away until Monday")).toBeVisible();
  await expect(nextCallPrompt(page)).toBeHidden();
});

test("Calendar features off", async ({ tablet, company }) => {
  const { page } = tablet;
  const expectCalendarFeatures = async (visible) => {
    await tablet.openTab("Journey Plan");
    await expect(page.getByRole("switch", { name: "Build from diary" })).toBeVisible({ visible });
    await tablet.openCustomer(company.customers[0].name);
    await expect(button(page, "Add Calendar Event")).toBeVisible({ visible });
  };
  await company.office.patch("/office/settings", { io69CalendarEnabled: true });
  await tablet.signIn(company.rep);
  await expectCalendarFeatures(true);

  await company.office.patch("/office/settings", { io69CalendarEnabled: false });
  await tablet.syncNow();
  await expectCalendarFeatures(false);
});

test("Presenter to order pad", async ({ tablet, company }) => {
  const { page } = tablet;
  const slides = company.products.slice(0, 3).reverse();
  for (const [index, { id }] of slides.entries()) {
    await company.office.patch(`/office/products/${id}`, { slideOrder: index - slides.length });
  }
  await tablet.signIn(company.rep);
  await tablet.openCustomer(company.customers[0].name);
  await button(page, "Present").click();

  await addCase(page, slides[0].name);
  await page.mouse.move(900, 350);
  await page.mouse.down();
  await page.mouse.move(200, 350, { steps: 15 });
  await page.mouse.up();
  await addCase(page, slides[1].name);
  await button(page, "Next product").click();
  await addCase(page, slides[2].name);
  await button(page, "Finish").click();

  await expect(orderLines(page)).toContainText(slides.map(({ name }) => name));
  await expect(orderLines(page)).toHaveCount(3);
});

test("Single survey response", async ({ tablet, company }) => {
  const { page } = tablet;
  await addSurvey(company.office);
  await tablet.signIn(company.rep);
  await tablet.openCustomer(company.customers[0].name);
  await button(page, "Survey").click();
  await choice(page, "Yes").click();
  await choice(page, "4").click();
  await button(page, "Submit").click();

  await button(page, "Survey").click();
  await expect(
    page.getByText("Already answered", { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(button(page, "Submit")).toBeHidden();
});
