import { z } from "zod";

export type OrderStatus = "draft" | "queued" | "sent" | "failed" | "accepted";

/** The states in which head office has the order. Reports count these alone. */
export const receivedStatusSchema = z.enum(["sent", "accepted"]);
export type ReceivedStatus = z.output<typeof receivedStatusSchema>;

const nextStates: Record<OrderStatus, readonly OrderStatus[]> = {
  draft: ["queued"],
  queued: ["sent", "failed"],
  failed: ["draft", "queued"],
  sent: ["accepted"],
  accepted: [],
};

/** The moves that a person may make. Sync may skip a step, when it learns of two at once. */
export const canMove = (from: OrderStatus, to: OrderStatus): boolean =>
  nextStates[from].includes(to);
