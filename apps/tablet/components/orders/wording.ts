import {
  type Money,
  type OrderLine,
  type Quote,
  countOf,
  describeQuantity,
  formatCount,
} from "@sales-crm/domain";

import { joinFacts } from "@/lib/facts";

export const NO_CHARGE = "No charge";

type Format = (amount: Money) => string;

/** "2 × £24.00 + 5 × £2.50". Splits alone are named, lest they be read as cases. */
function lineWorking(line: OrderLine, money: Format): string {
  if (line.lineType === "distribution") return describeQuantity(line);
  const cases = `${formatCount(line.cases)} × ${money(line.casePrice)}`;
  if (line.splits === 0) return cases;
  return line.cases === 0
    ? `${countOf(line.splits, "split")} × ${money(line.unitPrice)}`
    : `${cases} + ${formatCount(line.splits)} × ${money(line.unitPrice)}`;
}

/** What stands under a line's name. */
export const lineDetail = (line: OrderLine, showSku: boolean, money: Format): string =>
  `${showSku ? `${line.sku} · ` : ""}${lineWorking(line, money)}`;

/** "£24.00 a case of 12, £2.50 each". */
export const describeTerms = ({ caseSize, casePrice, unitPrice }: Quote, money: Format): string =>
  caseSize === 1
    ? `${money(casePrice)} each`
    : `${money(casePrice)} a case of ${formatCount(caseSize)}, ${money(unitPrice)} each`;

/** "4 lines · 9 cases · 9 splits". */
export function countLines(lines: readonly OrderLine[]): string {
  let cases = 0;
  let splits = 0;
  for (const line of lines) {
    cases += line.cases;
    splits += line.splits;
  }
  return joinFacts(
    countOf(lines.length, "line"),
    cases > 0 && countOf(cases, "case"),
    splits > 0 && countOf(splits, "split"),
  );
}

/** Keeps "750 ml" on one line. */
export const withSizeUnbroken = (name: string): string =>
  name.replace(/(\d) (?=[a-z]{1,2}$)/i, "$1\u00a0");
