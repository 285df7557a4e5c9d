import { setImmediate as nextTurn } from "node:timers/promises";

import { type ImportKind, type ImportResult, type Money, moneyToText } from "@sales-crm/domain";
import { getTableColumns, sql } from "drizzle-orm";

import { invalidField } from "../common/api-error";
import type { Orm } from "../db/database";
import { queryRows } from "../db/sql";
import type { Batch } from "./import-queue";
import { type FileRecord, type Values, fieldsOf, keyFieldOf } from "./reading/records";
import { targets } from "./targets";

/** Small enough that an order never waits long behind one. */
const BATCH_ROWS = 1000;
const PREVIEW_ROWS = 100;

export interface Plan extends ImportResult {
  batches: Batch[];
}

async function storedByKey(
  orm: Orm,
  kind: ImportKind,
  keys: string[],
): Promise<Map<string, Values>> {
  const { table, keyColumn, otherFields } = targets[kind];
  const columns = getTableColumns(table);
  const fields = [...Object.keys(fieldsOf(kind)), ...otherFields].map(
    (field) => sql`${columns[field]} as ${sql.identifier(field)}`,
  );
  // One JSON value leaves the embedded database several times faster than its rows would.
  const [result] = await queryRows<{ found: (Values & { key: string })[] | null }>(
    orm,
    sql`select json_agg(stored) as found from (
      select ${keyColumn} as key, ${sql.join(fields, sql`, `)} from ${table}
      where ${keyColumn} in (select json_array_elements_text(${JSON.stringify(keys)}::text::json))
    ) stored`,
  );
  return new Map(result!.found?.map(({ key, ...values }) => [key, values]));
}

function shown(field: string, value: unknown): string {
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (typeof value === "number" && field.endsWith("Price")) return moneyToText(value as Money);
  return String(value ?? "");
}

/** Works out what the file's records would create and change, and stores nothing. */
export async function planImport(
  orm: Orm,
  kind: ImportKind,
  records: FileRecord[],
  territoryId: string | undefined,
  onChecked: (plan: Plan, rows: number) => void,
): Promise<Plan> {
  const { defaults, derive } = targets[kind];
  const keyField = keyFieldOf(kind);
  const required = Object.entries(fieldsOf(kind)).filter(([, field]) => field.required);
  const plan: Plan = {
    created: 0,
    updated: 0,
    unchanged: 0,
    problems: [],
    preview: [],
    batches: [],
  };

  function mayCreate({ row, values }: FileRecord): boolean {
    const lacking = required.filter(([field]) => !(field in values)).map(([, { label }]) => label);
    if (lacking.length > 0) {
      const message = `"${String(values[keyField])}" is new, so it needs a column for ${lacking.join(", ")}`;
      plan.problems.push({ row, message });
    } else if (kind === "customers" && !territoryId) {
      throw invalidField("territoryId", "Choose a territory for the new customers");
    }
    return lacking.length === 0;
  }

  /** The whole row to store, or nothing when the record changes nothing. */
  function planRecord(
    record: FileRecord,
    stored: Values | undefined,
    changed: Set<string>,
  ): Values[] {
    if (!stored && !mayCreate(record)) return [];
    // A SKU or code keeps the letter case that it was first given.
    const fields = Object.keys(record.values).filter(
      (field) => field !== keyField && (record.values[field] ?? "") !== (stored?.[field] ?? ""),
    );
    if (stored && fields.length === 0) {
      plan.unchanged += 1;
      return [];
    }
    // Not a spread, whose result V8 extends ten times more slowly.
    const row: Values = stored ?? Object.assign({ territoryId }, defaults, record.values);
    const changes = (plan.preview.length < PREVIEW_ROWS ? fields : []).map((field) => ({
      field,
      from: shown(field, stored?.[field]),
      to: shown(field, record.values[field]),
    }));
    for (const field of fields) {
      row[field] = record.values[field];
      changed.add(field);
    }
    plan[stored ? "updated" : "created"] += 1;
    if (plan.preview.length < PREVIEW_ROWS) {
      const [code, name] = [String(row[keyField]), String(row.name)];
      plan.preview.push({
        row: record.row,
        action: stored ? "update" : "create",
        code,
        name,
        changes,
      });
    }
    return [Object.assign(row, derive(row as never))];
  }

  for (let start = 0; start < records.length; start += BATCH_ROWS) {
    const part = records.slice(start, start + BATCH_ROWS);
    const stored = await storedByKey(
      orm,
      kind,
      part.map(({ key }) => key),
    );
    const changed = new Set<string>();
    const rows = part.flatMap((record) => planRecord(record, stored.get(record.key), changed));
    if (rows.length > 0)
      plan.batches.push({ kind, changedFields: [...changed], rows: JSON.stringify(rows) });
    onChecked(plan, start + part.length);
    await nextTurn();
  }
  return plan;
}
