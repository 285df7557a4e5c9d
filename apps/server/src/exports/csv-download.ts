import { pipeline } from "node:stream/promises";
import { setImmediate as nextTurn } from "node:timers/promises";

import type { Instant } from "@sales-crm/domain";
import type { Response } from "express";
import Papa from "papaparse";

export type CsvRow = (string | number | null)[];

export interface CsvExport {
  headers: string[];
  pages: AsyncIterable<CsvRow[]>;
}

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = "\ufeff";

/** Such text gets an apostrophe before it. Papa's own pattern misses text of several lines. */
const READ_AS_FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

const csvText = (rows: CsvRow[]): string =>
  rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: READ_AS_FORMULA })}\r\n` : "";

/** Writes "2027-01-31 09:30:00", which spreadsheets everywhere read as a time. */
export function clockIn(timeZone: string): (instant: Instant | null) => string | null {
  const format = new Intl.DateTimeFormat("sv-SE", {
    timeZone,
    dateStyle: "short",
    timeStyle: "medium",
  });
  return (instant) => instant && format.format(new Date(instant));
}

/** Asks for the records after the last one until there are none, and holds no transaction open. */
export async function* inPages<Item>(
  after: (last: Item | undefined) => PromiseLike<Item[]>,
  toRows: (page: Item[]) => CsvRow[] | Promise<CsvRow[]>,
): AsyncGenerator<CsvRow[]> {
  for (let page = await after(undefined); page.length > 0; page = await after(page.at(-1))) {
    yield await toRows(page);
    await nextTurn();
  }
}

/** A page is read only when the client has taken the one before. */
export async function sendCsv(
  response: Response,
  name: string,
  { headers, pages }: CsvExport,
): Promise<void> {
  async function* text(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + csvText([headers]);
    for await (const rows of pages) yield csvText(rows);
  }
  await pipeline(text, response.attachment(`${name}.csv`)).catch((error: NodeJS.ErrnoException) => {
    const cancelled = error.code === "ERR_STREAM_PREMATURE_CLOSE";
    if (!cancelled) throw error;
  });
}
