import { Injectable } from "@nestjs/common";
import { type Collection, type SyncQuery, collectionSchemas, collections } from "@sales-crm/domain";
import { and, gt, sql } from "drizzle-orm";

import type { Caller } from "../common/access";
import { Database } from "../db/database";
import { settings } from "../db/schema";
import { queryRows } from "../db/sql";
import { feeds } from "./feeds";
import { type Position, fromPageToken, toPageToken } from "./page-token";
import { instantText, wireJson } from "./wire-json";

/** In small records. */
const PAGE_SIZE = 5_000;
/** Smaller, so that the tablet soon has something to store while the next one travels. */
const FIRST_PAGE_SIZE = PAGE_SIZE / 2;

/** A collection's share of a page. The two lists are JSON without their brackets. */
interface Share {
  changes: string | null;
  deletions: string | null;
  filled: number;
  /** The row that filled the page, if one did. */
  last: Position["after"];
}

/** One look at the end of each table's index, which is all that a pull with nothing new costs. */
const LATEST_CHANGES = sql.join(
  collections.map((name) => {
    const { table } = feeds[name];
    return sql`(select max(${table.changedAt}) from ${table}) > since as ${sql.identifier(name)}`;
  }),
  sql`, `,
);

@Injectable()
export class SyncService {
  constructor(private readonly database: Database) {}

  /**
   * One page, as JSON. Rows go out in the order of their change stamps, with no upper bound. One
   * that changes during the pull moves to the end, and comes again next time, since it lies past
   * the cursor.
   */
  async page(caller: Caller, query: SyncQuery): Promise<string> {
    const position = query.page ? fromPageToken(query.page) : await this.begin(caller, query);
    const { epoch, ...hasChanged } = await this.overview(position);
    const shares: Partial<Record<Collection, Share>> = {};

    let room = query.page ? PAGE_SIZE : FIRST_PAGE_SIZE;
    for (const name of collections.slice(position.done)) {
      const share = hasChanged[name] ? await this.read(name, caller, position, room) : undefined;
      shares[name] = share;
      position.after = share?.last ?? null;
      if (position.after) break;
      room -= share?.filled ?? 0;
      position.done += 1;
    }

    const lists = (kind: "changes" | "deletions"): string =>
      collections.map((name) => `"${name}":[${shares[name]?.[kind] ?? ""}]`).join();
    const rest = JSON.stringify({
      nextPage: position.after && toPageToken(position),
      cursor: position.cursor,
      epoch: `${epoch}.${caller.territoryMoves}`,
      serverTime: new Date().toISOString(),
    });
    return `{"changes":{${lists("changes")}},"deletions":{${lists("deletions")}},${rest.slice(1)}`;
  }

  private async begin(caller: Caller, { since }: SyncQuery): Promise<Position> {
    const [issued] = await queryRows<{ cursor: string }>(
      this.database.orm,
      sql`select ${instantText(sql`issue_cursor(${caller.id})`)} as cursor`,
    );
    return { since: since || null, cursor: issued!.cursor, done: 0, after: null };
  }

  private async overview({ since }: Position) {
    const [row] = await queryRows<Record<Collection, boolean | null> & { epoch: string }>(
      this.database.orm,
      sql`select ${settings.id} as epoch, ${LATEST_CHANGES}
        from ${settings}, cast(${since ?? "-infinity"} as timestamptz) since`,
    );
    return row!;
  }

  private async read(
    name: Collection,
    caller: Caller,
    position: Position,
    room: number,
  ): Promise<Share> {
    const { table, scope, gone, others, weight = sql`1` } = feeds[name];
    const { since, cursor, after } = position;
    const key = sql`${table.changedAt}, ${table.id}`;
    const start = after
      ? sql`(${key}) > (${after.changedAt}, ${after.id})`
      : gt(table.changedAt, since ?? "-infinity");

    const [share] = await queryRows<Share>(
      this.database.orm,
      sql`select
          string_agg(${wireJson(table, collectionSchemas[name], others)}::text, ',') filter (where not gone) as changes,
          string_agg(to_json(id)::text, ',') filter (where gone and ${since !== null}) as deletions,
          coalesce(max(reach), 0)::int as filled,
          json_agg(json_build_object('changedAt', ${instantText(table.changedAt)}, 'id', id))
            filter (where reach >= ${room}) -> 0 as last
        from (
          select *, ${gone?.(caller) ?? sql`false`} as gone,
            sum(${weight}) over (order by ${key} rows unbounded preceding) as reach
          from (
            select * from ${table} where ${and(start, scope?.({ caller, since, cursor }))}
            order by ${key} limit ${room}
          ) ${table}
        ) ${table}
        where reach - ${weight} < ${room}`,
    );
    return share!;
  }
}
