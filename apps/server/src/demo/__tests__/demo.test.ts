import { localDay } from "@sales-crm/domain";
import { expect, it, onTestFinished } from "vitest";

import { DAY, emptyStorage } from "../../../testing/harness";
import { removeStorage } from "../../../../../e2e/support/databases";
import { withDatabase } from "../../cli/open-database";
import { journeys, orders } from "../../db/schema";
import { DemoService } from "../demo.service";

it("keeps its company at a later start, with new passwords and a plan for that day", async () => {
  const storage = await emptyStorage("embedded");
  onTestFinished(() => removeStorage(storage));
  await withDatabase(storage, async (database) => {
    const demo = new DemoService(database);
    const [first] = await demo.open();
    const orderCount = await database.orm.$count(orders);

    const later = new Date(Date.now() + 30 * DAY);
    const [second] = await demo.open(later);

    expect(second.email).toBe(first.email);
    expect(second.password).not.toBe(first.password);
    expect(await database.orm.$count(orders)).toBe(orderCount);
    const plans = await database.orm.select().from(journeys);
    expect(plans.filter(({ date }) => date === localDay(later))).toHaveLength(2);
  });
});
