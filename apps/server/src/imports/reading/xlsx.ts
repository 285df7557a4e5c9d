import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";

import { tooLarge, unreadable } from "./refusals";
import { type Cell, type Sheet, checkCellCount, filledCount } from "./sheet";

const MAX_UNPACKED_MEGABYTES = 150;
const SPREADSHEET_DIGITS = 15;

export const isZip = (bytes: Buffer): boolean => bytes.toString("latin1", 0, 4) === "PK\x03\x04";

/** fflate gives each part a buffer of its declared size, so a false size cannot get past this. */
function unpack(bytes: Buffer): Record<string, Uint8Array> {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 2 ** 20) {
        throw tooLarge(
          `A workbook can unpack to at most ${MAX_UNPACKED_MEGABYTES} MB. Save the sheet as CSV`,
        );
      }
      return true;
    },
  });
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills in every cell up to the furthest one, however few of them the file holds. */
function cellsSpanned(xml: string): number {
  let rows = 0;
  let columns = 1;
  for (const [, letters, row] of xml.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)[^<>]*?(?<!\/)>/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnNumber(letters!));
  }
  return rows * columns;
}

/** For each cell style, the digits that it pads a number to: 5 for the format "00000". */
function paddingByStyle(styles: string): number[] {
  const padding = new Map<string | undefined, number>();
  for (const [format] of styles.matchAll(/<numFmt [^<>]*>/g)) {
    const zeros = /formatCode="(0+)"/.exec(format)?.[1] ?? "";
    padding.set(/numFmtId="(\d+)"/.exec(format)?.[1], zeros.length);
  }
  const cellStyles = styles.slice(styles.indexOf("<cellXfs")).matchAll(/<xf\b[^<>]*>/g);
  return Array.from(cellStyles, ([xf]) => padding.get(/numFmtId="(\d+)"/.exec(xf)?.[1]) ?? 0);
}

/** The reader would drop what the spreadsheet shows of two kinds of cell: 00123 and #N/A. */
function asShown(xml: string, padding: number[]): string {
  const withErrors = xml.replaceAll(' t="e"', ' t="str"');
  if (!padding.some((digits) => digits > 1)) return withErrors;
  return withErrors.replace(
    /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g,
    (cell, address: string, style: string, value: string) => {
      const digits = Math.min(padding[Number(style)] ?? 0, SPREADSHEET_DIGITS);
      return digits > 1 ? `<c ${address} t="str"><v>${value.padStart(digits, "0")}</v>` : cell;
    },
  );
}

function toCell(value: unknown): Cell {
  // A spreadsheet stores 0.1 + 0.2 as 0.30000000000000004, and shows 15 digits of it.
  if (typeof value === "number")
    return Number.isInteger(value) ? value : Number(value.toPrecision(SPREADSHEET_DIGITS));
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? "");
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  const parts = unpack(bytes);
  if (!parts["xl/workbook.xml"]) throw unreadable();
  const padding = paddingByStyle(strFromU8(parts["xl/styles.xml"] ?? new Uint8Array()));
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (!xml.includes("sheetData")) continue;
    checkCellCount((cells += cellsSpanned(xml)));
    parts[name] = strToU8(asShown(xml, padding));
  }
  const checked = zipSync(parts, { level: 0 });
  const sheets = await readWorkbook(Buffer.from(checked.buffer, 0, checked.length));
  return sheets.map(({ data }) =>
    data
      .map((row, index) => ({ number: index + 1, cells: row.map(toCell) }))
      .filter((row) => filledCount(row.cells) > 0),
  );
}
