import {
  type CustomerOrders,
  type Day,
  type Money,
  type ProductSales,
  REPORT_ROWS,
  type SurveyAnswers,
  type SurveyResult,
  type WeekSales,
  dayInZone,
  monthStart,
  shiftDay,
  tallyAnswers,
  weekStart,
} from "@sales-crm/domain";

import type { Context } from "../context";
import type { Reader } from "../database/local-database";
import { readSettings } from "../records/company";
import { selectRecords } from "../records/store";
import { IN_TERRITORY, type Period, boundsOf, countedBetween, dayStarts } from "./counted";
import { ProductTotals } from "./product-totals";

export interface MonthSales {
  monthStart: Day;
  orders: number;
  total: Money;
}

/** Head office's reports for this rep's territory, from what the tablet holds. */
export class Reports {
  private readonly productTotals: ProductTotals;

  constructor(private readonly context: Context) {
    this.productTotals = new ProductTotals(context.database);
  }

  /** This week so far and those before it. */
  async lastWeeks(count: number): Promise<Period> {
    const to = await this.context.database.read((reader) => this.companyToday(reader));
    return { from: shiftDay(weekStart(to), -7 * (count - 1)), to };
  }

  /** Oldest first, with the weeks that had no orders. */
  salesByWeek({ from, to }: Period): Promise<WeekSales[]> {
    const edges = [from];
    for (let day = shiftDay(weekStart(from), 7); day <= to; day = shiftDay(day, 7)) edges.push(day);
    return this.context.database.read(async (reader) => {
      const sums = await salesBetween(reader, [...edges, shiftDay(to, 1)], null);
      return sums.map((sum, index) => ({ weekStart: weekStart(edges[index]!), ...sum }));
    });
  }

  /** One customer's last twelve months, this one included, oldest first. */
  salesByMonth(customerId: string): Promise<MonthSales[]> {
    return this.context.database.read(async (reader) => {
      const today = await this.companyToday(reader);
      const edges = Array.from({ length: 13 }, (_, index) => monthStart(today, index - 11));
      const sums = await salesBetween(reader, edges, customerId);
      return sums.map((sum, index) => ({ monthStart: edges[index]!, ...sum }));
    });
  }

  salesByProduct(period: Period): Promise<ProductSales[]> {
    return this.productTotals.largest(period);
  }

  ordersPerCustomer(period: Period): Promise<CustomerOrders[]> {
    const ranking = "ORDER BY orders DESC, total DESC, customerId";
    return this.context.database.read(async (reader) =>
      reader.query<CustomerOrders>(
        `SELECT customerId, data ->> 'code' AS code, data ->> 'name' AS name, orders, total
         FROM (
           SELECT customerId, count(*) AS orders, sum(total) AS total
           FROM orders INDEXED BY ordersByTime
           WHERE ${countedBetween("?", "?")} GROUP BY customerId ${ranking} LIMIT ?
         ) JOIN customers ON id = customerId ${ranking}`,
        ...(await boundsOf(reader, period)),
        REPORT_ROWS,
      ),
    );
  }

  /** The surveys that were open in the period, the newest first. */
  surveyResults(period: Period): Promise<SurveyResult[]> {
    return this.context.database.read(async (reader) => {
      const bounds = await boundsOf(reader, period);
      const surveys = await selectRecords(
        reader,
        "surveys",
        "WHERE data ->> 'activeTo' >= ? AND data ->> 'activeFrom' <= ? ORDER BY data ->> 'activeFrom' DESC, id",
        period.from,
        period.to,
      );
      const results: SurveyResult[] = [];
      for (const { id, title, questions } of surveys) {
        const [row] = await reader.query<{ answers: string | null }>(
          `SELECT group_concat(data -> 'answers') AS answers FROM surveyResponses
           WHERE surveyId = ? AND submittedAt >= ? AND submittedAt < ? AND ${IN_TERRITORY}`,
          id,
          ...bounds,
        );
        const answers = JSON.parse(`[${row?.answers ?? ""}]`) as SurveyAnswers[];
        results.push({
          surveyId: id,
          title,
          responses: answers.length,
          questions: tallyAnswers(questions, answers),
        });
      }
      return results;
    });
  }

  private async companyToday(reader: Reader): Promise<Day> {
    return dayInZone(this.context.clock.now(), (await readSettings(reader)).timeZone);
  }
}

/** The sales from each day up to the next: of one customer, or of all. */
async function salesBetween(
  reader: Reader,
  edges: readonly Day[],
  customerId: string | null,
): Promise<{ orders: number; total: Money }[]> {
  const starts = await dayStarts(reader, edges);
  const spans = starts.slice(1).map((end, index) => [starts[index], end]);
  return reader.query(
    `SELECT count(queuedAt) AS orders, coalesce(sum(total), 0) AS total
     FROM json_each(?) AS span
     LEFT JOIN orders ON ${countedBetween("span.value ->> 0", "span.value ->> 1")}
       ${customerId ? "AND customerId = ?" : ""}
     GROUP BY span.key ORDER BY span.key`,
    JSON.stringify(spans),
    ...(customerId ? [customerId] : []),
  );
}
