import type { Collection } from "@sales-crm/domain";

import { StorageError } from "../errors";
import { Listeners } from "../listeners";
import type { SqlConnection, SqlValue } from "./connection";

/** What a write changed, and so what a screen has to read again. */
export type Topic = Collection | "drafts" | "outbox";

export interface Reader {
  query<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  /** Listeners hear of these topics once the transaction has committed. */
  touch(...topics: Topic[]): void;
}

/**
 * All access goes through one queue on one connection. expo-sqlite's own transactions let other
 * callers' statements in, and a rollback would then take their acknowledged writes with it.
 */
export class LocalDatabase {
  readonly changes = new Listeners<ReadonlySet<Topic>>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlConnection) {}

  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.inTurn(() =>
      work({ query: (sql, ...params) => this.connection.query(sql, params) }),
    );
  }

  /** `work` must use only the transaction that it is given: a nested call would wait for ever. */
  async write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const touched = new Set<Topic>();
    const tx: Transaction = {
      query: (sql, ...params) => storing(this.connection.query(sql, params)),
      touch: (...topics) => topics.forEach((topic) => touched.add(topic)),
    };
    const result = await this.inTurn(() => inTransaction(this.connection, () => work(tx)));
    if (touched.size > 0) this.changes.emit(touched);
    return result;
  }

  /** A lone statement is its own transaction, and one trip to SQLite's thread. True if it changed a row. */
  async writeOne(topic: Topic, sql: string, ...params: SqlValue[]): Promise<boolean> {
    const rows = await this.inTurn(() => storing(this.connection.run(sql, params)));
    if (rows > 0) this.changes.emit(new Set([topic]));
    return rows > 0;
  }

  close(): Promise<void> {
    return this.inTurn(() => this.connection.close());
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }
}

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await storing(connection.exec("BEGIN IMMEDIATE"));
  try {
    const result = await work();
    await storing(connection.exec("COMMIT"));
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and then refuses to do so again.
    await connection.exec("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

const storing = <Result>(statement: Promise<Result>): Promise<Result> =>
  statement.catch((cause: unknown) => {
    throw new StorageError(cause);
  });
