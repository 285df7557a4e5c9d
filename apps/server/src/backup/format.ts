// A backup is gzipped lines of JSON: a header, then batches of rows, parents before children. It is
// the same for both databases. Gzip's checksum tells a whole file from a cut or damaged one.
import { PRODUCT_NAME } from "@sales-crm/domain";
import { getTableName } from "drizzle-orm";
import { type PgTable, getTableConfig } from "drizzle-orm/pg-core";
import { z } from "zod";

import * as schema from "../db/schema";

export const headerSchema = z.object({
  product: z.literal(PRODUCT_NAME),
  schemaVersion: z.int().min(1),
  takenAt: z.string(),
  tables: z.array(z.string()),
});
export type Header = z.output<typeof headerSchema>;

export const batchSchema = z.object({ table: z.string(), rows: z.array(z.unknown()) });

const withParentsFirst = (table: PgTable): PgTable[] => [
  ...getTableConfig(table).foreignKeys.flatMap((key) =>
    withParentsFirst(key.reference().foreignTable),
  ),
  table,
];

export const allTables = [...new Set(Object.values(schema).flatMap(withParentsFirst))].map(
  getTableName,
);

/** The others are worked out again from these. */
export const savedTables = allTables.filter(
  (name) => ![schema.orderCounts, schema.salesSummaries].map<string>(getTableName).includes(name),
);
