import { cpSync } from "node:fs";
import { join } from "node:path";

import { bundle } from "./bundle.js";

const output = process.env.OUT_DIR ?? "../../dist/server";

await bundle("src/cli/main.ts", join(output, "cli.js"));
cpSync("migrations", join(output, "migrations"), {
  recursive: true,
  filter: (path) => !path.endsWith("_snapshot.json"),
});
