import { randomUUID } from "node:crypto";
import { cp } from "node:fs/promises";

import type { INestApplication } from "@nestjs/common";
import type { Credentials, Customer, Order, Product, Territory } from "@sales-crm/domain";
import { afterAll, beforeAll, describe, inject } from "vitest";

import { Api } from "../../../e2e/support/api";
import {
  type DatabaseKind,
  type Storage,
  createStorage,
  databaseKinds,
  removeStorage,
} from "../../../e2e/support/databases";
import { Office, type Rep } from "../../../e2e/support/office";
import { aLine, anOrder } from "../../../packages/offline/testing/builders";
import { openDatabase } from "../src/cli/open-database";
import { createApp } from "../src/create-app";
import type { Database } from "../src/db/database";
import { createFirstAdmin } from "../src/users/administrators";

export { fileForm } from "../../../e2e/support/api";
export { onTheWire } from "../../../e2e/support/office";
export * from "../../../packages/offline/testing/builders";

/** But for `kind`, these are there once the suite has begun. */
export interface TestServer {
  kind: DatabaseKind;
  url: string;
  storage: Storage;
  app: INestApplication;
  database: Database;
  admin: Credentials;
  /** Not signed in. */
  stranger: Api;
  office: Office;
  territory: Territory;
  rep: Rep;
}

export async function emptyStorage(kind: DatabaseKind): Promise<Storage> {
  const storage = await createStorage(kind);
  if (kind === "embedded") await cp(inject("templateDir"), storage.DATA_DIR, { recursive: true });
  return storage;
}

/**
 * Runs a suite on each database, against a server in this process that has an administrator and a
 * territory with one rep. The suite's tests share that company.
 */
export function describeServer(name: string, suite: (t: TestServer) => void): void {
  describe.each(databaseKinds)(`${name} (%s)`, (kind) => {
    const t = {
      kind,
      admin: { email: "admin@example.com", password: randomUUID() as string },
    } as TestServer;

    beforeAll(async () => {
      t.storage = await emptyStorage(kind);
      t.database = await openDatabase(t.storage);
      await createFirstAdmin(t.database, t.admin.email, t.admin.password);
      t.app = await createApp(t.database, t.storage.DATA_DIR);
      await t.app.listen(0, "127.0.0.1");
      t.url = await t.app.getUrl();
      t.stranger = new Api(t);
      t.office = await Office.signIn(t);
      t.territory = await t.office.addTerritory();
      t.rep = await t.office.addRep(t.territory.id);
    });

    afterAll(async () => {
      t.app?.getHttpServer().closeAllConnections();
      await t.app?.close();
      await t.database?.close();
      await removeStorage(t.storage);
    });

    suite(t);
  });
}

export const DAY = 86_400_000;

export const fromNow = (milliseconds: number): string =>
  new Date(Date.now() + milliseconds).toISOString();

/** For `toMatchObject` on an answer. */
export const refusal = (status: number, code: string, more: object = {}): object => ({
  status,
  body: { error: { code, ...more } },
});

/** What one sync brings the rep of all that `change` does. */
export async function pullAfter(rep: Rep, change: () => Promise<unknown>): ReturnType<Rep["pull"]> {
  const { cursor } = await rep.pull();
  await change();
  return rep.pull(cursor);
}

/**
 * An order for one case of a new product, from a new customer in the rep's territory. Not yet sent.
 */
export async function newSale(
  t: TestServer,
  fields: Partial<Order> = {},
): Promise<{ product: Product; customer: Customer; order: Order }> {
  const product = await t.office.addProduct();
  const customer = await t.office.addCustomer(t.territory.id);
  return {
    product,
    customer,
    order: anOrder({ customerId: customer.id, lines: [aLine(product)], ...fields }),
  };
}
