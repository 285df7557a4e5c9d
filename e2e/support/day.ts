import { type Survey, localDay, shiftDay } from "@sales-crm/domain";
import { type Locator, type Page, expect } from "@playwright/test";

import type { Office } from "./office";
import { button } from "./pad";

export const today = (): string => localDay(new Date());

/** The stops of the day that Journey Plan shows. Each is named "<place>. <customer>, …". */
export const stops = (page: Page): Locator => page.getByRole("button", { name: /^\d+\. / });

export async function expectStops(page: Page, customers: { name: string }[]): Promise<void> {
  await expect(stops(page)).toHaveCount(customers.length);
  for (const [index, { name }] of customers.entries()) {
    await expect(page.getByRole("button", { name: `${index + 1}. ${name},` })).toBeVisible();
  }
}

/** From Journey Plan. */
export async function addLocation(page: Page, { name }: { name: string }): Promise<void> {
  await button(page, "Add location").click();
  await page.getByRole("dialog").getByRole("button").filter({ hasText: name }).click();
  await expect(stops(page).filter({ hasText: name })).toBeVisible();
}

export const nextCallPrompt = (page: Page): Locator =>
  page.getByRole("dialog", { name: "Next call" });

/** A survey that is open today, with a question of each type. */
export const addSurvey = (office: Office): Promise<Survey> =>
  office.post("/office/surveys", {
    title: "Winter promotion",
    activeFrom: shiftDay(today(), -2),
    activeTo: shiftDay(today(), 2),
    questions: [
      { id: "display", text: "Is the display up?", type: "choice", options: ["Yes", "No"] },
      { id: "sales", text: "How is it selling?", type: "scale" },
      { id: "more", text: "Anything else?", type: "text" },
    ],
  });
