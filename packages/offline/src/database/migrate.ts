import type { SqlConnection } from "./connection";
import { inTransaction } from "./local-database";

export async function migrate(connection: SqlConnection, steps: readonly string[]): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>("PRAGMA user_version", []);
  const applied = row?.user_version ?? 0;
  if (applied > steps.length) {
    throw new Error("A newer version of Sales CRM stored this tablet's data. Update the app.");
  }
  for (const [index, step] of steps.entries()) {
    if (index < applied) continue;
    await inTransaction(connection, () =>
      connection.exec(`${step}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
