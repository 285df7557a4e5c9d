import { randomUUID } from "node:crypto";

import {
  type ColumnMapping,
  type Credentials,
  type Customer,
  type ImportKind,
  type ImportResult,
  type OfficeOrder,
  type OfficeOrderSummary,
  type OrderReceipt,
  type OrderUpload,
  type Page,
  type Product,
  type Session,
  type Territory,
  type User,
  customerSchema,
  officeOrderSchema,
  officeOrderSummarySchema,
  orderUploadSchema,
  pageOf,
  productSchema,
} from "@sales-crm/domain";
import { z } from "zod";

import { aCustomer, aProduct } from "../../packages/offline/testing/builders";
import { type Pulled, pullAll } from "../../packages/offline/testing/head-office";
import { Api, fileForm, withQuery } from "./api";

export const signIn = (
  server: { url: string },
  { email, password }: Credentials,
): Promise<Session> => new Api(server).post("/auth/login", { email, password });

export const onTheWire = (order: OrderUpload): object => z.encode(orderUploadSchema, order);

/** A signed-in rep without a tablet. */
export class Rep extends Api {
  declare readonly token: string;
  readonly user: User;
  readonly email: string;
  readonly password: string;

  constructor(server: { url: string }, { token, user }: Session, password: string) {
    super(server, token);
    this.user = user;
    this.email = user.email;
    this.password = password;
  }

  send(order: OrderUpload): Promise<OrderReceipt> {
    return this.post("/orders", onTheWire(order));
  }

  /** Every page of one sync, joined. */
  pull(since?: string): Promise<Pulled> {
    return pullAll(
      async ({ path, query }) => ({ status: 200, body: await this.get(withQuery(path, query)) }),
      this.token,
      since,
    );
  }
}

/** Head office, through its routes. What these helpers take and give has money in minor units. */
export class Office extends Api {
  static async signIn(server: { url: string; admin: Credentials }): Promise<Office> {
    return new Office(server, (await signIn(server, server.admin)).token);
  }

  addTerritory(name = "North"): Promise<Territory> {
    return this.post("/office/territories", { name });
  }

  async addRep(territoryId: string | null, fields: Partial<User> = {}): Promise<Rep> {
    const password = randomUUID();
    const account = {
      email: `rep-${randomUUID().slice(0, 8)}@example.com`,
      name: "North rep",
      ...fields,
    };
    await this.post("/office/users", { ...account, password, territoryId });
    return new Rep(this.server, await signIn(this.server, { ...account, password }), password);
  }

  /** Twelve to a case, at 24.00 a case and 2.50 a unit, unless `fields` say otherwise. */
  async addProduct(fields: Partial<Product> = {}): Promise<Product> {
    return productSchema.parse(
      await this.post("/office/products", z.encode(productSchema, aProduct(fields))),
    );
  }

  async addCustomer(territoryId: string, fields: Partial<Customer> = {}): Promise<Customer> {
    return customerSchema.parse(
      await this.post("/office/customers", aCustomer({ territoryId, ...fields })),
    );
  }

  importFile(
    kind: ImportKind,
    content: string | Uint8Array,
    { columns, territoryId }: { columns?: ColumnMapping; territoryId?: string } = {},
  ): Promise<ImportResult> {
    const fields = {
      ...(columns && { columns: JSON.stringify(columns) }),
      ...(territoryId && { territoryId }),
    };
    return this.post(`/office/imports/${kind}`, fileForm(`${kind}.csv`, content, fields));
  }

  /** `query` is the list's query string, such as "status=sent&pageSize=200". */
  async orders(query = ""): Promise<Page<OfficeOrderSummary>> {
    return pageOf(officeOrderSummarySchema).parse(await this.get(`/office/orders?${query}`));
  }

  async order(id: string): Promise<OfficeOrder> {
    return officeOrderSchema.parse(await this.get(`/office/orders/${id}`));
  }

  async accept(id: string): Promise<OfficeOrder> {
    return officeOrderSchema.parse(await this.post(`/office/orders/${id}/accept`));
  }
}
