import { randomBytes } from "node:crypto";

import { Injectable } from "@nestjs/common";
import type { Instant } from "@sales-crm/domain";
import { and, eq, gt, isNull, lt, sql } from "drizzle-orm";

import type { Caller } from "../common/access";
import { digest } from "../common/digest";
import { Batcher } from "../db/batcher";
import { Database } from "../db/database";
import { sessions, users } from "../db/schema";

type Client = Caller["client"];

const DAY_MS = 86_400_000;

/** A tablet's session runs from its last use, so that a working rep is never signed out. */
export const SESSION_MS: Record<Client, number> = { tablet: 90 * DAY_MS, panel: 7 * DAY_MS };

const fromNow = (milliseconds: number): string => new Date(Date.now() + milliseconds).toISOString();

type LiveSession = Caller & { expiresAt: Instant };

@Injectable()
export class SessionsService {
  /**
   * Every request asks the database, so that a revocation holds at once. Those that come together
   * share a query.
   */
  private readonly lookups = new Batcher((hashes: string[]) => this.find(hashes), {
    inBatch: 100,
    batches: 2,
  });
  private readonly query;

  constructor(private readonly database: Database) {
    const { id, email, name, role, disabled, territoryId, pastTerritoryIds, territoryMoves } =
      users;
    const user = { id, email, name, role, disabled, territoryId, pastTerritoryIds, territoryMoves };
    const { tokenHash, client, expiresAt } = sessions;
    this.query = database.orm
      .select({ ...user, tokenHash, client, expiresAt })
      .from(sessions)
      .innerJoin(users, eq(id, sessions.userId))
      .where(
        and(
          sql`${tokenHash} = any(${sql.placeholder("hashes")}::text[])`,
          gt(expiresAt, sql`now()`),
          eq(disabled, false),
          isNull(users.deletedAt),
        ),
      )
      .prepare("sessions");
  }

  async start(userId: string, client: Client): Promise<string> {
    const token = randomBytes(32).toString("base64url");
    const expiresAt = fromNow(SESSION_MS[client]);
    const { orm } = this.database;
    await orm
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), lt(sessions.expiresAt, fromNow(0))));
    await orm.insert(sessions).values({ tokenHash: digest(token), userId, client, expiresAt });
    return token;
  }

  async callerOf(token: string): Promise<Caller | undefined> {
    const tokenHash = digest(token);
    const session = await this.lookups.add(tokenHash);
    if (session?.client === "tablet" && session.expiresAt < fromNow(SESSION_MS.tablet - DAY_MS)) {
      await this.database.orm
        .update(sessions)
        .set({ expiresAt: fromNow(SESSION_MS.tablet) })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return session;
  }

  async end({ tokenHash }: Caller): Promise<void> {
    await this.database.orm.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }

  private async find(hashes: string[]): Promise<(LiveSession | undefined)[]> {
    const found = await this.query.execute({ hashes: `{${hashes.join()}}` });
    return hashes.map((hash) => found.find(({ tokenHash }) => tokenHash === hash));
  }
}
