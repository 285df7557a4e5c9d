import swc from "unplugin-swc";
import { defineConfig } from "vitest/config";

import { swcOptions } from "./swc-options.js";

export default defineConfig({
  plugins: [swc.vite({ ...swcOptions, tsconfigFile: false })],
  test: {
    name: "server",
    include: ["src/**/*.test.ts"],
    globalSetup: "testing/template.ts",
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
