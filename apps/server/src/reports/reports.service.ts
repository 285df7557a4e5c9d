import { Injectable } from "@nestjs/common";
import {
  type CustomerOrders,
  type Money,
  type ProductSales,
  REPORT_ROWS,
  type ReportQuery,
  type SurveyResult,
  type WeekSales,
  dayInZone,
  dayStartInZone,
  shiftDay,
  tallyAnswers,
  weekStart,
} from "@sales-crm/domain";
import { type SQL, and, count, desc, eq, gte, isNull, lte, max, min, or, sql } from "drizzle-orm";

import { Database, type Orm } from "../db/database";
import { customers, orderLines, orders, products, surveyResponses, surveys } from "../db/schema";
import { isAnyOf } from "../db/sql";
import { companySettings } from "../settings/company-settings";
import { sumByProduct } from "./product-sales";
import { daysFrom, inScope, ordersIn, periodIndex, scopeOf } from "./scope";

const orderTotals = {
  orders: count().as("orders"),
  total: sql<Money>`sum(${orders.total})::bigint`.as("sales"),
};

@Injectable()
export class ReportsService {
  private readonly orm: Orm;

  constructor(database: Database) {
    this.orm = database.orm;
  }

  async salesByWeek(query: ReportQuery): Promise<WeekSales[]> {
    const { timeZone } = await companySettings(this.orm);
    const range = await this.narrowed(query, timeZone);
    if (!range) return [];
    const weeks = daysFrom(weekStart(range.from), range.to, (day) => shiftDay(day, 7));
    const starts = weeks.map((day) => dayStartInZone(day, timeZone));
    const rows = await this.orm
      .select({ index: periodIndex(orders.queuedAt, starts), ...orderTotals })
      .from(orders)
      .where(ordersIn(scopeOf(range, timeZone)))
      .groupBy(sql`1`)
      .orderBy(sql`1`);
    return rows.map(({ index, ...totals }) => ({ weekStart: weeks[index]!, ...totals }));
  }

  async salesByProduct(query: ReportQuery): Promise<ProductSales[]> {
    const { timeZone } = await companySettings(this.orm);
    const range = await this.narrowed(query, timeZone);
    const top = (range ? await sumByProduct(this.orm, range, timeZone) : [])
      .sort((a, b) => b.total - a.total || (a.productId < b.productId ? -1 : 1))
      .slice(0, REPORT_ROWS);
    const names = await this.productNames(top.map(({ productId }) => productId));
    return top.map((sums) => ({ ...sums, ...names.get(sums.productId)! }));
  }

  async ordersPerCustomer(query: ReportQuery): Promise<CustomerOrders[]> {
    const { timeZone } = await companySettings(this.orm);
    const ranking = (by: { orders: SQL.Aliased; total: SQL.Aliased }) => [
      desc(by.orders),
      desc(by.total),
    ];
    const top = this.orm
      .select({ customerId: orders.customerId, ...orderTotals })
      .from(orders)
      .where(ordersIn(scopeOf(query, timeZone)))
      .groupBy(orders.customerId)
      .orderBy(...ranking(orderTotals), orders.customerId)
      .limit(REPORT_ROWS)
      .as("top");
    const { code, name } = customers;
    return this.orm
      .select({ customerId: top.customerId, code, name, orders: top.orders, total: top.total })
      .from(top)
      .innerJoin(customers, eq(customers.id, top.customerId))
      .orderBy(...ranking(top), top.customerId);
  }

  /** The surveys that ran in the range or were answered in it, the latest first. */
  async surveyResults(query: ReportQuery): Promise<SurveyResult[]> {
    const { timeZone } = await companySettings(this.orm);
    const { surveyId, answers, submittedAt, customerId } = surveyResponses;
    const answered = inScope(scopeOf(query, timeZone), submittedAt, customerId);
    const ran = and(lte(surveys.activeFrom, query.to), gte(surveys.activeTo, query.from));
    const wasAnswered = sql`${surveys.id} in (select ${surveyId} from ${surveyResponses} where ${answered})`;
    const listed = await this.orm
      .select()
      .from(surveys)
      .where(and(isNull(surveys.deletedAt), or(ran, wasAnswered)))
      .orderBy(desc(surveys.activeFrom), surveys.id);

    const results: SurveyResult[] = [];
    for (const { id, title, questions } of listed) {
      const given = await this.orm
        .select({ answers })
        .from(surveyResponses)
        .where(and(eq(surveyId, id), answered));
      const tallies = tallyAnswers(
        questions,
        given.map((response) => response.answers),
      );
      results.push({ surveyId: id, title, responses: given.length, questions: tallies });
    }
    return results;
  }

  /** The range without the years before the first order and after the last, or null if that is all of it. */
  private async narrowed(query: ReportQuery, timeZone: string): Promise<ReportQuery | null> {
    const [span] = await this.orm
      .select({ first: min(orders.queuedAt), last: max(orders.queuedAt) })
      .from(orders)
      .where(ordersIn(scopeOf({ from: query.from, to: query.to }, timeZone)));
    if (!span?.first || !span.last) return null;
    const yearOf = (instant: string): string => dayInZone(instant, timeZone).slice(0, 4);
    const [first, last] = [`${yearOf(span.first)}-01-01`, `${yearOf(span.last)}-12-31`];
    return {
      ...query,
      from: first > query.from ? first : query.from,
      to: last < query.to ? last : query.to,
    };
  }

  /** As the catalogue has them now. One that a restore has lost is known by its order lines alone. */
  private async productNames(ids: string[]): Promise<Map<string, { sku: string; name: string }>> {
    const listed = await this.orm
      .select({ id: products.id, sku: products.sku, name: products.name })
      .from(products)
      .where(isAnyOf(products.id, ids));
    const lost = ids.filter((id) => !listed.some((product) => product.id === id));
    const { productId, sku, name } = orderLines;
    const quoted =
      lost.length === 0
        ? []
        : await this.orm
            .selectDistinctOn([productId], { id: productId, sku, name })
            .from(orderLines)
            .where(isAnyOf(productId, lost));
    return new Map([...listed, ...quoted].map(({ id, ...names }) => [id, names]));
  }
}
