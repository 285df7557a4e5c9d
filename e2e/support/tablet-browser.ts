import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Credentials } from "@sales-crm/domain";
import { type BrowserContext, type Locator, type Page, chromium, expect } from "@playwright/test";

import { chromiumOptions } from "../../scripts/chromium.js";

type ContextOptions = NonNullable<Parameters<typeof chromium.launchPersistentContext>[1]>;
type Tab = "Journey Plan" | "Customers" | "Outbox" | "Reports" | "Settings";

const FIRST_SYNC_MS = 150_000;

/** The app in a Chromium of its own, whose storage outlives a restart or a crash. */
export class Tablet {
  /** Both are replaced by `restart` and `kill`. */
  context!: BrowserContext;
  page!: Page;
  /** What the app threw and did not handle. */
  readonly pageErrors: Error[] = [];
  private offline = false;

  private constructor(
    readonly serverUrl: string,
    private readonly profile: string,
    private readonly options: ContextOptions,
  ) {}

  /** Opens the app at Sign-in, on an empty profile. */
  static async launch(serverUrl: string, options: ContextOptions = {}): Promise<Tablet> {
    const tablet = new Tablet(
      serverUrl,
      await mkdtemp(join(tmpdir(), "sales-crm-tablet-")),
      options,
    );
    await tablet.start();
    return tablet;
  }

  /** Loads a route afresh, such as `/orders/${id}`. */
  async visit(route = "/"): Promise<void> {
    await this.page.goto(`${this.serverUrl}/app${route}`);
  }

  async submitSignIn({ email, password }: Credentials): Promise<void> {
    await this.page.getByRole("textbox", { name: "Email" }).fill(email);
    await this.page.getByLabel("Password").fill(password);
    await this.page.getByRole("button", { name: "Sign in" }).click();
  }

  /** Ends on Journey Plan, with the catalogue and the customers stored. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.submitSignIn(credentials);
    await expect(this.tab("Journey Plan")).toBeVisible({ timeout: FIRST_SYNC_MS });
  }

  tab(name: Tab): Locator {
    return this.page.getByRole("tab", { name });
  }

  /** From any screen: it goes back until the tabs show. */
  async openTab(name: Tab): Promise<void> {
    const back = this.page.getByRole("button", { name: "Back", exact: true });
    await expect(async () => {
      if (await back.isVisible()) await back.click({ timeout: 1_000 });
      await this.tab(name).click({ timeout: 1_000 });
    }).toPass({ timeout: 30_000, intervals: [0] });
    await expect(this.tab(name)).toHaveAttribute("aria-selected", "true");
  }

  /** Searches by name or code, and ends on the first match's Customer Detail. */
  async openCustomer(nameOrCode: string): Promise<void> {
    await this.openTab("Customers");
    await this.page.getByRole("textbox", { name: "Search customers" }).fill(nameOrCode);
    await this.page.getByRole("button").filter({ hasText: nameOrCode }).first().click();
    await expect(this.page.getByRole("button", { name: "Order Pad" })).toBeVisible();
  }

  /** Presses "Sync now", and ends in Settings once that round is over. */
  async syncNow(): Promise<void> {
    await this.openTab("Settings");
    const button = this.page.getByRole("button", { name: "Sync now" });
    await button.click();
    await expect(button).toBeEnabled({ timeout: FIRST_SYNC_MS });
  }

  /** "Offline – 1 item waiting", or another warning above the screen. Absent when all is well. */
  get banner(): Locator {
    return this.page.getByTestId("banner");
  }

  /** The count on the Outbox tab. Absent at zero. */
  get outboxBadge(): Locator {
    return this.page.getByTestId("outbox-badge");
  }

  /** Waits until the app's own files are stored, so that it can be reloaded offline. */
  async installed(): Promise<void> {
    const controlled = () => this.page.evaluate("navigator.serviceWorker.controller !== null");
    await expect.poll(controlled, { timeout: 60_000 }).toBe(true);
  }

  async goOffline(): Promise<void> {
    await this.installed();
    await this.context.setOffline((this.offline = true));
  }

  async goOnline(): Promise<void> {
    await this.context.setOffline((this.offline = false));
  }

  /** Quits the browser and opens the app again, as offline or online as it was. */
  async restart(route = "/"): Promise<void> {
    await this.context.close();
    await this.start(route);
  }

  /** As `restart`, but every process of the browser is ended with SIGKILL. */
  async kill(route = "/"): Promise<void> {
    const browser = await this.context.browser()!.newBrowserCDPSession();
    const { processInfo } = await browser.send("SystemInfo.getProcessInfo");
    const closed = this.context.waitForEvent("close");
    // Playwright starts the browser as the leader of a process group of its own.
    process.kill(-processInfo.find(({ type }) => type === "browser")!.id, "SIGKILL");
    await closed;
    await this.start(route);
  }

  async close(): Promise<void> {
    await this.context.close();
    await rm(this.profile, { recursive: true, force: true, maxRetries: 5 });
  }

  private async start(route = "/"): Promise<void> {
    this.context = await chromium.launchPersistentContext(this.profile, {
      ...chromiumOptions(),
      viewport: { width: 1180, height: 820 },
      ...this.options,
      offline: this.offline,
    });
    this.context.on("weberror", (event) => this.pageErrors.push(event.error()));
    // React only logs what an error boundary has caught.
    this.context.on("console", (message) => {
      if (/^\w*Error: /.test(message.text())) this.pageErrors.push(new Error(message.text()));
    });
    this.page = this.context.pages()[0] ?? (await this.context.newPage());
    await this.visit(route);
  }
}
