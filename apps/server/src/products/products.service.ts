import { randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";
import type { ListQuery, Page, Product } from "@sales-crm/domain";
import { and, eq, isNull } from "drizzle-orm";

import { found } from "../common/api-error";
import { deletion, live, lockLive } from "../common/live-rows";
import { paged } from "../common/paging";
import type { Records } from "../common/records.controller";
import { Database } from "../db/database";
import { productKeys } from "../db/derived";
import { products } from "../db/schema";
import { matchesSearch } from "../db/sql";

type Input = Omit<Product, "id" | "imageUrl">;

@Injectable()
export class ProductsService implements Records<Product, Input> {
  constructor(private readonly database: Database) {}

  list(query: ListQuery): Promise<Page<Product>> {
    const { orm } = this.database;
    const where = and(isNull(products.deletedAt), matchesSearch(products.searchText, query.search));
    const rows = orm.select().from(products).where(where).orderBy(products.name, products.id);
    return paged(rows, orm.$count(products, where), query);
  }

  async get(id: string): Promise<Product> {
    return found(
      await this.database.orm.select().from(products).where(live(products, id)),
      "product",
    );
  }

  async create(input: Input): Promise<string> {
    const id = randomUUID();
    await this.database.write((tx, changedAt) =>
      tx.insert(products).values({ id, ...input, ...productKeys(input), changedAt }),
    );
    return id;
  }

  update(id: string, patch: Partial<Input>): Promise<void> {
    return this.database.write(async (tx, changedAt) => {
      const stored = await lockLive(tx, products, id, "product");
      const keys = productKeys({ ...stored, ...patch });
      await tx
        .update(products)
        .set({ ...patch, ...keys, changedAt })
        .where(eq(products.id, id));
    });
  }

  remove(id: string): Promise<void> {
    return this.database.write(async (tx, stamp) => {
      await lockLive(tx, products, id, "product");
      await tx
        .update(products)
        .set({ ...deletion(stamp), skuKey: null })
        .where(eq(products.id, id));
    });
  }
}
