import { strToU8, zipSync } from "fflate";

import { matchHeaders } from "../reading/headers";
import { readRecords } from "../reading/records";
import { readTable } from "../reading/table";

export const PRODUCT_HEADER = "SKU,Name,Case size,Case price,Unit price";

export const productsCsv = (count) =>
  [
    PRODUCT_HEADER,
    ...Array.from({ length: count }, (_, n) => `P${n},Product ${n},12,24.00,2.50`),
  ].join("\n");

export async function read(kind, file, columns?) {
  const table = await readTable(Buffer.from(file), kind, columns);
  const mapping = columns ?? matchHeaders(kind, table.headers);
  const { records, problems } = await readRecords(kind, table, mapping);
  return {
    values: records.map(({ values }) => values),
    problems: problems.sort((a, b) => a.row - b.row),
  };
}

/** A cell is text, a number, or `{ attributes, value }` as the file would have them. */
function cellXml(cell, address) {
  if (typeof cell === "string")
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  const { attributes = "", value = cell } = cell;
  return `<c r="${address}"${attributes}><v>${value}</v></c>`;
}

const sheetXml = (rows) =>
  rows
    .map((cells, row) => {
      const xml = cells.map((cell, column) => cellXml(cell, `${"ABCDEFGHIJ"[column]}${row + 1}`));
      return `<row r="${row + 1}">${xml.join("")}</row>`;
    })
    .join("");

/** Each sheet is a list of rows, or their XML. Cell style 1 pads a number to five digits. */
export function workbook(...sheets) {
  const relation = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const each = (write) => sheets.map((_, index) => write(index + 1)).join("");
  const parts = {
    "xl/workbook.xml": `<workbook xmlns:r="${relation}"><sheets>${each((n) => `<sheet name="Sheet${n}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${each((n) => `<Relationship Id="rId${n}" Type="${relation}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}<Relationship Id="rId0" Type="${relation}/styles" Target="styles.xml"/></Relationships>`,
    "xl/styles.xml": `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
  };
  sheets.forEach((sheet, index) => {
    const rows = typeof sheet === "string" ? sheet : sheetXml(sheet);
    parts[`xl/worksheets/sheet${index + 1}.xml`] =
      `<worksheet><sheetData>${rows}</sheetData></worksheet>`;
  });
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
