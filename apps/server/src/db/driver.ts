import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** Drizzle, on either database, inside a transaction or not. */
export type Orm = PgDatabase<PgQueryResultHKT>;

export const ormOptions = { casing: "snake_case" } as const;

/** What differs between the embedded database and a PostgreSQL server. */
export interface Driver {
  orm: Orm;
  transaction<Result>(work: (tx: Orm) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
