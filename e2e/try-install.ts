// Installs the package outside the checkout, from a tarball or a git URL, and takes an order with it.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import manifest from "../package.json";
import { root } from "../scripts/shell.js";
import { createCompany, sampleOrder } from "./support/company";
import { type Launch, runCli, startServer } from "./support/server";

const folder = mkdtempSync(join(tmpdir(), "sales-crm-install-"));
const npm = (cwd: string, ...args: string[]): unknown =>
  execFileSync("npm", [...args, "--loglevel=error"], { cwd, stdio: "inherit" });

function tarball(): string {
  npm(root, "pack", "--pack-destination", folder);
  return join(folder, `${manifest.name}-${manifest.version}.tgz`);
}

async function serveAndTakeOrder(launch: Launch): Promise<void> {
  const server = await startServer(launch);
  try {
    const app = join(folder, "node_modules/sales-crm/dist/app");
    const files = readdirSync(app, { recursive: true, encoding: "utf8" });
    for (const kind of [".wasm", ".ttf"]) {
      const file = files.find((name) => name.endsWith(kind));
      assert(file, `The package has no ${kind} file`);
      const served = await (await fetch(`${server.url}/app/${file}`)).arrayBuffer();
      assert.equal(served.byteLength, statSync(join(app, file)).size);
    }
    for (const path of ["/admin/", "/app/"]) {
      const page = await (await fetch(server.url + path)).text();
      const script = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
      assert.match(
        (await fetch(server.url + script)).headers.get("content-type")!,
        /javascript/,
        path,
      );
    }
    assert.match(await (await fetch(`${server.url}/openapi.json`)).text(), /"\/orders"/);
    const company = await createCompany(server);
    const order = sampleOrder(company, 0);
    await company.rep.send(order);
    assert.equal((await company.office.order(order.id)).total, order.total);
    assert.equal((await server.command("backup", join(folder, "backup"))).code, 0);
  } finally {
    await server.close();
  }
}

try {
  const source = process.argv[2] === "git" ? `git+${pathToFileURL(root)}` : tarball();
  writeFileSync(join(folder, "package.json"), "{}");
  npm(folder, "install", source);
  const launch = { cli: join(folder, "node_modules/.bin/sales-crm"), cwd: folder };
  assert.equal(
    execFileSync(launch.cli, ["--version"], { encoding: "utf8" }).trim(),
    manifest.version,
  );
  assert.match((await runCli(["--help"], launch)).output, /reset-password/);
  await serveAndTakeOrder(launch);
  console.log(`${source} installs, serves and takes an order.`);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
