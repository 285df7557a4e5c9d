import {
  type OrderLine,
  type Product,
  type Quantity,
  inWholeCases,
  sameTerms,
} from "@sales-crm/domain";

import type { Catalogue } from "../catalogue/catalogue";
import type { StoredOrder } from "../records/tables";
import { type Draft, findLine, newLine, withQuantity } from "./draft";

/** What a customer buys. Distribution is the rep's placing, so it says nothing about that. */
export interface Habits {
  /** The last line for each product, by its id: the most regular first, then the most recent. */
  usual: ReadonlyMap<string, OrderLine>;
  /** The latest order that sold something. */
  lastOrder: StoredOrder | null;
}

const saleLines = (order: StoredOrder): OrderLine[] =>
  order.lines.filter((line) => line.lineType === "sale");

export function habitsFrom(orders: readonly StoredOrder[]): Habits {
  const latestFirst = [...orders].sort((a, b) => (a.queuedAt < b.queuedAt ? 1 : -1));
  const bought = new Map<string, { last: OrderLine; times: number }>();
  for (const line of latestFirst.flatMap(saleLines)) {
    const known = bought.get(line.productId);
    if (known) known.times += 1;
    else bought.set(line.productId, { last: line, times: 1 });
  }
  const ranked = [...bought.values()].sort((a, b) => b.times - a.times);
  return {
    usual: new Map(ranked.map(({ last }) => [last.productId, last])),
    lastOrder: latestFirst.find((order) => saleLines(order).length > 0) ?? null,
  };
}

/** A past line's quantity, made valid for today's case size. */
export const quantityAgain = (past: OrderLine, product: Product): Quantity =>
  inWholeCases(past, product.caseSize);

export interface Repeat {
  draft: Draft;
  /** How many of the order's lines the draft now holds. */
  repeated: number;
  /** Lines already entered whose quantity or price the repeat would change. */
  changed: OrderLine[];
  noLongerSold: OrderLine[];
}

/** Fills a draft with an order's sale lines at today's prices, and leaves its other lines alone. */
export function repeatOrder(
  draft: Draft,
  order: StoredOrder,
  catalogue: Catalogue,
  newId: () => string,
): Repeat {
  const repeat: Repeat = { draft, repeated: 0, changed: [], noLongerSold: [] };
  for (const past of saleLines(order)) {
    const product = catalogue.find(past.productId);
    if (!product) {
      repeat.noLongerSold.push(past);
      continue;
    }
    const quantity = quantityAgain(past, product);
    const entered = findLine(draft, product.id, "sale");
    if (entered && !(sameQuantity(entered, quantity) && sameTerms(entered, product))) {
      repeat.changed.push(entered);
    }
    const line = newLine(entered?.id ?? newId(), product, "sale");
    repeat.draft = withQuantity(repeat.draft, line, quantity);
    repeat.repeated += 1;
  }
  return repeat;
}

export const sameQuantity = (a: Quantity, b: Quantity): boolean =>
  a.cases === b.cases && a.splits === b.splits;
