import {
  type Instant,
  type LineType,
  type OrderLine,
  type Product,
  type Quantity,
  type Quote,
  TOO_MANY_LINES,
  isNothing,
  limits,
  priceLine,
  quantitySchema,
  quoteOf,
} from "@sales-crm/domain";

import type { Refusal } from "../api/reply";
import { RuleError } from "../errors";
import { valid } from "../validate";

/** An order before Send. Edits return a new draft and share the lines that they leave alone. */
export interface Draft {
  id: string;
  customerId: string;
  createdAt: Instant;
  note: string;
  lines: readonly OrderLine[];
  /** Why head office refused it, if this draft is a failed order that is being mended. */
  refusal: Refusal | null;
}

export const isBlank = (draft: Draft): boolean =>
  draft.lines.length === 0 && draft.note.trim() === "";

type LinesByProduct = Record<LineType, Map<string, OrderLine>>;

/** After an edit, every cell on the screen looks for its line. They share one pass over the order. */
const indexes = new WeakMap<Draft["lines"], LinesByProduct>();

export function findLine(
  { lines }: Draft,
  productId: string,
  lineType: LineType,
): OrderLine | undefined {
  let index = indexes.get(lines);
  if (!index) {
    index = { sale: new Map(), distribution: new Map() };
    for (const line of lines) index[line.lineType].set(line.productId, line);
    indexes.set(lines, index);
  }
  return index[lineType].get(productId);
}

/** A line for nothing yet, at the product's price of today. */
export function newLine(id: string, product: Product, lineType: LineType): OrderLine {
  return priced({ id, productId: product.id, lineType, cases: 0, splits: 0, ...quoteOf(product) });
}

/**
 * Gives a line a quantity, at the line's own quote; nothing removes it. Splits at or over the case
 * size are kept, so that the pad can point them out.
 */
export function withQuantity(draft: Draft, line: OrderLine, quantity: Quantity): Draft {
  if (isNothing(quantity))
    return { ...draft, lines: draft.lines.filter(({ id }) => id !== line.id) };
  return withLine(draft, priced({ ...line, ...valid(quantitySchema, quantity) }));
}

/** The only way in which a line's price changes. */
export const withQuote = (draft: Draft, line: OrderLine, quote: Quote): Draft =>
  withLine(draft, priced({ ...line, ...quote }));

/** Puts a removed line back where it stood, at its own quote, unless it has been entered anew. */
export function withLineRestored(draft: Draft, line: OrderLine, index: number): Draft {
  if (findLine(draft, line.productId, line.lineType)) return draft;
  const lines = withLine(draft, line).lines.slice(0, -1);
  lines.splice(index, 0, line);
  return { ...draft, lines };
}

/** Replaces the line for that product and type where it stands, or adds it at the end. */
function withLine(draft: Draft, line: OrderLine): Draft {
  const existing = findLine(draft, line.productId, line.lineType);
  if (existing)
    return { ...draft, lines: draft.lines.map((other) => (other === existing ? line : other)) };
  if (draft.lines.length >= limits.orderLines) throw new RuleError(TOO_MANY_LINES);
  return { ...draft, lines: [...draft.lines, line] };
}

const priced = (line: Omit<OrderLine, "lineTotal">): OrderLine => ({
  ...line,
  lineTotal: priceLine(line),
});
