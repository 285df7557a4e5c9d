import { Injectable } from "@nestjs/common";
import { ACCOUNT_NOT_SET_UP, type Credentials, type PasswordChange } from "@sales-crm/domain";
import { and, eq, isNull, sql } from "drizzle-orm";

import type { Caller } from "../common/access";
import { ApiError, invalidField } from "../common/api-error";
import { Database } from "../db/database";
import { users } from "../db/schema";
import { passwordColumns, passwordMatches } from "./passwords";
import { signOutEverywhere } from "./sign-out-everywhere";

const MOST_TRIES = 10;
const TRY_WINDOW_MINUTES = 15;

@Injectable()
export class AuthService {
  constructor(private readonly database: Database) {}

  async identify(credentials: Credentials): Promise<typeof users.$inferSelect> {
    const user = await this.tryPassword(credentials);
    if (!user) throw new ApiError(401, "wrong_password", "Wrong password");
    return user;
  }

  async changePassword(caller: Caller, change: PasswordChange): Promise<void> {
    if (!(await this.tryPassword({ email: caller.email, password: change.currentPassword }))) {
      throw invalidField("currentPassword", "Wrong password");
    }
    const columns = await passwordColumns(change.newPassword);
    await this.database.transaction(async (tx) => {
      await tx.update(users).set(columns).where(eq(users.id, caller.id));
      await signOutEverywhere(tx, caller.id, caller);
    });
  }

  /**
   * Tries are counted by account and not by address, since a whole company may share a proxy. Each
   * is counted in the database before it is checked, so neither haste nor a second server adds any.
   */
  private async tryPassword({ email, password }: Credentials) {
    const { orm } = this.database;
    const counting = sql`${users.signInTries} > 0
      and ${users.firstTryAt} > now() - make_interval(mins => ${TRY_WINDOW_MINUTES})`;
    const [user] = await orm
      .update(users)
      .set({
        signInTries: sql`case when ${counting} then ${users.signInTries} + 1 else 1 end`,
        firstTryAt: sql`case when ${counting} then ${users.firstTryAt} else now() end`,
      })
      .where(and(eq(users.email, email), eq(users.disabled, false), isNull(users.deletedAt)))
      .returning();

    if (!user) throw new ApiError(403, "account_not_set_up", ACCOUNT_NOT_SET_UP);
    if (user.signInTries > MOST_TRIES) {
      const advice = `Wait ${TRY_WINDOW_MINUTES} minutes, or ask head office for a new password`;
      throw new ApiError(429, "too_many_tries", `Too many tries. ${advice}`);
    }
    if (!(await passwordMatches(user.passwordHash, password))) return undefined;
    await orm.update(users).set({ signInTries: 0 }).where(eq(users.id, user.id));
    return user;
  }
}
