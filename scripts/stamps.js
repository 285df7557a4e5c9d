import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { root } from "./shell.js";

const NOT_AN_INPUT =
  /^(\..*|node_modules|__tests__|testing|dist|out|android|ios|.*\.tsbuildinfo|.*-env\.d\.ts)$/;

function* filesAt(path) {
  if (statSync(join(root, path)).isFile()) return yield path;
  for (const name of readdirSync(join(root, path)).sort()) {
    if (!NOT_AN_INPUT.test(name)) yield* filesAt(join(path, name));
  }
}

function fingerprint(inputs) {
  const hash = createHash("sha256").update(process.version);
  for (const file of inputs.flatMap((input) => [...filesAt(input)])) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  return hash.digest("hex");
}

/** Makes the folder `output` unless it was last made, to the end, from exactly these inputs. */
export async function makeIfStale(output, inputs, make) {
  const stamp = join(output, ".stamp");
  const current = fingerprint(inputs);
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === current) return;
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, current);
}
