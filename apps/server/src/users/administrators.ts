import { and, eq, isNull } from "drizzle-orm";

import { passwordColumns } from "../auth/passwords";
import { signOutEverywhere } from "../auth/sign-out-everywhere";
import { CommandError } from "../common/command-error";
import type { Database } from "../db/database";
import { searchable } from "../db/derived";
import { users } from "../db/schema";
import { lockKey } from "../db/sql";

export const canAdminister = and(
  eq(users.role, "admin"),
  eq(users.disabled, false),
  isNull(users.deletedAt),
);

/** Whether it was made: a company that has any user gets none. */
export async function createFirstAdmin(
  database: Database,
  email: string,
  password: string,
): Promise<boolean> {
  const name = "Administrator";
  const secret = await passwordColumns(password);
  return database.write(async (tx, changedAt) => {
    await lockKey(tx, "users");
    if ((await tx.$count(users)) > 0) return false;
    await tx
      .insert(users)
      .values({ email, name, role: "admin", ...secret, ...searchable(name, email), changedAt });
    return true;
  });
}

export async function resetPassword(
  database: Database,
  email: string,
  password: string,
): Promise<void> {
  const secret = await passwordColumns(password);
  await database.transaction(async (tx) => {
    const admins = await tx
      .select({ id: users.id, email: users.email })
      .from(users)
      .where(canAdminister);
    const admin = admins.find((candidate) => candidate.email === email);
    if (!admin) {
      const known = admins.map((candidate) => candidate.email).join(", ") || "none";
      throw new CommandError(`${email} is not an administrator. The administrators are: ${known}`);
    }
    await tx.update(users).set(secret).where(eq(users.id, admin.id));
    await signOutEverywhere(tx, admin.id);
  });
}
