import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, it } from "vitest";

import { version } from "../../package.json";
import { createCompany, sampleOrder } from "../support/company";
import { Office, onTheWire, signIn } from "../support/office";
import { databaseKinds, runCli } from "../support/server";
import { serverForTest, storageForTest } from "../support/test-server";

const PASSWORD = /(?:[\da-f]{4}-){3}[\da-f]{4}(?=\s)/;
const UNTIL_PRINTED = { timeout: 20_000 };

/** One line that names the cause, and no stack. */
const failsWith = (words) => ({
  code: 1,
  output: expect.stringMatching(new RegExp(`^.*${words}.*\\n$`)),
});

it("explains itself", async () => {
  expect(await runCli(["--version"])).toEqual({ code: 0, output: `${version}\n` });
  expect((await runCli(["--help"])).output).toMatch(
    /start.*demo.*backup.*restore.*reset-password.*DATABASE_URL/s,
  );
  expect(await runCli(["begin"])).toMatchObject({
    code: 1,
    output: expect.stringContaining("unknown command"),
  });
});

it("says what is wrong with a setting, a port or a data folder", async () => {
  const server = await serverForTest();
  const other = await storageForTest(databaseKinds.at(-1));
  const file = join(other.DATA_DIR, "file");
  writeFileSync(file, "");
  const start = (env) => runCli(["start"], { env: { PORT: "0", ...env } });
  const { port } = new URL(server.url);

  expect(await start({ ...other, PORT: "http" })).toEqual(
    failsWith("PORT: Must be a whole number"),
  );
  expect(await start({ ...other, PORT: port })).toEqual(failsWith(`Port ${port} is in use`));
  expect(await start(server.storage)).toEqual(failsWith("is in use by another process"));
  expect(await start({ DATA_DIR: file })).toEqual(failsWith("Cannot use the data folder"));

  await server.stop();
  const unreachable = await start({ DATABASE_URL: `postgres://crm:secret@127.0.0.1:${port}/crm` });
  expect(unreachable).toEqual(failsWith("Cannot use the database at DATABASE_URL: .*ECONNREFUSED"));
  expect(unreachable.output).not.toContain("secret");
});

describe.each(databaseKinds)("the administrator (%s)", (database) => {
  it("gets a generated password once, and a new one by command whether or not the server runs", async () => {
    const server = await serverForTest({
      database,
      env: { ADMIN_PASSWORD: "", ADMIN_EMAIL: "Boss@example.com" },
    });
    const signInWith = (output) =>
      Office.signIn({
        ...server,
        admin: { email: "boss@example.com", password: PASSWORD.exec(output)[0] },
      });
    await expect.poll(() => server.output, UNTIL_PRINTED).toMatch(PASSWORD);
    const firstSession = await signInWith(server.output);

    expect(await server.command("reset-password", "other@example.com")).toEqual(
      failsWith("The administrators are: boss@example.com"),
    );
    await signInWith((await server.command("reset-password", "BOSS@example.com")).output);
    expect((await firstSession.request("GET", "/auth/me")).status).toBe(401);

    await server.stop();
    const { output } = await server.command("reset-password", "boss@example.com");
    await server.start();
    await signInWith(output);
    expect(server.output).not.toContain("Password");
  });
});

it("keeps the demo away from a real company", async () => {
  const real = await serverForTest();
  await real.stop();
  expect(await runCli(["demo"], { env: { ...real.storage, PORT: "0" } })).toEqual(
    failsWith("holds a real company"),
  );

  const storage = await storageForTest();
  const unreachable = `postgres://127.0.0.1:${new URL(real.url).port}/crm`;
  const demo = await serverForTest({
    command: "demo",
    storage,
    cwd: storage.DATA_DIR,
    env: { DATA_DIR: "", DATABASE_URL: unreachable },
  });
  await expect.poll(() => demo.output, UNTIL_PRINTED).toMatch(PASSWORD);
  const [, email, password] = new RegExp(`(\\S+@\\S+) +(${PASSWORD.source})`).exec(demo.output);

  expect((await signIn(demo, { email, password })).user.role).toBe("admin");
  expect(existsSync(join(storage.DATA_DIR, "demo-data"))).toBe(true);
});

it("refuses the worst that fits in a request within a small heap, and logs no secret", async () => {
  const server = await serverForTest({
    database: databaseKinds.at(-1),
    env: { NODE_OPTIONS: "--max-old-space-size=256" },
  });
  const company = await createCompany(server, { products: 1000 });
  const { rep, office } = company;
  const many = (item, count) => Array(count).fill(item);
  const manyKeys = Object.fromEntries(Array.from({ length: 150_000 }, (_, key) => [key, null]));
  const bodies = [
    ["/orders", { lines: many({}, 690_000) }, 400],
    ["/journey", { stops: many(0, 1_000_000) }, 400],
    ["/customers", { editedFields: many(0, 1_000_000) }, 400],
    ["/surveys", { answers: manyKeys }, 400],
    ["/office/surveys", { questions: many({ options: many(0, 1000) }, 1000) }, 400],
    ["/orders", `${"[".repeat(1_000_000)}${"]".repeat(1_000_000)}`, 400],
    ["/orders", { note: "x".repeat(50_000_000) }, 413],
    ["/auth/login", `{"password":"${rep.password}"`, 400],
  ];

  for (const [path, body, status] of bodies) {
    const answer = await office.request("POST", path, body);
    expect([path, answer.status]).toEqual([path, status]);
    expect(JSON.stringify(answer.body).length).toBeLessThan(10_000);
  }
  const largest = Array.from({ length: 32 }, (_, index) =>
    rep.request("POST", "/orders", onTheWire(sampleOrder(company, index, 1000))),
  );
  expect((await Promise.all(largest)).map(({ status }) => status)).toEqual(many(201, 32));
  expect((await rep.pull()).changes.orders).toHaveLength(32);
  for (const secret of [rep.token, rep.password, server.admin.password])
    expect(server.output).not.toContain(secret);
});
