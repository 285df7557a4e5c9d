import { type Customer, type Instant, codeKey } from "@sales-crm/domain";

import type { Reader } from "../database/local-database";
import { IN_LIST, selectRecords } from "../records/store";

/** SQL for the customers that a rep sees in lists. It matches the index `customersListed`. */
export const LISTED = "NOT gone AND deletedAt IS NULL";

const HAS_ORDERS = `(
  EXISTS (SELECT 1 FROM orders WHERE customerId = customers.id)
  OR EXISTS (SELECT 1 FROM drafts WHERE customerId = customers.id)
)`;

export interface CustomerView extends Customer {
  /** False once it is deleted, hidden or moved to another territory. */
  listed: boolean;
  /** Drafts and waiting orders count. Such a customer can be hidden, but not deleted. */
  hasOrders: boolean;
}

interface ViewRow {
  data: string;
  listed: number;
  hasOrders: number;
  lastVisitAt: Instant | null;
}

/** In no particular order. `lastVisitAt` counts the orders and calls that are still on their way. */
export async function selectCustomerViews(
  reader: Reader,
  ids: readonly string[],
): Promise<CustomerView[]> {
  const rows = await reader.query<ViewRow>(
    `SELECT data, ${LISTED} AS listed, ${HAS_ORDERS} AS hasOrders, (
       SELECT max(at) FROM (
         SELECT customers.data ->> 'lastVisitAt' AS at
         UNION ALL SELECT max(queuedAt) FROM orders WHERE customerId = customers.id
         UNION ALL SELECT max(at) FROM calls WHERE customerId = customers.id AND outcome = 'visited'
       )
     ) AS lastVisitAt
     FROM customers WHERE id ${IN_LIST}`,
    JSON.stringify(ids),
  );
  return rows.map(({ data, listed, hasOrders, lastVisitAt }) => ({
    ...(JSON.parse(data) as Customer),
    listed: listed === 1,
    hasOrders: hasOrders === 1,
    lastVisitAt,
  }));
}

/** Another customer that holds this code. A hidden customer keeps its code; a deleted one frees it. */
export async function findCodeHolder(
  reader: Reader,
  code: string,
  exceptId: string,
): Promise<Customer | null> {
  const [holder] = await selectRecords(
    reader,
    "customers",
    `WHERE codeKey = ? AND id != ? AND NOT gone AND (deletedAt IS NULL OR ${HAS_ORDERS})`,
    codeKey(code),
    exceptId,
  );
  return holder ?? null;
}
