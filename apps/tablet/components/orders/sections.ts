import type { OrderLine } from "@sales-crm/domain";

export const DISTRIBUTION_HEADING = "distribution heading";

export type OrderRow = OrderLine | typeof DISTRIBUTION_HEADING;

export const rowType = (row: OrderRow): string => (row === DISTRIBUTION_HEADING ? row : "line");

export const isDistribution = (line: OrderLine): boolean => line.lineType === "distribution";

/** An order as it is read: sales first, then distribution under its heading. */
export function inSections(lines: readonly OrderLine[]): OrderRow[] {
  const sales = lines.filter((line) => !isDistribution(line));
  const distribution = lines.filter(isDistribution);
  return distribution.length === 0 ? sales : [...sales, DISTRIBUTION_HEADING, ...distribution];
}
