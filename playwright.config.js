import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./scripts/chromium.js";

export default defineConfig({
  testDir: "e2e/browser",
  outputDir: `test-results/${process.env.BUILD_DIR ?? "dist"}`,
  reporter: "list",
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  use: {
    viewport: { width: 1180, height: 820 },
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: chromiumOptions(),
  },
});
