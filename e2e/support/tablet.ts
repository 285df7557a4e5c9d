import { test as base, expect } from "@playwright/test";

import { type Company, createCompany } from "./company";
import { type Server, startServer } from "./server";
import { Tablet } from "./tablet-browser";

export { expect, Tablet };

interface Fixtures {
  /** Set it with `test.use`. */
  companySize: Parameters<typeof createCompany>[1];
  /** Each test has its own, since products and settings belong to the whole company. */
  server: Server;
  company: Company;
  /** At Sign-in. The test fails if the app throws anything that it does not handle. */
  tablet: Tablet;
}

export const test = base.extend<Fixtures>({
  companySize: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, use) => {
    const server = await startServer();
    await use(server);
    await server.close();
  },

  company: async ({ server, companySize }, use) => use(await createCompany(server, companySize)),

  tablet: async ({ server, viewport, colorScheme, timezoneId, hasTouch, serviceWorkers }, use) => {
    const tablet = await Tablet.launch(server.url, {
      viewport,
      colorScheme,
      timezoneId,
      hasTouch,
      serviceWorkers,
    });
    await use(tablet);
    await tablet.close();
    expect(tablet.pageErrors).toEqual([]);
  },
});
