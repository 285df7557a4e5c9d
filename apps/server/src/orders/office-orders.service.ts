import { Injectable } from "@nestjs/common";
import {
  type AcceptManyResult,
  type ListQuery,
  type OfficeOrder,
  type OfficeOrderSummary,
  type OrderFilter,
  type Page,
  customerAddress,
  orderReference,
} from "@sales-crm/domain";
import { type SQL, and, desc, eq, getTableColumns, inArray, not, sql, sum } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Caller } from "../common/access";
import { found } from "../common/api-error";
import { Database } from "../db/database";
import { customers, orderCounts, orders, users } from "../db/schema";
import { isAnyOf } from "../db/sql";
import { orderConditions } from "./order-filter";
import { withLines } from "./order-lines";

const confirmers = alias(users, "confirmers");
const NEWEST_FIRST = [desc(orders.sentAt), desc(orders.id)];
const IS_FLAGGED = sql`(${orders.flags} <> '[]')`;

@Injectable()
export class OfficeOrdersService {
  constructor(private readonly database: Database) {}

  async list({
    page,
    pageSize,
    ...filter
  }: ListQuery & OrderFilter): Promise<Page<OfficeOrderSummary>> {
    const { orm } = this.database;
    const where = await orderConditions(orm, filter);
    // The page is found first, so that only its own rows are joined.
    const onPage = orm
      .select({ id: orders.id })
      .from(orders)
      .where(where)
      .orderBy(...NEWEST_FIRST)
      .limit(pageSize)
      .offset((page - 1) * pageSize);
    const [items, total] = await Promise.all([
      this.summaries(inArray(orders.id, onPage)),
      this.count(filter, where),
    ]);
    return { items, total };
  }

  async get(id: string): Promise<OfficeOrder> {
    return found(
      await withLines(this.database.orm, await this.summaries(eq(orders.id, id))),
      "order",
    );
  }

  async accept(caller: Caller, id: string): Promise<OfficeOrder> {
    await this.confirm(caller, eq(orders.id, id));
    return this.get(id);
  }

  async acceptUnflagged(caller: Caller, ids: string[]): Promise<AcceptManyResult> {
    const chosen = isAnyOf(orders.id, ids);
    await this.confirm(caller, and(chosen, not(IS_FLAGGED)));
    const rows = await this.database.orm
      .select({ id: orders.id, status: orders.status })
      .from(orders)
      .where(chosen);
    const statusOf = new Map(rows.map(({ id, status }) => [id, status]));
    return {
      accepted: ids.filter((id) => statusOf.get(id) === "accepted"),
      flagged: ids.filter((id) => statusOf.get(id) === "sent"),
    };
  }

  /** Confirming twice keeps the first name and time. */
  private async confirm(caller: Caller, which: SQL | undefined): Promise<void> {
    await this.database.write((tx, stamp) =>
      tx
        .update(orders)
        .set({ status: "accepted", acceptedAt: stamp, acceptedBy: caller.id, changedAt: stamp })
        .where(and(which, eq(orders.status, "sent"))),
    );
  }

  private async count({ status, userId, ...others }: OrderFilter, where: SQL | undefined) {
    const { orm } = this.database;
    if (Object.values(others).some(Boolean)) return orm.$count(orders, where);
    const [counted] = await orm
      .select({ total: sum(orderCounts.count) })
      .from(orderCounts)
      .where(
        and(
          status && eq(orderCounts.status, status),
          userId ? eq(orderCounts.userId, userId) : undefined,
        ),
      );
    return Number(counted!.total);
  }

  private async summaries(which: SQL) {
    const { code, name, address1, town, postcode } = customers;
    const rows = await this.database.orm
      .select({
        ...getTableColumns(orders),
        customerCode: code,
        customerName: name,
        address: { address1, town, postcode },
        userName: users.name,
        acceptedByName: confirmers.name,
      })
      .from(orders)
      .innerJoin(customers, eq(customers.id, orders.customerId))
      .innerJoin(users, eq(users.id, orders.userId))
      .leftJoin(confirmers, eq(confirmers.id, orders.acceptedBy))
      .where(which)
      .orderBy(...NEWEST_FIRST);
    return rows.map((row) => ({
      ...row,
      reference: orderReference(row.id),
      customerAddress: customerAddress(row.address),
    }));
  }
}
