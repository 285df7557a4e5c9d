import { and, eq, ne } from "drizzle-orm";

import type { Caller } from "../common/access";
import type { Orm } from "../db/database";
import { sessions } from "../db/schema";

/** Ends a user's sessions, but for the one by which the change that calls for it is being made. */
export async function signOutEverywhere(tx: Orm, userId: string, by?: Caller): Promise<void> {
  await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), by && ne(sessions.tokenHash, by.tokenHash)));
}
