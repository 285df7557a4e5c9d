import { type Collection, historyCollections } from "@sales-crm/domain";

import type { SqlValue } from "../database/connection";
import type { Transaction } from "../database/local-database";
import { kindOf } from "../outbox/kinds";
import { IN_LIST } from "../records/store";
import { tables } from "../records/tables";

/** Deletes the rows that `condition` picks. One that unsent work needs is only marked as gone. */
export async function dropRecords(
  tx: Transaction,
  name: Collection,
  condition: string,
  ...params: SqlValue[]
): Promise<void> {
  const { namedIds } = tables[name];
  await tx.query(
    `DELETE FROM ${name} WHERE ${condition}
       AND id NOT IN (SELECT recordId FROM outbox WHERE kind = '${kindOf(name) ?? ""}')
       ${namedIds ? `AND id NOT IN (${namedIds})` : ""}`,
    ...params,
  );
  if (namedIds) await tx.query(`UPDATE ${name} SET gone = 1 WHERE ${condition}`, ...params);
  tx.touch(name);
}

/** History leaves with its customer, but for the rep's own, which a restored server may need. */
export async function dropHistoryOf(
  tx: Transaction,
  customerIds: string,
  userId: string,
): Promise<void> {
  for (const name of historyCollections) {
    const condition = `customerId ${IN_LIST} AND data ->> 'userId' IS NOT ?`;
    await dropRecords(tx, name, condition, customerIds, userId);
  }
}
