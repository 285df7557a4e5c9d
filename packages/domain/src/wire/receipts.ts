import { z } from "zod";

import { receivedStatusSchema } from "../orders/status";
import { instantField } from "./fields";

/** Names the record that was written: by its id, a journey by its day, an answer by its key. */
export const receiptSchema = z.object({ id: z.string() });
export type Receipt = z.output<typeof receiptSchema>;

export const orderReceiptSchema = receiptSchema.extend({
  status: receivedStatusSchema,
  sentAt: instantField,
});
export type OrderReceipt = z.output<typeof orderReceiptSchema>;
