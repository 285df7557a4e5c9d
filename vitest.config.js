import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      { test: { name: "domain", include: ["packages/domain/**/*.test.ts"] } },
      {
        test: { name: "offline", include: ["packages/offline/**/*.test.ts"], testTimeout: 120_000 },
      },
      "apps/*/vitest*.config.{js,mjs}",
      {
        test: {
          name: "system",
          include: ["e2e/system/**/*.test.ts"],
          testTimeout: 300_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
