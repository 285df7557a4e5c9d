import sqlite from "node-sqlite3-wasm";

import type { SqlConnection, SqlValue } from "../src/database/connection";

/** A tablet's storage: one real SQLite database, which outlives the connections to it. */
export class Disk {
  private readonly database: sqlite.Database;
  private readonly prepared = new Map<string, sqlite.Statement>();
  private connection: SqlConnection | null = null;
  private statementsLeft = Infinity;

  /** In memory, unless a file is named. */
  constructor(file?: string) {
    this.database = new sqlite.Database(file);
  }

  /** Ends any earlier connection, as the death of its process would. */
  connect(): SqlConnection {
    this.crash();
    const run = async <Result>(statement: () => Result): Promise<Result> => {
      if (this.connection === connection && this.statementsLeft-- === 0) this.crash();
      if (this.connection !== connection) throw new Error("The app was killed");
      return statement();
    };
    const connection: SqlConnection = {
      exec: (sql) => run(() => this.database.exec(sql)),
      query: (sql, params) => run(() => this.rows(sql, ...params)),
      run: (sql, params) => connection.query(sql, params).then(() => this.lastChanges),
      close: async () => void (this.connection === connection && this.crash()),
    };
    this.connection = connection;
    return connection;
  }

  get crashed(): boolean {
    return this.connection === null;
  }

  /** What was not committed is lost, and the connection runs nothing more. */
  crash(): void {
    if (this.database.isOpen && this.database.inTransaction) this.database.exec("ROLLBACK");
    this.connection = null;
    this.statementsLeft = Infinity;
  }

  crashAfter(statements: number): void {
    this.statementsLeft = statements;
  }

  /** From now on, SQLite itself refuses a write that needs another page. */
  fill(): void {
    this.database.exec("VACUUM; PRAGMA max_page_count = 1");
  }

  /** Full at the last step of queuing, however little is written. */
  fillAtOutbox(): void {
    this.database.exec(`CREATE TRIGGER full BEFORE INSERT ON outbox
      BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);
  }

  makeRoom(): void {
    this.database.exec("PRAGMA max_page_count = 1000000; DROP TRIGGER IF EXISTS full");
  }

  /** Looks at the database behind the engine's back. */
  rows<Row>(sql: string, ...params: SqlValue[]): Row[] {
    const statement = this.prepared.get(sql) ?? this.database.prepare(sql);
    this.prepared.set(sql, statement);
    try {
      return statement.all(params) as Row[];
    } catch (error) {
      // A statement that has failed cannot be run again, and finalizing it repeats its error.
      this.prepared.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  /** How many rows the last write changed. */
  get lastChanges(): number {
    return this.rows<{ changes: number }>("SELECT changes() AS changes")[0]!.changes;
  }

  /** Frees SQLite's memory, which the garbage collector does not. */
  destroy(): void {
    this.crash();
    for (const statement of this.prepared.values()) statement.finalize();
    this.prepared.clear();
    if (this.database.isOpen) this.database.close();
  }
}
