import {
  type LineType,
  type OrderLine,
  type Product,
  type Quantity,
  type Quote,
  quantityProblem,
} from "@sales-crm/domain";
import { quantityAgain, sameQuantity } from "@sales-crm/offline";

import type { Tone } from "@/lib/design";
import { useLine } from "@/stores/draft";

import type { Pad } from "./pad";
import { lineTypeTones } from "./wording";

export interface ProductCellProps {
  pad: Pad;
  product: Product;
  lineType: LineType;
}

interface ProductLine {
  /** For a screen reader: with the SKU where another product has the same name. */
  spokenName: string;
  line: OrderLine | undefined;
  /** The product's line of the other type. */
  otherLine: OrderLine | undefined;
  quantity: Quantity;
  /** The line's quote once there is a line, so that a cell never shows a price it will not charge. */
  terms: Quote;
  tone: Tone;
  /** What the customer last bought, unless the line is that already. */
  lastQuantity: Quantity | null;
  takeLastQuantity: () => void;
  step: (unit: keyof Quantity) => (by: 1 | -1) => void;
  type: (unit?: keyof Quantity) => () => void;
}

const NOTHING = { cases: 0, splits: 0 };

/** What a card and a row both show and do. They hold no state of their own, as they are recycled. */
export function useProductLine({ pad, product, lineType }: ProductCellProps): ProductLine {
  const { store, habits } = pad;
  const line = useLine(store, product.id, lineType);
  const otherLine = useLine(store, product.id, lineType === "sale" ? "distribution" : "sale");
  const quantity = line ?? NOTHING;
  const past = lineType === "sale" ? habits.usual.get(product.id) : undefined;
  const last = past && quantityAgain(past, product);
  return {
    spokenName: pad.catalogue.sharesName(product.id)
      ? `${product.name}, ${product.sku}`
      : product.name,
    line,
    otherLine,
    quantity,
    terms: line ?? product,
    tone: line && quantityProblem(line, line.caseSize) ? "red" : lineTypeTones[lineType],
    lastQuantity: last && !sameQuantity(last, quantity) ? last : null,
    takeLastQuantity: () => last && store.setQuantity(store.lineFor(product, lineType), last),
    step: (unit) => (by) => store.step(product, lineType, unit, by),
    type: (unit) => () => pad.openKeypad({ line: store.lineFor(product, lineType), unit }),
  };
}
