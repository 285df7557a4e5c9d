import {
  type Collection,
  type Instant,
  type Order,
  type ReceivedStatus,
  type RecordOf,
  codeKey,
  foldText,
  profileAnswerKey,
} from "@sales-crm/domain";

import type { SqlValue } from "../database/connection";

/** An order from Send onwards. That it failed is its outbox item's to say. */
export type StoredOrder = Omit<Order, "status" | "sentAt"> & {
  status: "queued" | ReceivedStatus;
  sentAt: Instant | null;
};

export type Stored<Name extends Collection> = Name extends "orders" ? StoredOrder : RecordOf<Name>;

interface Table<Row> {
  key: (record: Row) => string;
  /** The table's own columns, beside the record's JSON. */
  columns?: Record<string, (record: Row) => SqlValue>;
  /** SQL for the ids that must outlive a deletion, since work on this tablet names them. */
  namedIds?: string;
}

export const SETTINGS_KEY = "company";

/** A customer answers a survey once, so the response that stands replaces any other. */
export const surveyResponseKey = (response: { surveyId: string; customerId: string }): string =>
  `${response.surveyId}:${response.customerId}`;

const key = (record: { id: string }): string => record.id;
const customerId = (record: { customerId: string }): string => record.customerId;
const userId = (record: { userId: string }): string => record.userId;

/** How each synced collection is kept. */
export const tables: { [Name in Collection]: Table<Stored<Name>> } = {
  settings: { key: () => SETTINGS_KEY },
  users: { key },
  territories: { key },
  profileQuestions: { key },
  surveys: { key },
  journeys: { key: (journey) => journey.date },
  customers: {
    key,
    columns: {
      codeKey: (customer) => codeKey(customer.code),
      // It starts with the name, so it also gives the list's order.
      searchText: ({ name, code, town }) => foldText(`${name} ${code} ${town}`),
      deletedAt: (customer) => customer.deletedAt,
    },
    namedIds: `
      SELECT customerId FROM drafts
      UNION SELECT customerId FROM outbox WHERE customerId IS NOT NULL
      UNION SELECT customerId FROM orders`,
  },
  products: {
    key,
    namedIds: `
      SELECT line.value ->> 'productId'
      FROM (
        SELECT data FROM drafts
        UNION ALL SELECT data FROM orders WHERE id IN (SELECT recordId FROM outbox)
      ) AS unsent, json_each(unsent.data, '$.lines') AS line`,
  },
  orders: {
    key,
    columns: {
      customerId,
      userId,
      status: (order) => order.status,
      queuedAt: (order) => order.queuedAt,
      sentAt: (order) => order.sentAt,
      total: (order) => order.total,
      lineCount: (order) => order.lines.length,
    },
  },
  calls: {
    key,
    columns: { customerId, userId, at: (call) => call.at, outcome: (call) => call.outcome },
  },
  profileAnswers: { key: profileAnswerKey, columns: { customerId } },
  surveyResponses: {
    key: surveyResponseKey,
    columns: {
      customerId,
      userId,
      surveyId: (response) => response.surveyId,
      submittedAt: (response) => response.submittedAt,
    },
  },
};
