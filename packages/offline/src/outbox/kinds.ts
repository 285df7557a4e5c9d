import {
  type Collection,
  type RepEditableField,
  orderReceiptSchema,
  orderUploadSchema,
  profileAnswerKey,
  receiptSchema,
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
  /** Reads a reply as this record's receipt, and gives the record as it then stands. */
  receipt: (record: Row) => z.ZodType<Row>;
  /**
   * SQL for the rows that this rep (?1) delivered since the history began (?2). If a fresh pull
   * does not bring one, the server has lost it.
   */
  delivered?: string;
}

const naming = <Row>(id: string, record: Row): z.ZodType<Row> =>
  receiptSchema.refine((receipt) => receipt.id === id).transform(() => record);

const namingItsId = <Row extends { id: string }>(record: Row): z.ZodType<Row> =>
  naming(record.id, record);

/** How each kind of item reaches head office. */
export const deliveries: { [Kind in OutboxKind]: Delivery<RecordOfKind<Kind>> } = {
  order: {
    route: "/orders",
    body: (order) =>
      z.encode(orderUploadSchema, { ...order, firstSentAt: order.sentAt ?? undefined }),
    receipt: (order) =>
      orderReceiptSchema
        .refine((receipt) => receipt.id === order.id)
        .transform((receipt) => ({ ...order, ...receipt })),
    delivered: "userId = ?1 AND sentAt >= ?2",
  },
  customer: {
    route: "/customers",
    body: (customer, editedFields) => ({ ...customer, editedFields: editedFields ?? undefined }),
    receipt: namingItsId,
  },
  call: { route: "/calls", receipt: namingItsId, delivered: "userId = ?1 AND at >= ?2" },
  survey: {
    route: "/surveys",
    receipt: namingItsId,
    delivered: "userId = ?1 AND submittedAt >= ?2",
  },
  profile: {
    route: "/profile-answers",
    receipt: (answer) => naming(profileAnswerKey(answer), answer),
  },
  journey: {
    route: "/journey",
    receipt: (journey) => naming(journey.date, journey),
    delivered: "id >= ?2",
  },
};

export const outboxKinds = Object.keys(collectionOf) as OutboxKind[];

export const kindOf = (name: Collection): OutboxKind | undefined =>
  outboxKinds.find((kind) => collectionOf[kind] === name);
