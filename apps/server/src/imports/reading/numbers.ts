import type { Cell } from "./sheet";

export type DecimalMark = "." | ",";

/** A cell that cannot be read. `reason` continues a sentence that names the cell. */
export class Unreadable {
  constructor(readonly reason: string) {}
}

const CURRENCY = String.raw`(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3}|kr\.?|zł|Kč|Fr\.|Rs\.?)`;
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}$`, "u");

/** Thousands come in threes, or in India in twos before the last three. */
const numberWith = (mark: string, separator: string): RegExp =>
  new RegExp(
    String.raw`^(-?)(\d*|[1-9]\d{0,2}(?:[${separator} '’]\d{2,3})*[${separator} '’]\d{3})(?:[${mark}](\d*))?$`,
  );

const FORMS = { ".": numberWith(".", ","), ",": numberWith(",", ".") };
const LONGEST_NUMBER = 40;

/** The value of the text if `mark` is its decimal mark. */
function valueWith(text: string, mark: DecimalMark): number | undefined {
  const [, sign, whole = "", fraction = ""] = FORMS[mark].exec(text) ?? [];
  return whole || fraction ? Number(`${sign}${whole.replace(/\D/g, "")}.${fraction}`) : undefined;
}

function readings(cell: string): [withPoint?: number, withComma?: number] {
  if (cell.length > LONGEST_NUMBER) return [];
  const text = cell.replace(/\s+/g, " ").replace(CURRENCY_AT_AN_END, "").replace("−", "-");
  return [valueWith(text, "."), valueWith(text, ",")];
}

/** The mark that a file's clear values agree on, which settles those such as "1,234". */
export function decimalMarkOf(cells: Iterable<Cell | undefined>): DecimalMark | undefined {
  const marks = new Set<DecimalMark>();
  for (const cell of cells) {
    if (typeof cell !== "string") continue;
    const [withPoint, withComma] = readings(cell);
    if (withPoint !== undefined && withComma === undefined) marks.add(".");
    if (withComma !== undefined && withPoint === undefined) marks.add(",");
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** `fileMark` is asked only about a cell that can be read in two ways. */
export function readNumber(
  cell: Cell,
  fileMark: () => DecimalMark | undefined,
): number | Unreadable {
  if (typeof cell === "number") return cell;
  const [withPoint, withComma] = readings(cell);
  if (withPoint === undefined || withComma === undefined || withPoint === withComma)
    return withPoint ?? withComma ?? new Unreadable("is not a number");
  const mark = fileMark();
  if (mark) return mark === "." ? withPoint : withComma;
  const [small, large] = [Math.min(withPoint, withComma), Math.max(withPoint, withComma)];
  return new Unreadable(`could mean ${large} or ${small}. Write it without a thousands separator`);
}
