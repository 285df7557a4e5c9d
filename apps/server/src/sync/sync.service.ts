import { Injectable } from "@nestjs/common";
import { type Collection, type SyncPage, type SyncQuery, collections } from "@sales-crm/domain";
import { and, gt, sql } from "drizzle-orm";

import type { Caller } from "../common/access";
import { Database } from "../db/database";
import { settings } from "../db/schema";
import { queryRows } from "../db/sql";
import { type Feed, feeds } from "./feeds";
import { type Position, fromPageToken, toPageToken } from "./page-token";

/** In small records. */
const PAGE_SIZE = 2_000;

type Key = NonNullable<Position["after"]>;

const listForEach = <Item>() =>
  Object.fromEntries(collections.map((name) => [name, [] as Item[]])) as Record<Collection, Item[]>;

@Injectable()
export class SyncService {
  constructor(private readonly database: Database) {}

  /**
   * Rows go out in the order of their change stamps, with no upper bound. One that changes during
   * the pull moves to the end, and is sent again by the next pull, since it lies past the cursor.
   */
  async page(caller: Caller, query: SyncQuery): Promise<SyncPage> {
    const position = query.page ? fromPageToken(query.page) : await this.begin(caller, query);
    const { epoch, changed } = await this.overview(position);
    const changes = listForEach<unknown>();
    const deletions = listForEach<string>();

    let room = PAGE_SIZE;
    while (room > 0 && position.done < collections.length) {
      const name = collections[position.done]!;
      const feed: Feed = feeds[name];
      const limit = Math.min(Math.ceil(room), feed.batch ?? PAGE_SIZE);
      const rows = changed[name] ? await this.read(feed, caller, position, limit + 1) : [];

      const kept: Key[] = [];
      let taken = 0;
      for (const row of rows.slice(0, limit)) {
        if (room <= 0) break;
        if (!feed.isGone?.(row, caller)) kept.push(row);
        else if (position.since) deletions[name].push(row.id);
        position.after = { changedAt: row.changedAt, id: row.id };
        room -= feed.weight?.(row) ?? 1;
        taken += 1;
      }
      changes[name].push(...((await feed.records?.(kept, this.database.orm)) ?? kept));
      if (taken === rows.length) Object.assign(position, { done: position.done + 1, after: null });
      else break;
    }

    return {
      changes: changes as SyncPage["changes"],
      deletions,
      nextPage: position.done < collections.length ? toPageToken(position) : null,
      cursor: position.cursor,
      epoch: `${epoch}.${caller.territoryMoves}`,
      serverTime: new Date().toISOString(),
    };
  }

  private async begin(caller: Caller, { since }: SyncQuery): Promise<Position> {
    const [issued] = await queryRows<{ cursor: string }>(
      this.database.orm,
      sql`select issue_cursor(${caller.id}) as cursor`,
    );
    const cursor = new Date(issued!.cursor).toISOString();
    return { since: since || null, cursor, done: 0, after: null };
  }

  /** One look at the end of each table's index, which is all that a pull with nothing new costs. */
  private async overview({ since }: Position) {
    const probes = collections.map((name) => {
      const { table } = feeds[name];
      return sql`(select max(${table.changedAt}) from ${table}) > ${since ?? "-infinity"} as ${sql.identifier(name)}`;
    });
    const [row] = await queryRows<Record<Collection, boolean | null> & { epoch: string }>(
      this.database.orm,
      sql`select ${settings.id} as epoch, ${sql.join(probes, sql`, `)} from ${settings}`,
    );
    const { epoch, ...changed } = row!;
    return { epoch, changed };
  }

  private async read(feed: Feed, caller: Caller, position: Position, limit: number) {
    const { table } = feed;
    const { since, cursor, after } = position;
    const start = after
      ? sql`(${table.changedAt}, ${table.id}) > (${after.changedAt}, ${after.id})`
      : gt(table.changedAt, since ?? "-infinity");
    const rows = await this.database.orm
      .select()
      .from(table)
      .where(and(start, feed.scope?.({ caller, since, cursor })))
      .orderBy(table.changedAt, table.id)
      .limit(limit);
    return rows as Key[];
  }
}
