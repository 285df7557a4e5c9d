import { type SQL, eq, sql } from "drizzle-orm";

import type { Caller } from "../common/access";
import { ApiError } from "../common/api-error";
import type { Orm } from "../db/database";
import { customers } from "../db/schema";

export type CustomerRow = typeof customers.$inferSelect;

type Placed = { territoryId: string | null; pastTerritoryIds: string[] };

const territoriesOf = ({ territoryId, pastTerritoryIds }: Placed): string[] =>
  territoryId ? [territoryId, ...pastTerritoryIds] : pastTerritoryIds;

/** Work done offline may arrive after either has moved, so the past counts too. */
export const everShared = (customer: Placed, rep: Placed): boolean =>
  territoriesOf(customer).some((id) => territoriesOf(rep).includes(id));

/** The same as a condition on the customers table. */
export const everSharedWith = (rep: Placed): SQL =>
  sql`(${customers.pastTerritoryIds} || ${customers.territoryId}) && ${`{${territoriesOf(rep).join()}}`}::uuid[]`;

/** The same for a customer that is missing and one that is another rep's. */
export const unknownCustomer = (): ApiError =>
  new ApiError(
    422,
    "unknown_customer",
    "Head office does not have this customer in your territory",
  );

/**
 * Locked, so that its edits take turns and a move to another territory misses none of its history.
 */
export async function lockCustomer(tx: Orm, id: string): Promise<CustomerRow | undefined> {
  const [customer] = await tx
    .select()
    .from(customers)
    .where(eq(customers.id, id))
    .for("no key update");
  return customer;
}

export async function lockOwnCustomer(tx: Orm, caller: Caller, id: string): Promise<void> {
  const customer = await lockCustomer(tx, id);
  if (!customer || !everShared(customer, caller)) throw unknownCustomer();
}
