import { readFileSync } from "node:fs";

import { transformFile } from "@swc/core";
import { build } from "esbuild";

import { swcOptions } from "./swc-options.js";

/**
 * The only packages that are installed beside the command: they hold native code or WebAssembly.
 */
const { dependencies } = JSON.parse(readFileSync(new URL("../../package.json", import.meta.url)));

/** What Nest and pg load only if it happens to be installed. */
const OPTIONAL = [
  "@fastify/*",
  "@nestjs/microservices",
  "@nestjs/websockets",
  "class-transformer",
  "class-validator",
  "pg-native",
];

const decorators = {
  name: "decorators",
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.ts$/ }, async ({ path }) => ({
      contents: (await transformFile(path, swcOptions)).code,
    })),
};

/** Makes one file that Node runs as it is. */
export const bundle = (entry, outfile) =>
  build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: [...Object.keys(dependencies), ...OPTIONAL],
    plugins: [decorators],
    logLevel: "warning",
    banner: {
      js: `#!/usr/bin/env node
import { createRequire as makeRequire } from "node:module";
const require = makeRequire(import.meta.url);`,
    },
  });
