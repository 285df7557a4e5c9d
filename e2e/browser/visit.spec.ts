import { shiftDay } from "@sales-crm/domain";

import { expectAccessible } from "../support/accessibility";
import { addOrders } from "../support/company";
import { addLocation, addSurvey, expectStops, nextCallPrompt, today } from "../support/day";
import { button, choice } from "../support/pad";
import { expect, test } from "../support/tablet";
import { answer } from "../support/tablet-steps";

const addQuestion = (office) =>
  office.post("/office/profile-questions", { text: "Shop size", answers: ["Small", "Large"] });

test("a whole visit is recorded offline, and reaches head office when the signal returns", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const {
    office,
    rep,
    customers: [customer],
  } = company;
  await office.patch("/office/settings", { io83NextCallPrompt: true });
  await addQuestion(office);
  await addSurvey(office);
  await tablet.signIn(rep);
  await tablet.goOffline();
  await addLocation(page, customer);
  await page.getByRole("button", { name: `1. ${customer.name}` }).click();

  await button(page, "Profile").click();
  await page.getByRole("combobox", { name: "Shop size" }).selectOption("Large");
  await button(page, "Save").click();

  await button(page, "Survey").click();
  await page.getByRole("textbox", { name: "Anything else?" }).fill("More posters");
  await choice(page, "No").click();
  await button(page, "Submit").click();
  await expect(page.getByText("Choose an answer")).toBeVisible();
  await choice(page, "2").click();
  await button(page, "Submit").click();

  await button(page, "Record Call").click();
  await button(page, "Save").click();
  await choice(page, "In a week").click();
  await button(nextCallPrompt(page), "Save").click();
  await tablet.openTab("Journey Plan");
  await expect(page.getByText("1 of 1 visited")).toBeVisible();
  await expect(tablet.banner).toContainText("Offline – 6 items waiting");

  await tablet.goOnline();
  await expect(tablet.outboxBadge).toBeHidden();
  const nextCallDate = shiftDay(today(), 7);
  const { changes } = await rep.pull();
  expect(changes).toMatchObject({
    calls: [{ outcome: "visited", nextCallDate }],
    profileAnswers: [{ answer: "Large" }],
    surveyResponses: [{ answers: { display: "No", sales: 2, more: "More posters" } }],
  });
  expect(changes.journeys.map(({ date }) => date).sort()).toEqual([today(), nextCallDate]);
  expect(changes.customers.find(({ id }) => id === customer.id)).toMatchObject({
    nextCallDate,
    lastVisitAt: changes.calls[0].at,
  });
});

test("a stop is moved without dragging, and removed without leaving a gap", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const [first, second, third] = company.customers;
  await tablet.signIn(company.rep);
  await expect(page.getByText("No calls planned – add a customer")).toBeVisible();
  for (const customer of [first, second, third]) await addLocation(page, customer);

  await button(page, `Move or remove ${third.name}`).click();
  await answer(page, "Move up");
  await answer(page, "Close");
  await expectStops(page, [first, third, second]);
  await button(page, `Move or remove ${first.name}`).click();
  await answer(page, "Remove from this day");
  await expectStops(page, [third, second]);
});

test("a browser saves a calendar event as a file, at the customer's address", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  await company.office.patch("/office/settings", { io69CalendarEnabled: true });
  await tablet.signIn(company.rep);
  await page.getByRole("switch", { name: "Build from diary" }).click();
  await expect(page.getByText("A browser has no diary")).toBeVisible();

  await tablet.openCustomer(company.customers[0].name);
  await button(page, "Add Calendar Event").click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /^Save/ }).click();
  const chunks = await (await (await download).createReadStream()).toArray();
  expect(chunks.join("")).toMatch(/^LOCATION:.*1 High Street/m);
});

test("the screens of a rep's day are accessible, in light and dark", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const [customer] = company.customers;
  await company.office.patch("/office/settings", { io69CalendarEnabled: true });
  await Promise.all([
    addQuestion(company.office),
    addSurvey(company.office),
    addOrders(company, 40, 3),
  ]);
  await tablet.signIn(company.rep);
  await addLocation(page, customer);
  await tablet.syncNow();

  const at = (screen) => `/customers/${customer.id}${screen}`;
  const screens = {
    "/": "Last visit",
    "/reports": company.products[0].name.slice(0, 5),
    [at("")]: "Winter promotion",
    [at("/profile")]: "Shop size",
    [at("/survey")]: "Is the display up?",
    [at("/call")]: "No answer",
    [at("/event")]: "Location",
    [at("/present")]: "1 of 20",
  };
  for (const [route, text] of Object.entries(screens)) {
    await tablet.visit(route);
    await expect(page.getByText(text).first()).toBeVisible();
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await expect(() => expectAccessible(page)).toPass({ timeout: 15_000 });
    }
  }
});
