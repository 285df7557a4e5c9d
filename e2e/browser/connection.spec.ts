import sharp from "sharp";

import { fileForm } from "../support/api";
import { addCase, openPad, orderStatus, shownTotal } from "../support/pad";
import { expect, test } from "../support/tablet";
import { outboxItem, takeOrder } from "../support/tablet-steps";

const isApi = (url) => !url.pathname.startsWith("/app");

for (const status of [200, 403]) {
  test(`a Wi-Fi login page (${status}) leaves the order queued and the rep signed in`, async ({
    tablet,
    company,
  }) => {
    const { page } = tablet;
    await tablet.signIn(company.rep);
    await page.route(isApi, (route) =>
      route.fulfill({ status, contentType: "text/html", body: "<h1>Guest Wi-Fi</h1>" }),
    );
    await takeOrder(tablet, company.customers[0], [company.products[0]]);
    await tablet.openTab("Outbox");
    await expect(outboxItem(page, "Queued")).toContainText("This Wi-Fi may need you to sign in");
    await expect(tablet.banner).toContainText("Offline – 1 item waiting");

    await page.unrouteAll();
    await tablet.syncNow();
    expect((await company.office.orders()).total).toBe(1);
  });
}

test("the browser says offline while the server answers: the order goes, with no banner", async ({
  tablet,
  company,
}) => {
  await tablet.signIn(company.rep);
  await tablet.page.evaluate(() => {
    Object.defineProperty(navigator, "onLine", { value: false });
    dispatchEvent(new Event("offline"));
  });
  await takeOrder(tablet, company.customers[0], [company.products[0]]);
  await expect(orderStatus(tablet.page)).toContainText("Sent");
  await expect(tablet.banner).toBeHidden();
});

test("the browser says online while the server is down: the banner shows, and the order goes by itself later", async ({
  tablet,
  company,
  server,
}) => {
  await tablet.signIn(company.rep);
  await server.stop();
  await takeOrder(tablet, company.customers[0], [company.products[0]]);
  await expect(tablet.banner).toContainText("Offline – 1 item waiting");

  await server.start();
  await expect(orderStatus(tablet.page)).toContainText("Sent", { timeout: 90_000 });
  await expect(tablet.banner).toBeHidden();
});

test("the picture cache is emptied while offline: placeholders, ordering works, and a sync repairs it", async ({
  tablet,
  company,
}) => {
  const { page } = tablet;
  const [product] = company.products;
  const photo = await sharp({
    create: { width: 300, height: 300, channels: 3, background: "teal" },
  })
    .png()
    .toBuffer();
  await company.office.post(`/office/products/${product.id}/picture`, fileForm("pack.png", photo));
  const drawnPictures = () =>
    page
      .locator("img")
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);

  await tablet.signIn(company.rep);
  await tablet.openTab("Settings");
  await expect(page.getByText("All are on this tablet.")).toBeVisible();
  await tablet.goOffline();
  await tablet.visit(`/customers/${company.customers[0].id}`);
  await openPad(page);
  await expect.poll(drawnPictures).toBe(1);

  await page.evaluate(async () => {
    for (const name of await caches.keys())
      if (name.startsWith("pictures")) await caches.delete(name);
  });
  await page.reload();
  await addCase(page, product.name);
  await expect(shownTotal(page)).toHaveText("£24.00");
  expect(await drawnPictures()).toBe(0);

  await tablet.goOnline();
  await expect.poll(drawnPictures).toBeGreaterThan(0);
});
