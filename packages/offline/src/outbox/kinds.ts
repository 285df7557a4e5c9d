import {
  type Collection,
  type Receipt,
  type RepEditableField,
  orderReceiptSchema,
  orderUploadSchema,
} from "@sales-crm/domain";
import { z } from "zod";

import type { Stored } from "../records/tables";

export const collectionOf = {
  order: "orders",
  customer: "customers",
  call: "calls",
  survey: "surveyResponses",
  profile: "profileAnswers",
  journey: "journeys",
} as const satisfies Record<string, Collection>;

export type OutboxKind = keyof typeof collectionOf;
export type RecordOfKind<Kind extends OutboxKind> = Stored<(typeof collectionOf)[Kind]>;

interface Delivery<Row> {
  route: string;
  /** The record itself, unless this says otherwise. */
  body?: (record: Row, editedFields: RepEditableField[] | null) => unknown;
  /** For a receipt that says more than which record it is for. The record takes the rest. */
  receipt?: z.ZodType<Receipt & Partial<Row>>;
  /**
   * SQL for the rows that this rep (?1) delivered since the history began (?2). If a fresh pull
   * does not bring one, the server has lost it.
   */
  delivered?: string;
}

/** How each kind of item reaches head office. */
export const deliveries: { [Kind in OutboxKind]: Delivery<RecordOfKind<Kind>> } = {
  order: {
    route: "/orders",
    body: (order) =>
      z.encode(orderUploadSchema, { ...order, firstSentAt: order.sentAt ?? undefined }),
    receipt: orderReceiptSchema,
    delivered: "userId = ?1 AND sentAt >= ?2",
  },
  customer: {
    route: "/customers",
    body: (customer, editedFields) => ({ ...customer, editedFields: editedFields ?? undefined }),
  },
  call: { route: "/calls", delivered: "userId = ?1 AND at >= ?2" },
  survey: { route: "/surveys", delivered: "userId = ?1 AND submittedAt >= ?2" },
  profile: { route: "/profile-answers" },
  journey: { route: "/journey", delivered: "id >= ?2" },
};

export const outboxKinds = Object.keys(collectionOf) as OutboxKind[];

export const kindOf = (name: Collection): OutboxKind | undefined =>
  outboxKinds.find((kind) => collectionOf[kind] === name);
