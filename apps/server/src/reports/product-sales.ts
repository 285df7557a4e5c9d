// A year can hold a million order lines, too many to add up while someone waits. So each month's
// sums are kept, with a fingerprint of the orders behind them, and are made again when it no longer
// matches: after a late order, a customer's move or a restore. Taking an order does nothing here.
import { setImmediate as nextTurn } from "node:timers/promises";

import {
  type ProductSales,
  type ReportQuery,
  dayStartInZone,
  money,
  monthStart,
} from "@sales-crm/domain";
import { inArray, sql } from "drizzle-orm";

import type { Orm } from "../db/database";
import { orderLines, orders, salesSummaries } from "../db/schema";
import { queryRows } from "../db/sql";
import { type Scope, daysFrom, ordersIn, periodIndex, scopeOf } from "./scope";

type Sums = Omit<ProductSales, "sku" | "name">;

type SumsRow = [
  productId: string,
  total: number,
  cases: number,
  splits: number,
  distributionCases: number,
  distributionSplits: number,
];

interface Period extends Scope {
  key: string;
  fingerprint: string;
}

const FINGERPRINT = sql`count(*) || ':' || sum(uuid_hash(${orders.id}))`;

/** The months of the range that have orders, the first and last cut to fit. */
async function periodsOf(orm: Orm, query: ReportQuery, timeZone: string): Promise<Period[]> {
  const scope = scopeOf(query, timeZone);
  const starts = daysFrom(query.from, query.to, (day) => monthStart(day, 1)).map((day) =>
    dayStartInZone(day, timeZone),
  );
  const months = await queryRows<{ index: number; fingerprint: string }>(
    orm,
    sql`select ${periodIndex(orders.queuedAt, starts)} as index, ${FINGERPRINT} as fingerprint
      from ${orders} where ${ordersIn(scope)} group by 1`,
  );
  return months.map(({ index, fingerprint }) => {
    const period = { ...scope, start: starts[index], end: starts[index + 1] ?? scope.end };
    return {
      ...period,
      fingerprint,
      key: [period.start, period.end, period.territoryId].join(" "),
    };
  });
}

/** One statement, so that the fingerprint is of exactly the orders that were summed. */
async function summarise(orm: Orm, period: Period): Promise<string> {
  const { productId, lineType, cases, splits, lineTotal } = orderLines;
  const quantities = ["sale", "distribution"].flatMap((type) =>
    [cases, splits].map(
      (column) => sql`coalesce(sum(${column}) filter (where ${lineType} = ${type}), 0)`,
    ),
  );
  const [summary] = await queryRows<{ sales: string }>(
    orm,
    sql`insert into ${salesSummaries} (key, fingerprint, sales, made_at)
      select ${period.key},
        coalesce((select ${FINGERPRINT} from ${orders} where ${ordersIn(period)}), ''),
        coalesce(json_agg(sums)::text, '[]'),
        now()
      from (
        select json_build_array(${productId}, sum(${lineTotal}), ${sql.join(quantities, sql`, `)}) as sums
        from ${orderLines}
        where ${orderLines.orderId} = any(array(select ${orders.id} from ${orders} where ${ordersIn(period)}))
        group by ${productId}
      ) products
      on conflict (key) do update
      set fingerprint = excluded.fingerprint, sales = excluded.sales, made_at = excluded.made_at
      returning sales`,
  );
  return summary!.sales;
}

/** Each period's sums as JSON, made where they are missing or out of date. */
export async function* summariesOf(
  orm: Orm,
  query: ReportQuery,
  timeZone: string,
): AsyncGenerator<string> {
  const periods = await periodsOf(orm, query, timeZone);
  const stored = await orm
    .select()
    .from(salesSummaries)
    .where(
      inArray(
        salesSummaries.key,
        periods.map(({ key }) => key),
      ),
    );
  for (const period of periods) {
    const summary = stored.find(({ key }) => key === period.key);
    yield summary?.fingerprint === period.fingerprint
      ? summary.sales
      : await summarise(orm, period);
    await nextTurn();
  }
}

export async function sumByProduct(
  orm: Orm,
  query: ReportQuery,
  timeZone: string,
): Promise<Sums[]> {
  const byProduct = new Map<string, SumsRow>();
  for await (const sales of summariesOf(orm, query, timeZone)) {
    for (const row of JSON.parse(sales) as SumsRow[]) {
      const sums = byProduct.get(row[0]);
      if (!sums) byProduct.set(row[0], row);
      else for (const index of [1, 2, 3, 4, 5] as const) sums[index] += row[index];
    }
  }
  return Array.from(
    byProduct.values(),
    ([productId, total, cases, splits, distributionCases, distributionSplits]) => ({
      productId,
      total: money(total),
      cases,
      splits,
      distributionCases,
      distributionSplits,
    }),
  );
}
