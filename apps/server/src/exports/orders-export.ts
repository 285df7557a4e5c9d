import {
  type LineType,
  type Money,
  type OrderFilter,
  moneyToText,
  orderReference,
} from "@sales-crm/domain";
import { and, eq, getTableColumns, sql } from "drizzle-orm";

import type { Orm } from "../db/database";
import { customers, orderLines, orders, territories, users } from "../db/schema";
import { isAnyOf } from "../db/sql";
import { orderConditions } from "../orders/order-filter";
import { companySettings } from "../settings/company-settings";
import { type CsvExport, type CsvRow, clockIn, inPages } from "./csv-download";

const ORDERS_A_PAGE = 200;
const LINES_A_PAGE = 5000;

// prettier-ignore
const HEADERS = [
  "Reference", "Status", "Taken", "Received", "Confirmed", "Customer code", "Customer", "Territory", "Rep",
  "SKU", "Product", "Line type", "Cases", "Splits", "Case size", "Case price", "Unit price", "Line total",
  "Currency", "Note", "Flags", "Order ID",
];

type Line = [
  id: string,
  sku: string,
  name: string,
  type: LineType,
  cases: number,
  splits: number,
  caseSize: number,
  ...amounts: Money[],
];

/** As JSON, which leaves the embedded database several times faster than a row for each line. */
async function linesByOrder(orm: Orm, orderIds: string[]): Promise<Map<string, Line[]>> {
  const { id, sku, name, lineType, cases, splits, caseSize, casePrice, unitPrice, lineTotal } =
    orderLines;
  const line = sql.join(
    [id, sku, name, lineType, cases, splits, caseSize, casePrice, unitPrice, lineTotal],
    sql`, `,
  );
  const rows = await orm
    .select({
      orderId: orderLines.orderId,
      lines: sql<Line[]>`json_agg(json_build_array(${line}) order by ${orderLines.position})`,
    })
    .from(orderLines)
    .where(isAnyOf(orderLines.orderId, orderIds))
    .groupBy(orderLines.orderId);
  return new Map(rows.map(({ orderId, lines }) => [orderId, lines]));
}

/** A row for each line, in the order in which the orders were taken. */
export async function ordersExport(orm: Orm, filter: OrderFilter): Promise<CsvExport> {
  const { timeZone, currency } = await companySettings(orm);
  const clock = clockIn(timeZone);
  const wanted = await orderConditions(orm, filter);

  async function ordersAfter(last?: { queuedAt: string; id: string }) {
    const page = await orm
      .select({
        ...getTableColumns(orders),
        customerCode: customers.code,
        customer: customers.name,
        territory: territories.name,
        rep: users.name,
      })
      .from(orders)
      .innerJoin(customers, eq(customers.id, orders.customerId))
      .innerJoin(territories, eq(territories.id, customers.territoryId))
      .innerJoin(users, eq(users.id, orders.userId))
      .where(
        and(
          wanted,
          last && sql`(${orders.queuedAt}, ${orders.id}) > (${last.queuedAt}, ${last.id})`,
        ),
      )
      .orderBy(orders.queuedAt, orders.id)
      .limit(ORDERS_A_PAGE);
    let lines = 0;
    return page.filter(({ lineCount }) => (lines += lineCount) <= LINES_A_PAGE);
  }

  async function rowsOf(page: Awaited<ReturnType<typeof ordersAfter>>): Promise<CsvRow[]> {
    const lines = await linesByOrder(
      orm,
      page.map(({ id }) => id),
    );
    return page.flatMap((order) => {
      const times = [order.queuedAt, order.sentAt, order.acceptedAt].map(clock);
      const who = [order.customerCode, order.customer, order.territory, order.rep];
      const head = [orderReference(order.id), order.status, ...times, ...who];
      return lines
        .get(order.id)!
        .map(([lineId, sku, name, type, cases, splits, caseSize, ...amounts]) => {
          const flags = order.flags.filter((flag) => (flag.lineId ?? lineId) === lineId);
          const tail = [
            currency,
            order.note,
            flags.map(({ message }) => message).join(" "),
            order.id,
          ];
          return [
            ...head,
            sku,
            name,
            type,
            cases,
            splits,
            caseSize,
            ...amounts.map(moneyToText),
            ...tail,
          ];
        });
    });
  }

  return { headers: HEADERS, pages: inPages(ordersAfter, rowsOf) };
}
