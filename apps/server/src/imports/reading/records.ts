import { setImmediate as nextTurn } from "node:timers/promises";

import {
  type ColumnMapping,
  type ImportField,
  type ImportKind,
  type ImportResult,
  codeKey,
  customerDetailsSchema,
  importFields,
  productInputSchema,
} from "@sales-crm/domain";
import type { z } from "zod";

import {
  type CellReader,
  identifier,
  line,
  lineOrNull,
  paragraphs,
  price,
  unlessEmpty,
  yesOrNo,
} from "./cells";
import { type DecimalMark, Unreadable, decimalMarkOf, readNumber } from "./numbers";
import { invalid } from "./refusals";
import type { Cell } from "./sheet";
import type { Table } from "./table";

type Problem = ImportResult["problems"][number];
export type Values = Record<string, unknown>;

export interface FileRecord {
  row: number;
  /** The `codeKey` of its SKU or code. */
  key: string;
  /** The mapped fields alone. */
  values: Values;
}

const READERS: { [Kind in ImportKind]: Record<keyof (typeof importFields)[Kind], CellReader> } = {
  products: {
    sku: identifier,
    name: line,
    caseSize: readNumber,
    casePrice: price,
    unitPrice: price,
    category: lineOrNull,
    description: paragraphs,
    active: unlessEmpty(yesOrNo),
    slideOrder: unlessEmpty(readNumber),
  },
  customers: {
    code: identifier,
    name: line,
    address1: line,
    town: line,
    postcode: line,
    phone: lineOrNull,
    email: lineOrNull,
  },
};

const SCHEMAS = { products: productInputSchema.shape, customers: customerDetailsSchema.shape };
const NUMERIC_FIELDS = ["caseSize", "casePrice", "unitPrice", "slideOrder"];
const ROWS_A_TURN = 5000;

interface Column extends ImportField {
  field: string;
  index: number;
  /** Gives the field's value, or a message. */
  read(cell: Cell, fileMark: () => DecimalMark | undefined): { value: unknown } | string;
}

export const fieldsOf = (kind: ImportKind): Record<string, ImportField> => importFields[kind];

/** The field that records are matched by. */
export const keyFieldOf = (kind: ImportKind): string => Object.keys(importFields[kind])[0]!;

function quoted(cell: unknown): string {
  const text = String(cell);
  return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
}

function columnFor(kind: ImportKind, table: Table, field: string, header: string): Column {
  if (!Object.hasOwn(fieldsOf(kind), field))
    throw invalid(`${quoted(field)} is not one of ${Object.keys(fieldsOf(kind)).join(", ")}`);
  const { label, required } = fieldsOf(kind)[field]!;
  const index = table.headers.includes(header)
    ? table.headers.indexOf(header)
    : table.headers.findIndex((candidate) => codeKey(candidate) === codeKey(header));
  if (index < 0) throw invalid(`The file has no column ${quoted(header)} for ${label}`);

  const reader = (READERS[kind] as Record<string, CellReader>)[field]!;
  const schema = (SCHEMAS[kind] as Record<string, z.ZodType>)[field]!;

  function read(cell: Cell, fileMark: () => DecimalMark | undefined): ReturnType<Column["read"]> {
    if (required && cell === "") return `${label} is required`;
    const wire = reader(cell, fileMark);
    if (wire instanceof Unreadable) return `${label} ${quoted(cell)} ${wire.reason}`;
    if (wire === undefined) return { value: undefined };
    const parsed = schema.safeParse(wire);
    if (parsed.success) return { value: parsed.data };
    const { message } = parsed.error.issues[0]!;
    return message.startsWith(label) ? message : `${label} ${quoted(cell)}: ${message}`;
  }
  const repeats = NUMERIC_FIELDS.includes(field);
  return { field, label, required, index, read: repeats ? onceEach(read) : read };
}

/** Numbers are the slowest cells to read, and a price list has the same ones over and over. */
function onceEach(read: Column["read"]): Column["read"] {
  const known = new Map<Cell, ReturnType<Column["read"]>>();
  return (cell, fileMark) => known.get(cell) ?? known.set(cell, read(cell, fileMark)).get(cell)!;
}

/** Looks through the file only once it is asked, which for most files is never. */
function decimalMarkFinder(table: Table, columns: Column[]): () => DecimalMark | undefined {
  const numeric = columns.filter(({ field }) => NUMERIC_FIELDS.includes(field));
  let found: { mark?: DecimalMark } | undefined;
  return () => {
    found ??= {
      mark: decimalMarkOf(
        table.rows.flatMap(({ cells, fault }) =>
          fault ? [] : numeric.map(({ index }) => cells[index]),
        ),
      ),
    };
    return found.mark;
  };
}

/** Of rows that share a SKU or code and disagree, none is taken: either could be the right one. */
function withoutDoubles(
  records: FileRecord[],
  faulty: Set<FileRecord>,
  key: Column,
  problems: Problem[],
): FileRecord[] {
  const firsts = new Map<string, FileRecord>();
  const sameValues = (a: FileRecord, b: FileRecord): boolean =>
    !faulty.has(b) && Object.keys(a.values).every((field) => a.values[field] === b.values[field]);
  const refuse = (record: FileRecord, other: FileRecord): void => {
    if (faulty.has(record)) return;
    faulty.add(record);
    const message = `${key.label} ${quoted(record.values[key.field])} is also on row ${other.row}`;
    problems.push({ row: record.row, message });
  };

  for (const record of records) {
    const first = firsts.get(record.key);
    if (!first) firsts.set(record.key, record);
    else {
      if (!sameValues(first, record) || !sameValues(record, first)) refuse(first, record);
      refuse(record, first);
    }
  }
  return records.filter((record) => !faulty.has(record));
}

/** Every row as either a record or a problem. */
export async function readRecords(
  kind: ImportKind,
  table: Table,
  mapping: ColumnMapping,
): Promise<{ records: FileRecord[]; problems: Problem[] }> {
  const columns = Object.entries(mapping)
    .filter(([, header]) => header !== "")
    .map(([field, header]) => columnFor(kind, table, field, header));
  const key = columns.find(({ field }) => field === keyFieldOf(kind));
  if (!key) {
    const headers = table.headers.slice(0, 30).map(quoted).join(", ");
    const { label } = fieldsOf(kind)[keyFieldOf(kind)]!;
    throw invalid(`Choose the column that holds the ${label}. The file has ${headers}`);
  }

  const fileMark = decimalMarkFinder(table, columns);
  const records: FileRecord[] = [];
  const faulty = new Set<FileRecord>();
  const problems: Problem[] = [];
  for (const [index, { number: row, cells, fault }] of table.rows.entries()) {
    if (index % ROWS_A_TURN === 0) await nextTurn();
    if (fault) {
      problems.push({ row, message: fault });
      continue;
    }
    const values: Values = {};
    const messages: string[] = [];
    for (const column of columns) {
      const result = column.read(cells[column.index] ?? "", fileMark);
      if (typeof result === "string") messages.push(result);
      else if (result.value !== undefined) values[column.field] = result.value;
    }
    const record = { row, key: codeKey(String(values[key.field] ?? "")), values };
    records.push(record);
    if (messages.length > 0) {
      faulty.add(record);
      problems.push({ row, message: messages.join(". ") });
    }
  }
  return { records: withoutDoubles(records, faulty, key, problems), problems };
}
