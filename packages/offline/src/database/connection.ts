export type SqlValue = string | number | null;

/** One SQLite connection, handed to the engine. The engine never makes two calls at once. */
export interface SqlConnection {
  /** Runs statements that take no parameters and return no rows. */
  exec(sql: string): Promise<void>;
  /** Runs one statement with `?` or `?1` parameters and returns its rows, if it has any. */
  query<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  /** Runs one statement that returns no rows, and gives the number of rows that it changed. */
  run(sql: string, params: SqlValue[]): Promise<number>;
  close(): Promise<void>;
}
