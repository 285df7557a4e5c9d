import { z } from "zod";

import { limits } from "../limits";
import { type Money, sumMoney } from "../money";
import { formatCount } from "../text";
import { idField, instantField, moneyField, optional, text } from "../wire/fields";
import { type LineUpload, lineUploadSchema, orderLineSchema } from "./line";
import { receivedStatusSchema } from "./status";

export const TOO_MANY_LINES = `An order can have at most ${formatCount(limits.orderLines)} lines`;

const orderFields = z.object({
  id: idField,
  customerId: idField,
  createdAt: instantField,
  queuedAt: instantField,
  note: optional(text("The note", limits.noteLength)),
  total: moneyField,
});

/** The body of `POST /orders`. */
export const orderUploadSchema = orderFields.extend({
  lines: z.array(lineUploadSchema).max(limits.orderLines, TOO_MANY_LINES),
  /** Set when a tablet delivers again an order that a restored server has lost. */
  firstSentAt: instantField.optional(),
});
export type OrderUpload = z.output<typeof orderUploadSchema>;

/** An order that head office has. */
export const orderSchema = orderFields.extend({
  userId: idField,
  status: receivedStatusSchema,
  sentAt: instantField,
  lines: z.array(orderLineSchema),
});
export type Order = z.output<typeof orderSchema>;

export const orderTotal = (lines: readonly { lineTotal: Money }[]): Money =>
  sumMoney(lines.map((line) => line.lineTotal));

/** What people call an order, such as "3F2A-91C4". Ids are random, so their start tells them apart. */
export const orderReference = (orderId: string): string =>
  `${orderId.slice(0, 4)}-${orderId.slice(4, 8)}`.toUpperCase();

/**
 * Equal for two copies of an order exactly when they ask for the same thing. Stamps, SKUs and names
 * are left out, since the server may correct or fill in those.
 */
export const orderContent = (order: {
  customerId: string;
  note: string | null;
  total: Money;
  lines: readonly LineUpload[];
}): string =>
  JSON.stringify([
    order.customerId,
    order.note ?? "",
    order.total,
    order.lines.map((line) => [
      line.id,
      line.productId,
      line.lineType,
      line.cases,
      line.splits,
      line.caseSize,
      line.casePrice,
      line.unitPrice,
      line.lineTotal,
    ]),
  ]);
