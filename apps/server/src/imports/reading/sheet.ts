import { formatCount, limits } from "@sales-crm/domain";

import { tooLarge } from "./refusals";

/** A number comes only from a workbook, where no separator can make it ambiguous. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet counts, from 1 at the top of the file. */
  number: number;
  cells: Cell[];
  /** Why the cells cannot be trusted. */
  fault?: string;
}

/** The rows that hold something. */
export type Sheet = SheetRow[];

/** How far down the header may lie, under titles and notes. */
export const HEADER_DEPTH = 50;

const MAX_CELLS = 10_000_000;

export const filledCount = (cells: readonly Cell[]): number =>
  cells.reduce<number>((count, cell) => (cell === "" ? count : count + 1), 0);

export function checkRowCount(rows: number): void {
  if (rows > limits.importRows) {
    throw tooLarge(`An import can have at most ${formatCount(limits.importRows)} rows`);
  }
}

export function checkCellCount(cells: number): void {
  if (cells > MAX_CELLS) {
    throw tooLarge(
      `An import can have at most ${formatCount(MAX_CELLS)} cells, empty ones included. Remove the columns that are not needed`,
    );
  }
}

export function commonest(values: readonly number[]): { value: number; count: number } {
  const counts = new Map<number, number>();
  let best = { value: 0, count: 0 };
  for (const value of values) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    if (count > best.count) best = { value, count };
  }
  return best;
}
