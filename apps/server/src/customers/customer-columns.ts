import { eq } from "drizzle-orm";

import type { Orm } from "../db/database";
import { customerKeys } from "../db/derived";
import { orders } from "../db/schema";
import type { CustomerRow } from "./reach";

/** Deleting a customer hides it if it has orders, and otherwise frees its code. */
export async function derivedColumns(
  tx: Orm,
  customer: Pick<CustomerRow, "id" | "code" | "name" | "town" | "deletedAt"> & {
    codeKey?: string | null;
  },
): Promise<Pick<CustomerRow, "codeKey" | "searchText" | "hidden">> {
  const keys = customerKeys(customer);
  if (!customer.deletedAt) return { ...keys, hidden: false };
  const hidden = (await tx.$count(orders, eq(orders.customerId, customer.id))) > 0;
  // It may have lost its code to another customer between its deletion and its first order.
  const keepsCode = hidden && customer.codeKey !== null;
  return { ...keys, hidden, codeKey: keepsCode ? keys.codeKey : null };
}
