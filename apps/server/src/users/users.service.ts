import { randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";
import type { ListQuery, OfficeUser, Page, Role, userInputSchema } from "@sales-crm/domain";
import { type SQL, and, eq, getTableColumns, isNull } from "drizzle-orm";
import type { z } from "zod";

import { passwordColumns } from "../auth/passwords";
import { signOutEverywhere } from "../auth/sign-out-everywhere";
import type { Caller } from "../common/access";
import { found } from "../common/api-error";
import { inUse } from "../common/conflicts";
import { deletion, live, lockLive } from "../common/live-rows";
import { paged } from "../common/paging";
import type { Records } from "../common/records.controller";
import { Database, type Orm } from "../db/database";
import { searchable } from "../db/derived";
import { territories, users } from "../db/schema";
import { lockKey, matchesSearch } from "../db/sql";
import { checkTerritory } from "../territories/check-territory";
import { canAdminister } from "./administrators";
import { asUser } from "./as-user";

type Input = z.output<typeof userInputSchema>;
type Row = typeof users.$inferSelect;

@Injectable()
export class UsersService implements Records<OfficeUser, Input> {
  constructor(private readonly database: Database) {}

  async list(query: ListQuery & { territoryId?: string; role?: Role }): Promise<Page<OfficeUser>> {
    const where = and(
      isNull(users.deletedAt),
      query.territoryId ? eq(users.territoryId, query.territoryId) : undefined,
      query.role && eq(users.role, query.role),
      matchesSearch(users.searchText, query.search),
    );
    const rows = this.select(where).orderBy(users.searchText, users.id);
    const { items, total } = await paged(rows, this.database.orm.$count(users, where), query);
    return { items: items.map(asUser), total };
  }

  async get(id: string): Promise<OfficeUser> {
    return asUser(found(await this.select(live(users, id)), "user"));
  }

  async create({ password, ...input }: Input): Promise<string> {
    const id = randomUUID();
    const secret = await passwordColumns(password);
    await this.database.write(async (tx, changedAt) => {
      await checkTerritory(tx, input.territoryId);
      await tx
        .insert(users)
        .values({ id, ...input, ...secret, ...searchable(input.name, input.email), changedAt });
    });
    return id;
  }

  async update(id: string, { password, ...patch }: Partial<Input>, caller?: Caller): Promise<void> {
    const secret = password ? await passwordColumns(password) : {};
    await this.keepingAnAdmin(id, async (tx, changedAt, stored) => {
      await checkTerritory(tx, patch.territoryId);
      const { name, email, territoryId } = { ...stored, ...patch };
      await tx
        .update(users)
        .set({
          ...patch,
          ...secret,
          ...searchable(name, email),
          ...move(stored, territoryId),
          changedAt,
        })
        .where(eq(users.id, id));
      if (patch.disabled) await signOutEverywhere(tx, id);
      else if (password) await signOutEverywhere(tx, id, caller);
    });
  }

  remove(id: string): Promise<void> {
    return this.keepingAnAdmin(id, async (tx, stamp) => {
      await tx.update(users).set(deletion(stamp)).where(eq(users.id, id));
      await signOutEverywhere(tx, id);
    });
  }

  /** Changes take turns, or two administrators could each remove the other. */
  private keepingAnAdmin(
    id: string,
    change: (tx: Orm, stamp: string, stored: Row) => Promise<void>,
  ) {
    return this.database.write(async (tx, stamp) => {
      await lockKey(tx, "users");
      const stored = await lockLive(tx, users, id, "user");
      await change(tx, stamp, stored);
      if (stored.role === "admin" && (await tx.$count(users, canAdminister)) === 0) {
        throw inUse("This is the last administrator. Add another first");
      }
    });
  }

  private select(where: SQL | undefined) {
    return this.database.orm
      .select({ ...getTableColumns(users), territoryName: territories.name })
      .from(users)
      .leftJoin(territories, eq(territories.id, users.territoryId))
      .where(where);
  }
}

/** Counting the move changes the rep's epoch, so that their tablet pulls afresh. */
function move(
  { territoryId: from, pastTerritoryIds, territoryMoves }: Row,
  to: string | null,
): Partial<Row> {
  if (from === to) return {};
  const left = from && !pastTerritoryIds.includes(from) ? [from] : [];
  return { pastTerritoryIds: [...pastTerritoryIds, ...left], territoryMoves: territoryMoves + 1 };
}
