import { type ColumnMapping, type ImportKind, countOf, formatCount } from "@sales-crm/domain";

import { readCsv } from "./csv";
import { headerScorer } from "./headers";
import { asRefusal, invalid, tooLarge } from "./refusals";
import {
  HEADER_DEPTH,
  type Sheet,
  type SheetRow,
  checkRowCount,
  commonest,
  filledCount,
} from "./sheet";
import { isZip, readXlsx } from "./xlsx";

export interface Table {
  /** No two alike, and none blank. */
  headers: string[];
  rows: SheetRow[];
}

const MAX_COLUMNS = 1000;

interface Header {
  sheet: Sheet;
  index: number;
  score: number;
}

/** The row that names the most fields or, failing that, the first that is as full as most. */
function findHeader(sheet: Sheet, headerScore: (row: SheetRow) => number): Header {
  const top = sheet.slice(0, HEADER_DEPTH);
  const scores = top.map(headerScore);
  const score = Math.max(...scores);
  if (score >= 2) return { sheet, index: scores.indexOf(score), score };
  const counts = top.map(({ cells }) => filledCount(cells));
  const usual = commonest(counts.filter((count) => count > 1)).value;
  return { sheet, index: counts.findIndex((count) => count >= usual), score: 0 };
}

function distinctHeaders({ cells }: SheetRow, width: number): string[] {
  const headers = new Set<string>();
  for (let index = 0; index < width; index += 1) {
    const text = String(cells[index]).replace(/\s+/g, " ") || `Column ${index + 1}`;
    let header = text;
    while (headers.has(header)) header += ` (column ${index + 1})`;
    headers.add(header);
  }
  return [...headers];
}

const filledWidth = ({ cells }: SheetRow): number => cells.findLastIndex((cell) => cell !== "") + 1;

/**
 * A row of another length than its header has probably shifted, unless that is how the whole file is
 * written: with a delimiter after every row, or with no empty cells at the end of any.
 */
function markShiftedRows(header: SheetRow, rows: SheetRow[], width: number): void {
  const usual = commonest(rows.map(({ cells }) => cells.length));
  const usualLength = usual.count > 1 && usual.count > rows.length / 2 ? usual.value : undefined;
  const dropsEmptyEnds =
    rows.filter(({ cells }) => cells.length < width).length > 1 &&
    rows.every(({ cells }) => cells.at(-1) !== "");

  for (const row of rows) {
    const { length } = row.cells;
    const fits =
      length < width
        ? dropsEmptyEnds
        : filledWidth(row) <= width && [width, header.cells.length, usualLength].includes(length);
    if (fits) continue;
    const found = filledWidth(row) > width ? filledWidth(row) : length;
    const hint = found > width ? ". Look for a comma or semicolon in text without quotes" : "";
    row.fault ??= `This row has ${countOf(found, "cell")} but the header has ${width}${hint}`;
  }
}

function tableUnder({ sheet, index }: Header): Table {
  const header = sheet[index]!;
  if (header.cells.length > MAX_COLUMNS)
    throw tooLarge(`An import can have at most ${formatCount(MAX_COLUMNS)} columns`);
  if (header.fault) throw invalid(`Row ${header.number}: ${header.fault}`);

  // Files that were joined or printed in pages repeat their header.
  const rows = sheet
    .slice(index + 1)
    .filter(({ cells }) => !header.cells.every((cell, column) => cell === cells[column]));
  checkRowCount(rows.length);

  // A last column without a header is a column still, when most rows fill it.
  const usualWidth = Math.min(commonest(rows.map(filledWidth)).value, header.cells.length);
  const width = Math.max(filledWidth(header), usualWidth);
  markShiftedRows(header, rows, width);
  return { headers: distinctHeaders(header, width), rows };
}

/** The table in a CSV file, or in that sheet of a workbook whose header is understood best. */
export async function readTable(
  bytes: Buffer,
  kind: ImportKind,
  chosen: ColumnMapping = {},
): Promise<Table> {
  const headerScore = headerScorer(kind, chosen);
  const sheets = await (
    isZip(bytes) ? readXlsx(bytes) : readCsv(bytes, headerScore).then((sheet) => [sheet])
  ).catch(asRefusal);
  const [best] = sheets
    .filter((sheet) => sheet.length > 0)
    .map((sheet) => findHeader(sheet, headerScore))
    .sort((a, b) => b.score - a.score);
  if (!best) throw invalid("The file is empty");
  return tableUnder(best);
}
