import type { OrderFilter } from "@sales-crm/domain";
import { type SQL, and, between, eq, or, sql } from "drizzle-orm";

import type { Orm } from "../db/database";
import { customers, orders } from "../db/schema";
import { matchesSearch } from "../db/sql";
import { ordersIn, scopeOf } from "../reports/scope";
import { companySettings } from "../settings/company-settings";

const forCustomers = (condition: SQL | undefined): SQL =>
  sql`${orders.customerId} in (select ${customers.id} from ${customers} where ${condition ?? sql`true`})`;

/**
 * A reference is the start of an id, so the orders that have it lie together in the primary key.
 */
function hasReference(search: string): SQL | undefined {
  if (!/^[\da-f]{4}(-?[\da-f]{0,4})?$/i.test(search)) return undefined;
  const start = search.replace("-", "");
  return between(orders.id, start.padEnd(32, "0"), start.padEnd(32, "f"));
}

/** The filters of the orders list and its export, as a condition on the orders table alone. */
export async function orderConditions(orm: Orm, filter: OrderFilter): Promise<SQL | undefined> {
  const { status, userId, customerId, from, to, search } = filter;
  const timeZone = from || to ? (await companySettings(orm)).timeZone : "";
  const conditions = [
    status && eq(orders.status, status),
    userId && eq(orders.userId, userId),
    customerId && eq(orders.customerId, customerId),
    ordersIn(scopeOf(filter, timeZone)),
    search && or(hasReference(search), forCustomers(matchesSearch(customers.searchText, search))),
  ];
  return and(...conditions.map((condition) => condition || undefined));
}
