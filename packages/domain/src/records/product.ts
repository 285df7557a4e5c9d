import { z } from "zod";

import { limits } from "../limits";
import { formatCount } from "../text";
import { idField, optional, priceField, requiredText, text } from "../wire/fields";

const CASE_SIZE_RANGE = `Case size must be a whole number from 1 to ${formatCount(limits.caseSize)}`;

export const productInputSchema = z.object({
  sku: requiredText("SKU", 64),
  name: requiredText("Name", 200),
  description: text("Description", 2000).default(""),
  category: optional(text("Category", 100)),
  caseSize: z.int(CASE_SIZE_RANGE).min(1, CASE_SIZE_RANGE).max(limits.caseSize, CASE_SIZE_RANGE),
  casePrice: priceField,
  unitPrice: priceField,
  active: z.boolean().default(true),
  slideOrder: z.int32("Slide order must be a whole number").default(0),
});

export const productSchema = productInputSchema.extend({
  id: idField,
  imageUrl: optional(z.string()),
});
export type Product = z.output<typeof productSchema>;

export type PictureSize = "thumbnail" | "slide";

/** `imageUrl` is `/pictures/<content hash>.webp`, the slide; its thumbnail lies beside it. */
export const pictureUrl = (imageUrl: string, size: PictureSize): string =>
  size === "slide" ? imageUrl : imageUrl.replace(/\.webp$/, "-thumbnail.webp");
