import { z } from "zod";

import { limits } from "../limits";
import { orderSchema } from "../orders/order";
import { receivedStatusSchema } from "../orders/status";
import { dayField, idField, instantField, moneyField } from "../wire/fields";
import { listQuerySchema } from "./lists";

const termsSchema = z.object({ caseSize: z.int(), casePrice: moneyField, unitPrice: moneyField });

/** Something that head office should look at before confirming, as it stood on arrival. */
export const orderFlagSchema = z.object({
  code: z.enum([
    "price_differs",
    "case_size_differs",
    "customer_deleted",
    "customer_moved",
    "redelivered",
  ]),
  message: z.string(),
  lineId: idField.optional(),
  quoted: termsSchema.optional(),
  list: termsSchema.optional(),
  /** The line at list prices, less the line as quoted. */
  difference: moneyField.optional(),
});
export type OrderFlag = z.output<typeof orderFlagSchema>;

export const officeOrderSummarySchema = orderSchema.omit({ lines: true }).extend({
  reference: z.string(),
  customerCode: z.string(),
  customerName: z.string(),
  userName: z.string(),
  lineCount: z.int(),
  flags: z.array(orderFlagSchema),
  acceptedAt: instantField.nullable(),
  acceptedByName: z.string().nullable(),
});
export type OfficeOrderSummary = z.output<typeof officeOrderSummarySchema>;

export const officeOrderSchema = officeOrderSummarySchema.extend({
  customerAddress: z.string(),
  lines: orderSchema.shape.lines,
});
export type OfficeOrder = z.output<typeof officeOrderSchema>;

/** `from` and `to` are inclusive days of `queuedAt` in the company's time zone. */
export const orderFilterSchema = z.object({
  status: receivedStatusSchema.optional(),
  userId: idField.optional(),
  customerId: idField.optional(),
  territoryId: idField.optional(),
  from: dayField.optional(),
  to: dayField.optional(),
  /** A reference, or part of a customer's name or code. */
  search: listQuerySchema.shape.search,
});
export type OrderFilter = z.output<typeof orderFilterSchema>;

export const orderListQuerySchema = listQuerySchema.extend(orderFilterSchema.shape);

export const acceptManySchema = z.object({ ids: z.array(idField).min(1).max(limits.pageSize) });

/** Flagged orders are left out, to be confirmed one at a time. */
export const acceptManyResultSchema = z.object({
  accepted: z.array(idField),
  flagged: z.array(idField),
});
export type AcceptManyResult = z.output<typeof acceptManyResultSchema>;
