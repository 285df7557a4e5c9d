import type { SqlConnection, SqlValue } from "@sales-crm/offline";
import { type SQLiteStatement, deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

/** Each user has a file of their own, so that reps who share a tablet never see each other's work. */
export async function openUserDatabase(userId: string): Promise<SqlConnection> {
  const name = `user-${userId}.db`;
  const database = await openDatabaseAsync(name);
  await database.execAsync(`
    PRAGMA page_size = 16384; -- A catalogue is stored in fewer, larger writes.
    PRAGMA cache_size = -16384; -- In kB: a page of a sync fits, with the indexes that it changes.
    PRAGMA journal_mode = WAL; -- The browser build has none, and ignores this.
    PRAGMA synchronous = FULL; -- A commit outlasts a flat battery.
    PRAGMA temp_store = MEMORY`);

  // Every call crosses to another thread, so a statement is prepared only once. Closing frees them.
  const statements = new Map<string, SQLiteStatement>();
  async function execute<Result>(
    sql: string,
    work: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    try {
      return await work(statement);
    } catch (error) {
      // A statement remembers its failure, and would report it again when the database closes.
      statements.delete(sql);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    exec: (sql) => database.execAsync(sql),
    query: <Row>(sql: string, params: SqlValue[]) =>
      execute(sql, async (statement) => (await statement.executeAsync<Row>(params)).getAllAsync()),
    run: (sql, params) =>
      execute(sql, async (statement) => (await statement.executeAsync(params)).changes),
    async close() {
      const tables = await database
        .getAllAsync("SELECT 1 FROM sqlite_schema LIMIT 1")
        .finally(() => database.closeAsync());
      // A browser has six files in all. A user whose tables could not be made must give theirs
      // back, or no one else's database would have one left for its journal.
      if (tables.length === 0) await deleteDatabaseAsync(name);
    },
  };
}
