import { randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";
import type { CustomerDetails, ListQuery, OfficeCustomer, Page } from "@sales-crm/domain";
import { type SQL, and, eq, getTableColumns, isNull } from "drizzle-orm";

import { found } from "../common/api-error";
import { deletion, live, lockLive } from "../common/live-rows";
import { paged } from "../common/paging";
import type { Records } from "../common/records.controller";
import { Database } from "../db/database";
import { customerKeys } from "../db/derived";
import { customers, territories } from "../db/schema";
import { matchesSearch } from "../db/sql";
import { checkTerritory } from "../territories/check-territory";
import { derivedColumns } from "./customer-columns";
import { moveCustomers } from "./move-customers";

type Input = CustomerDetails & { territoryId: string };

@Injectable()
export class CustomersService implements Records<OfficeCustomer, Input> {
  constructor(private readonly database: Database) {}

  list(query: ListQuery & { territoryId?: string }): Promise<Page<OfficeCustomer>> {
    const where = and(
      isNull(customers.deletedAt),
      query.territoryId ? eq(customers.territoryId, query.territoryId) : undefined,
      matchesSearch(customers.searchText, query.search),
    );
    const rows = this.select(where).orderBy(customers.name, customers.id);
    return paged(rows, this.database.orm.$count(customers, where), query);
  }

  async get(id: string): Promise<OfficeCustomer> {
    return found(await this.select(live(customers, id)), "customer");
  }

  async create(input: Input): Promise<string> {
    const id = randomUUID();
    await this.database.write(async (tx, stamp) => {
      await checkTerritory(tx, input.territoryId);
      await tx
        .insert(customers)
        .values({ id, ...input, ...customerKeys(input), updatedAt: stamp, changedAt: stamp });
    });
    return id;
  }

  update(id: string, { territoryId, ...patch }: Partial<Input>): Promise<void> {
    return this.database.write(async (tx, stamp) => {
      const stored = await lockLive(tx, customers, id, "customer");
      const keys = customerKeys({ ...stored, ...patch });
      await checkTerritory(tx, territoryId);
      await tx
        .update(customers)
        .set({ ...patch, ...keys, updatedAt: stamp, changedAt: stamp })
        .where(eq(customers.id, id));
      if (territoryId) await moveCustomers(tx, stamp, [id], territoryId);
    });
  }

  remove(id: string): Promise<void> {
    return this.database.write(async (tx, stamp) => {
      const stored = await lockLive(tx, customers, id, "customer");
      const derived = await derivedColumns(tx, { ...stored, deletedAt: stamp });
      await tx
        .update(customers)
        .set({ ...deletion(stamp), ...derived, updatedAt: stamp })
        .where(eq(customers.id, id));
    });
  }

  private select(where: SQL | undefined) {
    return this.database.orm
      .select({ ...getTableColumns(customers), territoryName: territories.name })
      .from(customers)
      .innerJoin(territories, eq(territories.id, customers.territoryId))
      .where(where);
  }
}
