import {
  type Instant,
  type Money,
  canMove,
  orderProblems,
  orderTotal,
  orderUploadSchema,
} from "@sales-crm/domain";

import type { Context } from "../context";
import type { SqlValue } from "../database/connection";
import type { Reader, Transaction } from "../database/local-database";
import { RuleError } from "../errors";
import { findItem, isSuperseded, removeItem, storeAndQueue } from "../outbox/items";
import { deleteRecord, findRecord } from "../records/store";
import type { StoredOrder } from "../records/tables";
import { valid } from "../validate";
import { type Draft, isBlank } from "./draft";
import { statusOf } from "./orders";

export interface DraftSummary {
  id: string;
  customerId: string;
  customerName: string;
  updatedAt: Instant;
  lineCount: number;
  total: Money;
  /** It is a failed order that is being mended. */
  reopened: boolean;
}

const ALREADY_SENT = "This order has been sent and can no longer be changed.";

/** A reopened draft may share its id with an order that a pull brought. The server settles that. */
const SENT_ORDER =
  "SELECT 1 FROM orders WHERE id = ?1 AND NOT EXISTS (SELECT 1 FROM drafts WHERE id = ?1)";

const PUT_UNLESS_SENT = `
  INSERT INTO drafts (id, customerId, updatedAt, data)
  SELECT ?1, ?2, ?3, ?4 WHERE NOT EXISTS (${SENT_ORDER})
  ON CONFLICT (id) DO UPDATE SET updatedAt = ?3, data = ?4`;

export class Drafts {
  constructor(private readonly context: Context) {}

  /** The customer's open draft, or a new one, which is stored with its first edit. */
  async openFor(customerId: string): Promise<Draft> {
    const { database, newId, clock } = this.context;
    const open = await database.read((reader) =>
      findDraft(
        reader,
        "customerId = ? AND data ->> 'refusal' IS NULL ORDER BY updatedAt DESC",
        customerId,
      ),
    );
    return (
      open ?? {
        id: newId(),
        customerId,
        createdAt: clock.now(),
        note: "",
        lines: [],
        refusal: null,
      }
    );
  }

  find(id: string): Promise<Draft | null> {
    return this.context.database.read((reader) => findDraft(reader, "id = ?", id));
  }

  /** Every draft, or one customer's, the last edited first. */
  async list(customerId?: string): Promise<DraftSummary[]> {
    const rows = await this.context.database.read((reader) =>
      reader.query<{ data: string; updatedAt: Instant; customerName: string }>(
        `SELECT drafts.data, updatedAt, coalesce(customers.data ->> 'name', '') AS customerName
         FROM drafts LEFT JOIN customers ON customers.id = customerId
         WHERE customerId = coalesce(?, customerId) ORDER BY updatedAt DESC`,
        customerId ?? null,
      ),
    );
    return rows.map(({ data, ...row }) => {
      const { id, customerId, lines, refusal } = JSON.parse(data) as Draft;
      return {
        ...row,
        id,
        customerId,
        lineCount: lines.length,
        total: orderTotal(lines),
        reopened: refusal !== null,
      };
    });
  }

  /** Resolves once the draft is on disk. A blank draft is not kept. */
  async save(draft: Draft): Promise<void> {
    if (isBlank(draft)) return this.discard(draft.id);
    const { database, clock } = this.context;
    const columns = columnsOf(draft, clock.now());
    const stored = await database.writeOne("drafts", PUT_UNLESS_SENT, ...columns);
    if (!stored) throw new RuleError(ALREADY_SENT);
  }

  discard(id: string): Promise<void> {
    return this.context.database.write((tx) => deleteDraft(tx, id));
  }

  /** Queues exactly the draft given, which is what the rep sees. A second Send changes nothing. */
  async send(draft: Draft): Promise<void> {
    const { database, clock, userId, requestSync } = this.context;
    const order: StoredOrder = {
      id: draft.id,
      customerId: draft.customerId,
      userId,
      status: "queued",
      createdAt: draft.createdAt,
      queuedAt: clock.now(),
      sentAt: null,
      note: valid(orderUploadSchema.shape.note, draft.note) || null,
      total: orderTotal(draft.lines),
      lines: [...draft.lines],
    };
    const [problem] = orderProblems(order);
    if (problem) throw new RuleError(problem.message);

    await database.write(async (tx) => {
      if (await wasSent(tx, draft.id)) return;
      await deleteDraft(tx, draft.id);
      await storeAndQueue(tx, "order", order, order.queuedAt);
    });
    requestSync();
  }

  /** Turns a failed order back into a draft with the same id, beside any other of the customer's. */
  reopen(orderId: string): Promise<Draft> {
    return this.context.database.write(async (tx) => {
      const order = await findRecord(tx, "orders", orderId);
      const item = await findItem(tx, "order", orderId);
      const editable = order && canMove(statusOf(order.status, item?.refusal), "draft");
      if (!editable || !item || isSuperseded(item)) {
        throw new RuleError("Only an order that head office refused can be edited.");
      }
      const { id, customerId, createdAt, note, lines } = order;
      const draft = { id, customerId, createdAt, note: note ?? "", lines, refusal: item.refusal };
      await removeItem(tx, item.id);
      await deleteRecord(tx, "orders", id);
      await tx.query(PUT_UNLESS_SENT, ...columnsOf(draft, this.context.clock.now()));
      tx.touch("drafts");
      return draft;
    });
  }
}

async function findDraft(
  reader: Reader,
  clause: string,
  ...params: SqlValue[]
): Promise<Draft | null> {
  const [row] = await reader.query<{ data: string }>(
    `SELECT data FROM drafts WHERE ${clause} LIMIT 1`,
    ...params,
  );
  return row ? (JSON.parse(row.data) as Draft) : null;
}

async function wasSent(reader: Reader, id: string): Promise<boolean> {
  return (await reader.query(SENT_ORDER, id)).length > 0;
}

function columnsOf(draft: Draft, now: Instant): SqlValue[] {
  return [draft.id, draft.customerId, now, JSON.stringify(draft)];
}

async function deleteDraft(tx: Transaction, id: string): Promise<void> {
  await tx.query("DELETE FROM drafts WHERE id = ?", id);
  tx.touch("drafts");
}
