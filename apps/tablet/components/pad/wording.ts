import {
  type LineType,
  type OrderLine,
  type Quantity,
  countOf,
  formatCount,
} from "@sales-crm/domain";

import type { Tone } from "@/lib/design";

export const NO_PRODUCTS = "No products yet – head office must add products";

export const lineTypeTones: Record<LineType, Tone> = { sale: "blue", distribution: "green" };

/** "2 cs + 5": short enough for a stepper. */
export function shortQuantity({ cases, splits }: Quantity): string {
  if (cases === 0) return splits === 0 ? "0" : countOf(splits, "split");
  return `${formatCount(cases)} cs${splits > 0 ? ` + ${formatCount(splits)}` : ""}`;
}

export const otherLineLabel = (line: OrderLine): string =>
  `+${shortQuantity(line)} ${line.lineType === "sale" ? "sale" : "dist."}`;

export const packSize = (caseSize: number): string =>
  caseSize === 1 ? "single" : `case of ${formatCount(caseSize)}`;
