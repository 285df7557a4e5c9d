import type { ImportKind } from "@sales-crm/domain";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import { customerKeys, productKeys } from "../db/derived";
import { customers, products } from "../db/schema";

/** Where one kind of import is stored. */
interface Target {
  table: PgTable;
  /** The unique column that holds the `codeKey` of the SKU or code. */
  keyColumn: PgColumn;
  /** What a new record has where the file gives nothing. */
  defaults: Record<string, unknown>;
  derive(record: never): Record<string, string>;
  /** The columns that a row fills beside the file's fields. */
  otherFields: string[];
  /** The columns that take the time of the change. */
  stampFields: string[];
}

export const targets: Record<ImportKind, Target> = {
  products: {
    table: products,
    keyColumn: products.skuKey,
    defaults: { description: "", active: true, slideOrder: 0 },
    derive: productKeys,
    otherFields: ["skuKey", "searchText"],
    stampFields: ["changedAt"],
  },
  customers: {
    table: customers,
    keyColumn: customers.codeKey,
    defaults: { address1: "", town: "", postcode: "" },
    derive: customerKeys,
    otherFields: ["codeKey", "searchText", "territoryId"],
    stampFields: ["changedAt", "updatedAt"],
  },
};
