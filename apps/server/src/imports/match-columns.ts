import { type ColumnMapping, type ImportKind, codeKey } from "@sales-crm/domain";
import { isNull } from "drizzle-orm";

import type { Orm } from "../db/database";
import { products } from "../db/schema";
import { line } from "./reading/cells";
import { matchHeaders } from "./reading/headers";
import { fieldsOf } from "./reading/records";
import type { Table } from "./reading/table";

/**
 * The columns to offer, and to use where none are chosen. A whole price list often has no name but
 * its "Description"; the products already stored tell whether this is such a list.
 */
export async function matchColumns(
  orm: Orm,
  kind: ImportKind,
  table: Table,
): Promise<ColumnMapping> {
  const columns = matchHeaders(kind, table.headers);
  const { description, ...others } = columns;
  if (!description || columns.name) return columns;
  const asNames: ColumnMapping = { ...others, name: description };
  const whole = Object.entries(fieldsOf(kind)).every(
    ([field, { required }]) => !required || asNames[field],
  );
  return whole && (await keepsMostNames(orm, table, asNames)) ? asNames : columns;
}

/** Also true when none of the file's products is stored yet. */
async function keepsMostNames(orm: Orm, table: Table, columns: ColumnMapping): Promise<boolean> {
  const stored = await orm
    .select({ key: products.skuKey, name: products.name })
    .from(products)
    .where(isNull(products.deletedAt));
  const names = new Map(stored.map(({ key, name }) => [key, name]));
  const skuAt = table.headers.indexOf(columns.sku!);
  const nameAt = table.headers.indexOf(columns.name!);
  const kept = table.rows.flatMap(({ cells }) => {
    const name = names.get(codeKey(line(cells[skuAt] ?? "")));
    return name === undefined ? [] : [name === line(cells[nameAt] ?? "")];
  });
  return kept.length === 0 || kept.filter(Boolean).length > kept.length / 2;
}
