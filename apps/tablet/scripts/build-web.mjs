// Exports the browser build into OUT_DIR, with a service worker so that it opens offline.
import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";

import { generateSW } from "workbox-build";

const BASE_URL = "/app";
const output = resolve(process.env.OUT_DIR ?? "dist");
const expo = createRequire(import.meta.url).resolve("expo/bin/cli");

execFileSync(process.execPath, [expo, "export", "--platform", "web", "--output-dir", output], {
  stdio: "inherit",
  env: { ...process.env, WEB_BASE_URL: BASE_URL },
});

const { warnings } = await generateSW({
  globDirectory: output,
  globPatterns: ["**/*.{html,js,css,wasm,ttf,png,ico}"],
  // Fonts and SQLite are exported under assets/…/node_modules, which is ignored by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  navigateFallback: `${BASE_URL}/index.html`,
  swDest: join(output, "service-worker.js"),
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  skipWaiting: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
