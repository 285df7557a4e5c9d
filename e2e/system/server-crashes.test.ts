import { describe, expect, it, onTestFinished } from "vitest";

import { Api } from "../support/api";
import { createCompany, sampleOrder } from "../support/company";
import { linkTo } from "../support/database-link";
import { onTheWire } from "../support/office";
import { OrderStream } from "../support/order-stream";
import { databaseKinds } from "../support/server";
import { serverForTest, storageForTest } from "../support/test-server";

describe.each(databaseKinds)("a server under 32 writers (%s)", (database) => {
  it("loses no acknowledged order to kill -9, and keeps no part of one", async () => {
    const server = await serverForTest({ database });
    const stream = new OrderStream(await createCompany(server, { products: 100, customers: 50 }));

    for (const orders of [1, 40, 70, 100, 130]) {
      stream.start(32);
      await stream.untilMore(orders);
      await server.kill();
      await stream.stop();
      await server.start();
    }

    expect(stream.inDoubt).toHaveLength(5 * 32);
    await stream.expectNothingLost();
  });

  it("answers the requests under way when it is asked to stop", async () => {
    const server = await serverForTest({ database });
    const stream = new OrderStream(await createCompany(server));
    stream.start(32);
    await stream.untilMore(50);

    expect(await server.stop()).toBe(0);
    await stream.stop();
    await server.start();
    expect([...stream.statuses]).toEqual([201]);
    await stream.expectNothingLost();
  });
});

describe.each(databaseKinds.filter((kind) => kind === "postgres"))("servers on %s", (database) => {
  async function twoServers() {
    const admin = { email: "admin@example.com", password: crypto.randomUUID() };
    const options = {
      storage: await storageForTest(database),
      env: { ADMIN_PASSWORD: admin.password },
    };
    const servers = await Promise.all([serverForTest(options), serverForTest(options)]);
    return { servers, company: await createCompany({ url: servers[0].url, admin }) };
  }

  it("start together on an empty database, and store once an order that both receive", async () => {
    const { servers, company } = await twoServers();
    const reps = servers.map((server) => new Api(server, company.rep.token));

    for (let index = 0; index < 50; index++) {
      const order = onTheWire(sampleOrder(company, index));
      // Every other time the id comes with other content, for another customer.
      const rival =
        index % 2 ? { ...order, customerId: company.customers[(index + 1) % 5].id } : order;
      const answers = await Promise.all([
        reps[0].request("POST", "/orders", order),
        reps[1].request("POST", "/orders", rival),
      ]);
      expect(answers.map(({ status }) => status).sort()).toEqual(
        index % 2 ? [201, 409] : [200, 201],
      );
    }
    expect((await company.office.orders()).total).toBe(50);
    expect((await company.office.get("/office/users?role=admin")).total).toBe(1);
  });

  it("share one count of sign-in tries", async () => {
    const { servers, company } = await twoServers();
    const guess = { email: company.rep.email, password: "a guess" };
    const tries = await Promise.all(
      Array.from({ length: 16 }, (_, index) =>
        new Api(servers[index % 2]).request("POST", "/auth/login", guess),
      ),
    );
    expect(tries.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(6).fill(429),
    ]);
  });

  it("answer 503 while the database is lost, and resume by themselves", async () => {
    const storage = await storageForTest(database);
    const link = await linkTo(storage.DATABASE_URL);
    onTestFinished(link.close);
    const server = await serverForTest({ storage: { ...storage, DATABASE_URL: link.url } });
    const company = await createCompany(server);
    const stream = new OrderStream(company);

    // More outages than the pool has connections, so that a leak of one each time would show.
    for (let outage = 0; outage < 12; outage++) {
      stream.start(32);
      await stream.untilMore(10);
      link.cut();
      for (const path of ["/health", "/sync"]) {
        expect(await company.rep.request("GET", path)).toMatchObject({
          status: 503,
          body: { error: { code: "unavailable" } },
        });
      }
      await stream.stop();
      link.mend();
    }

    expect([...stream.statuses].sort()).toEqual([201, 503]);
    await stream.expectNothingLost();
    expect(server.output).not.toContain(company.rep.token);
  });
});
