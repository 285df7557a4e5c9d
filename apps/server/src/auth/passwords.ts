import { randomBytes } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";

export const hashPassword = (password: string): Promise<string> => hash(password);

export const passwordMatches = (passwordHash: string, password: string): Promise<boolean> =>
  verify(passwordHash, password);

export const generatePassword = (): string =>
  randomBytes(8)
    .toString("hex")
    .replace(/(.{4})\B/g, "$1-");

/** The columns of a user whose password is set afresh, which also ends a lock-out. */
export const passwordColumns = async (
  password: string,
): Promise<{ passwordHash: string; signInTries: number }> => ({
  passwordHash: await hashPassword(password),
  signInTries: 0,
});
