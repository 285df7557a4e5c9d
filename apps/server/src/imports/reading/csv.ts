import { setImmediate as nextTurn } from "node:timers/promises";

import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";

import { unreadable } from "./refusals";
import {
  HEADER_DEPTH,
  type Sheet,
  type SheetRow,
  checkCellCount,
  checkRowCount,
  commonest,
  filledCount,
} from "./sheet";

/** Left to all that it knows, the detector takes a short price list for Czech or Hebrew. */
const ENCODINGS = ["utf-8", "utf-16-le", "utf-16-be", "windows-1252"];

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 64 * 1024;
/** More than this, and the file is not text. */
const STRAY_NULS = 5;
const OPEN_QUOTE =
  "A quotation mark is out of place, so this row may have run on into those below it";

function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length + 1,
  });
  return iconv.decode(bytes, encoding ?? "utf-8");
}

/** `="007"` is how other programs keep a spreadsheet from dropping leading zeros. */
function tidy(cell: string): string {
  const text = cell.trim();
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

function parse(text: string, delimiter: string): Sheet {
  const sheet: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    fastMode: false,
    step: ({ data, errors }) => {
      number += 1;
      const cells = data.map(tidy);
      if (filledCount(cells) === 0) return;
      sheet.push({ number, cells, fault: errors.length > 0 ? OPEN_QUOTE : undefined });
      checkRowCount(sheet.length - HEADER_DEPTH);
    },
  });
  return sheet;
}

/** The one under which the header is understood best, or else the rows are most alike in length. */
function chooseDelimiter(text: string, headerScore: (row: SheetRow) => number): string {
  const ranked = DELIMITERS.map((delimiter) => {
    const rows = parse(text.slice(0, SAMPLE_LENGTH), delimiter).slice(0, HEADER_DEPTH);
    const widths = rows.map(({ cells }) => cells.length).filter((width) => width > 1);
    return { delimiter, score: Math.max(0, ...rows.map(headerScore)), width: commonest(widths) };
  }).sort(
    (a, b) => b.score - a.score || b.width.count - a.width.count || b.width.value - a.width.value,
  );
  return ranked[0]!.delimiter;
}

function occurrences(text: string, character: string): number {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0; at = text.indexOf(character, at + 1)) count += 1;
  return count;
}

export async function readCsv(
  bytes: Buffer,
  headerScore: (row: SheetRow) => number,
): Promise<Sheet> {
  const decoded = decode(bytes);
  if (occurrences(decoded.slice(0, SAMPLE_LENGTH), "\0") > STRAY_NULS) throw unreadable();
  checkCellCount(Math.max(...["\n", "\r"].map((end) => occurrences(decoded, end))));
  const text = decoded.replace(/\r\n?/g, "\n");
  const delimiter = chooseDelimiter(text, headerScore);
  checkCellCount(occurrences(text, delimiter));
  await nextTurn();
  return parse(text, delimiter);
}
