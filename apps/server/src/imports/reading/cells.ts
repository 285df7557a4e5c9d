import { type DecimalMark, Unreadable, readNumber } from "./numbers";
import type { Cell } from "./sheet";

/** Turns a cell into a field's wire form, which the field's own schema then judges. */
export type CellReader = (cell: Cell, fileMark: () => DecimalMark | undefined) => unknown;

export const paragraphs: CellReader = (cell) => String(cell);

/** Line breaks, tabs and no-break spaces become a plain space. */
export const line = (cell: Cell): string =>
  String(cell).replace(/\s{2,}|[^\S ]/g, (gap) => (/^ +$/.test(gap) ? gap : " "));

export const lineOrNull: CellReader = (cell) => line(cell) || null;

const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;

export const identifier: CellReader = (cell) =>
  SHORTENED_NUMBER.test(String(cell))
    ? new Unreadable("was shortened by a spreadsheet. Format the column as text and enter it again")
    : line(cell);

export const price: CellReader = (cell, fileMark) => {
  const value = readNumber(cell, fileMark);
  if (value instanceof Unreadable) return value;
  const text = value.toFixed(2);
  return Number(text) === value ? text : new Unreadable("has more than two decimals");
};

const ANSWERS = new Map([
  ...["yes", "y", "true", "1", "active"].map((word) => [word, true] as const),
  ...["no", "n", "false", "0", "inactive"].map((word) => [word, false] as const),
]);

export const yesOrNo: CellReader = (cell) =>
  ANSWERS.get(String(cell).toLowerCase()) ?? new Unreadable("is neither yes nor no");

/** For a field that cannot be cleared: an empty cell leaves it as it is. */
export const unlessEmpty =
  (read: CellReader): CellReader =>
  (cell, fileMark) =>
    cell === "" ? undefined : read(cell, fileMark);
