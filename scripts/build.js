// Builds the parts named on the command line, or all three, into dist/ (or BUILD_DIR).
import { rmSync } from "node:fs";
import { resolve } from "node:path";

import { announce, root, run } from "./shell.js";
import { makeIfStale } from "./stamps.js";

const SHARED_INPUTS = ["package-lock.json", "tsconfig.base.json", "packages/domain"];

const parts = {
  server: { title: "the server", folder: "server", inputs: ["package.json"] },
  admin: { title: "the admin panel", folder: "admin", inputs: [] },
  tablet: { title: "the tablet app's browser build", folder: "app", inputs: ["packages/offline"] },
};

const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(parts)) {
  const { title, folder, inputs } = parts[name];
  const output = resolve(root, process.env.BUILD_DIR ?? "dist", folder);
  await makeIfStale(output, [...SHARED_INPUTS, `apps/${name}`, ...inputs], async () => {
    announce(`Building ${title}`);
    rmSync(output, { recursive: true, force: true });
    await run("npm", ["run", "--silent", "build", `--workspace=apps/${name}`], { OUT_DIR: output });
  });
}
