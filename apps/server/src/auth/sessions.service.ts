import { randomBytes } from "node:crypto";

import { Injectable } from "@nestjs/common";
import { and, eq, gt, isNull, lt, sql } from "drizzle-orm";

import type { Caller } from "../common/access";
import { digest } from "../common/digest";
import { Database } from "../db/database";
import { sessions, users } from "../db/schema";

type Client = Caller["client"];

const DAY_MS = 86_400_000;

/** A tablet's session runs from its last use, so that a working rep is never signed out. */
export const SESSION_MS: Record<Client, number> = { tablet: 90 * DAY_MS, panel: 7 * DAY_MS };

const fromNow = (milliseconds: number): string => new Date(Date.now() + milliseconds).toISOString();

@Injectable()
export class SessionsService {
  private readonly lookup;

  constructor(private readonly database: Database) {
    const { id, email, name, role, disabled, territoryId, pastTerritoryIds, territoryMoves } =
      users;
    const { tokenHash, client, expiresAt } = sessions;
    this.lookup = database.orm
      .select({
        caller: { id, email, name, role, disabled, territoryId, pastTerritoryIds, territoryMoves },
        client,
        expiresAt,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(
        and(
          eq(tokenHash, sql.placeholder("tokenHash")),
          gt(expiresAt, sql`now()`),
          eq(disabled, false),
          isNull(users.deletedAt),
        ),
      )
      .prepare("session");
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
    const [session] = await this.lookup.execute({ tokenHash });
    if (session?.client === "tablet" && session.expiresAt < fromNow(SESSION_MS.tablet - DAY_MS)) {
      await this.database.orm
        .update(sessions)
        .set({ expiresAt: fromNow(SESSION_MS.tablet) })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return session && { ...session.caller, tokenHash, client: session.client };
  }

  async end({ tokenHash }: Caller): Promise<void> {
    await this.database.orm.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }
}
