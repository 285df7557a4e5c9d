import { z } from "zod";

import { limits } from "../limits";
import { type Money, ZERO, sumMoney, times } from "../money";
import { type Product, productInputSchema } from "../records/product";
import { countOf, formatCount } from "../text";
import { idField, moneyField } from "../wire/fields";

export const SPLITS_UNDER_CASE_SIZE = "Splits must be under case size";
export const QUANTITY_NEEDED = "Enter at least one case or split";

const quantityField = (label: string): z.ZodInt => {
  const range = `${label} must be a whole number from 0 to ${formatCount(limits.quantity)}`;
  return z.int(range).min(0, range).max(limits.quantity, range);
};

export const quantitySchema = z.object({
  cases: quantityField("Cases"),
  splits: quantityField("Splits"),
});
export type Quantity = z.output<typeof quantitySchema>;

export const lineTypeSchema = z.enum(["sale", "distribution"]);
export type LineType = z.output<typeof lineTypeSchema>;

const quoteSchema = productInputSchema.pick({
  sku: true,
  name: true,
  caseSize: true,
  casePrice: true,
  unitPrice: true,
});

/** The product as the rep quoted it. A line keeps this, so history never follows the catalogue. */
export type Quote = z.output<typeof quoteSchema>;

export const quoteOf = ({ sku, name, caseSize, casePrice, unitPrice }: Product): Quote => ({
  sku,
  name,
  caseSize,
  casePrice,
  unitPrice,
});

export const sameTerms = (
  a: Omit<Quote, "sku" | "name">,
  b: Omit<Quote, "sku" | "name">,
): boolean =>
  a.caseSize === b.caseSize && a.casePrice === b.casePrice && a.unitPrice === b.unitPrice;

export const orderLineSchema = z.object({
  id: idField,
  productId: idField,
  lineType: lineTypeSchema,
  ...quantitySchema.shape,
  ...quoteSchema.shape,
  lineTotal: moneyField,
});
export type OrderLine = z.output<typeof orderLineSchema>;

/** A line as it is posted: the server fills in a missing SKU or name. */
export const lineUploadSchema = orderLineSchema.partial({ sku: true, name: true });
export type LineUpload = z.output<typeof lineUploadSchema>;

export function priceLine(
  line: Pick<OrderLine, "lineType" | "cases" | "splits" | "casePrice" | "unitPrice">,
): Money {
  if (line.lineType === "distribution") return ZERO;
  return sumMoney([times(line.casePrice, line.cases), times(line.unitPrice, line.splits)]);
}

export const isNothing = ({ cases, splits }: Quantity): boolean => cases === 0 && splits === 0;

/** For a quantity that `quantitySchema` has passed. */
export function quantityProblem(quantity: Quantity, caseSize: number): string | null {
  if (isNothing(quantity)) return QUANTITY_NEEDED;
  return quantity.splits >= caseSize ? SPLITS_UNDER_CASE_SIZE : null;
}

/** The same number of units, with every full case of splits counted as a case. */
export const inWholeCases = ({ cases, splits }: Quantity, caseSize: number): Quantity => ({
  cases: cases + Math.floor(splits / caseSize),
  splits: splits % caseSize,
});

/** "2 cases + 5 splits". */
export const describeQuantity = ({ cases, splits }: Quantity): string =>
  [cases > 0 && countOf(cases, "case"), splits > 0 && countOf(splits, "split")]
    .filter(Boolean)
    .join(" + ") || "0";
