import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import pg from "pg";

export type DatabaseKind = "embedded" | "postgres";

const serverUrl = process.env.TEST_DATABASE_URL;

/** PostgreSQL joins in when `TEST_DATABASE_URL` names a server on which we may create databases. */
export const databaseKinds: DatabaseKind[] = serverUrl ? ["embedded", "postgres"] : ["embedded"];

/** Where a company's data lies, as the settings that name it. */
export interface Storage {
  DATA_DIR: string;
  DATABASE_URL?: string;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createStorage(kind: DatabaseKind): Promise<Storage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "sales-crm-"));
  if (kind === "embedded") return { DATA_DIR };
  const name = `sales_crm_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  return { DATA_DIR, DATABASE_URL: Object.assign(new URL(serverUrl!), { pathname: name }).href };
}

export async function removeStorage({ DATA_DIR, DATABASE_URL }: Storage): Promise<void> {
  await rm(DATA_DIR, { recursive: true, force: true });
  if (!DATABASE_URL) return;
  await administer(`drop database if exists ${new URL(DATABASE_URL).pathname.slice(1)}`);
}
