import { randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";
import { type ListQuery, type Page, type Territory, countOf } from "@sales-crm/domain";
import { and, eq, isNull } from "drizzle-orm";

import { found } from "../common/api-error";
import { inUse } from "../common/conflicts";
import { deletion, live, lockLive } from "../common/live-rows";
import { paged } from "../common/paging";
import type { Records } from "../common/records.controller";
import { Database } from "../db/database";
import { searchable } from "../db/derived";
import { customers, territories, users } from "../db/schema";
import { matchesSearch } from "../db/sql";

type Input = Omit<Territory, "id">;

@Injectable()
export class TerritoriesService implements Records<Territory, Input> {
  constructor(private readonly database: Database) {}

  list(query: ListQuery): Promise<Page<Territory>> {
    const { orm } = this.database;
    const where = and(
      isNull(territories.deletedAt),
      matchesSearch(territories.searchText, query.search),
    );
    const rows = orm
      .select()
      .from(territories)
      .where(where)
      .orderBy(territories.searchText, territories.id);
    return paged(rows, orm.$count(territories, where), query);
  }

  async get(id: string): Promise<Territory> {
    return found(
      await this.database.orm.select().from(territories).where(live(territories, id)),
      "territory",
    );
  }

  async create({ name }: Input): Promise<string> {
    const id = randomUUID();
    await this.database.write((tx, changedAt) =>
      tx.insert(territories).values({ id, name, ...searchable(name), changedAt }),
    );
    return id;
  }

  update(id: string, patch: Partial<Input>): Promise<void> {
    return this.database.write(async (tx, changedAt) => {
      const { name } = { ...(await lockLive(tx, territories, id, "territory")), ...patch };
      await tx
        .update(territories)
        .set({ name, ...searchable(name), changedAt })
        .where(eq(territories.id, id));
    });
  }

  remove(id: string): Promise<void> {
    return this.database.write(async (tx, stamp) => {
      await lockLive(tx, territories, id, "territory");
      for (const [table, thing] of [
        [users, "user"],
        [customers, "customer"],
      ] as const) {
        const count = await tx.$count(
          table,
          and(eq(table.territoryId, id), isNull(table.deletedAt)),
        );
        if (count > 0)
          throw inUse(`This territory still has ${countOf(count, thing)} to move first`);
      }
      await tx.update(territories).set(deletion(stamp)).where(eq(territories.id, id));
    });
  }
}
