import { z } from "zod";

export type ImportKind = "products" | "customers";

export interface ImportField {
  label: string;
  /** Whether a new record needs it. The first field, which records are matched by, always does. */
  required: boolean;
}

export const importFields = {
  products: {
    sku: { label: "SKU", required: true },
    name: { label: "Name", required: true },
    caseSize: { label: "Case size", required: true },
    casePrice: { label: "Case price", required: true },
    unitPrice: { label: "Unit price", required: true },
    category: { label: "Category", required: false },
    description: { label: "Description", required: false },
    active: { label: "Active", required: false },
    slideOrder: { label: "Slide order", required: false },
  },
  customers: {
    code: { label: "Code", required: true },
    name: { label: "Name", required: true },
    address1: { label: "Address", required: false },
    town: { label: "Town", required: false },
    postcode: { label: "Postcode", required: false },
    phone: { label: "Phone", required: false },
    email: { label: "Email", required: false },
  },
} as const satisfies Record<ImportKind, Record<string, ImportField>>;

/** Field → the header of the file's column that holds it. */
export const columnMappingSchema = z.record(z.string(), z.string());
export type ColumnMapping = z.output<typeof columnMappingSchema>;

/** The reply of `POST /office/imports/:kind/columns`: a file's headers, and our match for them. */
export const importColumnsSchema = z.object({
  headers: z.array(z.string()),
  columns: columnMappingSchema,
  /** The first few rows, a cell for each header. */
  sample: z.array(z.array(z.string())),
});
export type ImportColumns = z.output<typeof importColumnsSchema>;

/** On a 422, the same fields stand beside `error` and in its `details`. */
export const importResultSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** `row` counts as a spreadsheet does, from 1 at the top of the file. */
  problems: z.array(z.object({ row: z.int(), message: z.string() })),
  /** The first of the records that are, or would be, created or updated. */
  preview: z.array(
    z.object({
      row: z.int(),
      action: z.enum(["create", "update"]),
      code: z.string(),
      name: z.string(),
      changes: z.array(z.object({ field: z.string(), from: z.string(), to: z.string() })),
    }),
  ),
});
export type ImportResult = z.output<typeof importResultSchema>;

/** The reply of `GET /office/imports/progress/:id`, for an import posted with that `progressId`. */
export const importProgressSchema = z.object({ done: z.int(), total: z.int() });
export type ImportProgress = z.output<typeof importProgressSchema>;
