import {
  type OrderLine,
  type Product,
  orderProblems,
  orderTotal,
  quantityProblem,
  sameTerms,
} from "@sales-crm/domain";

import type { Refusal } from "../api/reply";
import type { Catalogue } from "../catalogue/catalogue";
import type { Draft } from "./draft";

const NO_LONGER_SOLD = "No longer sold";
export const LINE_REFUSED = "Head office refused this line";

/** What the rep should see about a line before Send. */
export type LineConcern =
  | { kind: "withdrawn" | "quantity" | "refused"; message: string }
  /** The line keeps its quote, and may be sent at it. */
  | { kind: "newTerms"; product: Product };

export const wasRefused = (line: OrderLine, refusal: Refusal | null): boolean =>
  refusal?.details?.lineIds?.includes(line.id) ?? false;

/** A distribution line costs nothing, so only its case size matters. */
const hasNewTerms = (line: OrderLine, product: Product): boolean =>
  line.lineType === "sale" ? !sameTerms(line, product) : line.caseSize !== product.caseSize;

/** The gravest concern, if there is one. */
export function lineConcern(
  line: OrderLine,
  catalogue: Catalogue,
  refusal: Refusal | null,
): LineConcern | null {
  const product = catalogue.find(line.productId);
  if (!product) return { kind: "withdrawn", message: NO_LONGER_SOLD };
  const message = quantityProblem(line, line.caseSize);
  if (message) return { kind: "quantity", message };
  if (wasRefused(line, refusal)) return { kind: "refused", message: LINE_REFUSED };
  return hasNewTerms(line, product) ? { kind: "newTerms", product } : null;
}

export interface DraftReview {
  /** The first reason why the draft cannot be sent. */
  blocker: { message: string; line?: OrderLine } | null;
  /** Lines whose price or case size is no longer the catalogue's. */
  outdated: OrderLine[];
}

export function reviewDraft({ lines }: Draft, catalogue: Catalogue): DraftReview {
  const outdated: OrderLine[] = [];
  let withdrawn: OrderLine | undefined;
  for (const line of lines) {
    const product = catalogue.find(line.productId);
    if (!product) withdrawn ??= line;
    else if (hasNewTerms(line, product)) outdated.push(line);
  }
  if (withdrawn) return { blocker: { message: NO_LONGER_SOLD, line: withdrawn }, outdated };

  const [problem] = orderProblems({ lines, total: orderTotal(lines) });
  if (!problem) return { blocker: null, outdated };
  const line = lines.find(({ id }) => id === problem.lineId);
  return { blocker: { message: problem.message, line }, outdated };
}
