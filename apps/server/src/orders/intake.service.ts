import { Injectable } from "@nestjs/common";
import {
  type Instant,
  type Order,
  type OrderUpload,
  orderContent,
  orderReference,
  orderSchema,
} from "@sales-crm/domain";
import { sql } from "drizzle-orm";
import { z } from "zod";

import type { Caller } from "../common/access";
import { ApiError } from "../common/api-error";
import { keepAsHidden, recordVisits } from "../customers/visits";
import { Batcher } from "../db/batcher";
import { Database, type Orm } from "../db/database";
import { violatedIndex } from "../db/failures";
import { customers, orderLines, orders, products } from "../db/schema";
import { bulkInsert, isAnyOf, queryRows } from "../db/sql";
import { notAfter } from "../sync/stamps";
import { type Catalogue, type Listed, judgeOrder } from "./judge-order";
import { withLines } from "./order-lines";

interface Delivery {
  caller: Caller;
  order: OrderUpload;
}

interface Outcome {
  stored: Order;
  isReplay: boolean;
}

type NewOrder = Order & typeof orders.$inferInsert;

/** One batch is judged here while the database works on the other. */
const MOST = { inBatch: 32, batches: 2 };

/** Orders that arrive together share a transaction, and so a wait for the disk. */
@Injectable()
export class IntakeService {
  private readonly batcher;

  constructor(database: Database) {
    this.batcher = new Batcher<Delivery, Outcome>(
      (deliveries) => database.write((tx, stamp) => takeIn(tx, stamp, deliveries)),
      MOST,
    );
  }

  receive(caller: Caller, order: OrderUpload): Promise<Outcome> {
    const deliver = () => this.batcher.add({ caller, order });
    // Another batch or server took this id in the same moment, for another customer: look again.
    return deliver().catch((error) => (violatedIndex(error) ? deliver() : Promise.reject(error)));
  }
}

async function takeIn(
  tx: Orm,
  stamp: Instant,
  deliveries: Delivery[],
): Promise<(Outcome | Error)[]> {
  const uploads = deliveries.map(({ order }) => order);
  // First: a second server that has the same order waits here, and then finds it stored.
  const shops = await lockCustomers(tx, uploads);
  const known = await storedOrders(tx, uploads);
  const catalogue = await listedProducts(tx, uploads);
  const fresh: NewOrder[] = [];

  const outcomes = deliveries.map(({ caller, order }) => {
    const stored = known.get(order.id);
    if (stored) return replay(stored, caller, order);

    const verdict = judgeOrder(order, caller, shops.get(order.customerId), catalogue);
    if (verdict instanceof Error) return verdict;
    const received: NewOrder = {
      ...order,
      ...verdict,
      userId: caller.id,
      status: "sent",
      createdAt: notAfter(stamp, order.createdAt),
      queuedAt: notAfter(stamp, order.queuedAt),
      sentAt: stamp,
      lineCount: order.lines.length,
      changedAt: stamp,
    };
    known.set(order.id, received);
    fresh.push(received);
    return { stored: received, isReplay: false };
  });

  if (fresh.length > 0) await store(tx, stamp, fresh);
  for (const { customerId } of fresh) {
    const shop = shops.get(customerId)!;
    if (shop.deletedAt && !shop.hidden) await keepAsHidden(tx, stamp, shop);
  }
  return outcomes;
}

function replay(stored: Order, caller: Caller, order: OrderUpload): Outcome | ApiError {
  const isOwn = stored.userId === caller.id;
  if (isOwn && orderContent(stored) === orderContent(order)) return { stored, isReplay: true };
  return new ApiError(
    409,
    "id_conflict",
    `Head office already has a different order ${orderReference(order.id)}`,
    isOwn ? { order: z.encode(orderSchema, stored) } : undefined,
  );
}

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]));

async function lockCustomers(tx: Orm, uploads: OrderUpload[]) {
  const { id, code, territoryId, pastTerritoryIds, deletedAt, hidden } = customers;
  const ids = uploads.map((order) => order.customerId);
  return byId(
    await tx
      .select({ id, code, territoryId, pastTerritoryIds, deletedAt, hidden })
      .from(customers)
      .where(isAnyOf(id, ids))
      .orderBy(id)
      .for("no key update"),
  );
}

async function storedOrders(tx: Orm, uploads: OrderUpload[]): Promise<Map<string, Order>> {
  const ids = uploads.map((order) => order.id);
  return byId(await withLines(tx, await tx.select().from(orders).where(isAnyOf(orders.id, ids))));
}

/** As one JSON value, which the drivers read far faster than hundreds of rows. */
async function listedProducts(tx: Orm, uploads: OrderUpload[]): Promise<Catalogue> {
  const ids = new Set(uploads.flatMap((order) => order.lines.map((line) => line.productId)));
  const [found] = await queryRows<{ listed: (Listed & { id: string })[] | null }>(
    tx,
    sql`select json_agg(product) as listed from (
      select id, sku, name, case_size as "caseSize", case_price as "casePrice",
        unit_price as "unitPrice", active and deleted_at is null as "onSale"
      from ${products} where ${isAnyOf(products.id, [...ids])}
    ) product`,
  );
  return byId(found!.listed ?? []);
}

async function store(tx: Orm, stamp: Instant, fresh: NewOrder[]): Promise<void> {
  const headers = fresh.map(({ lines, ...header }) => header);
  const lines = fresh.flatMap((order) =>
    order.lines.map((line, position) => ({ orderId: order.id, position, ...line })),
  );
  const visits = fresh.map(({ customerId, queuedAt }) => ({ customerId, at: queuedAt }));
  await tx.execute(
    sql`with headers as (${bulkInsert(orders, headers)}) ${bulkInsert(orderLines, lines)}`,
  );
  await recordVisits(tx, stamp, visits);
}
