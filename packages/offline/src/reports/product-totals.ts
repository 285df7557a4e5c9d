import { type ProductSales, REPORT_ROWS } from "@sales-crm/domain";

import type { LocalDatabase, Reader, Transaction } from "../database/local-database";
import { IN_LIST } from "../records/store";
import { type Period, boundsOf, countedBetween } from "./counted";

/** Small enough that a Send never waits long behind one step. */
const ORDERS_A_STEP = 250;

/**
 * Reading every line of every order is too slow to do at each look, and keeping totals as orders
 * arrive would slow sync and Send. So the totals of the period last asked for are kept, with the
 * orders in them, and each look adds only the orders that are new. A received order never changes.
 */
export class ProductTotals {
  private lastLook: Promise<unknown> = Promise.resolve();

  constructor(private readonly database: LocalDatabase) {}

  /** One look at a time, since they share the stored totals. */
  largest(period: Period): Promise<ProductSales[]> {
    const look = this.lastLook.then(async () => {
      await this.catchUp(period);
      return this.database.read(selectLargest);
    });
    this.lastLook = look.catch(() => undefined);
    return look;
  }

  private async catchUp(period: Period): Promise<void> {
    const { missing, stale } = await this.database.read((reader) => compare(reader, period));
    if (stale) {
      await this.database.write(async (tx) => {
        await tx.query("DELETE FROM totalledOrders");
        await tx.query("DELETE FROM productTotals");
      });
      return this.catchUp(period);
    }
    for (let start = 0; start < missing.length; start += ORDERS_A_STEP) {
      await this.database.write((tx) => addOrders(tx, missing.slice(start, start + ORDERS_A_STEP)));
    }
  }
}

/** `stale` means that the totals hold an order that no longer counts. */
async function compare(
  reader: Reader,
  period: Period,
): Promise<{ missing: string[]; stale: boolean }> {
  const [row] = await reader.query<{ missing: string; stale: number }>(
    `SELECT json_group_array(orders.id) FILTER (WHERE orderId IS NULL) AS missing,
       count(orderId) < (SELECT count(*) FROM totalledOrders) AS stale
     FROM orders LEFT JOIN totalledOrders ON orderId = orders.id
     WHERE ${countedBetween("?", "?")}`,
    ...(await boundsOf(reader, period)),
  );
  return { missing: JSON.parse(row!.missing) as string[], stale: row!.stale === 1 };
}

const SUMS = {
  cases: "iif(line ->> 'lineType' = 'sale', line ->> 'cases', 0)",
  splits: "iif(line ->> 'lineType' = 'sale', line ->> 'splits', 0)",
  distributionCases: "iif(line ->> 'lineType' = 'sale', 0, line ->> 'cases')",
  distributionSplits: "iif(line ->> 'lineType' = 'sale', 0, line ->> 'splits')",
  total: "line ->> 'lineTotal'",
};
const SUMMED = Object.keys(SUMS);

async function addOrders(tx: Transaction, orderIds: readonly string[]): Promise<void> {
  const ids = JSON.stringify(orderIds);
  await tx.query(`INSERT INTO totalledOrders SELECT id FROM orders WHERE id ${IN_LIST}`, ids);
  await tx.query(
    `INSERT INTO productTotals (productId, sku, name, ${SUMMED.join()})
     SELECT line ->> 'productId', line ->> 'sku', line ->> 'name', ${Object.values(SUMS).join()}
     FROM (SELECT value AS line FROM orders, json_each(data, '$.lines') WHERE orders.id ${IN_LIST})
     WHERE true
     ON CONFLICT DO UPDATE SET ${SUMMED.map((sum) => `${sum} = ${sum} + excluded.${sum}`).join()}`,
    ids,
  );
}

/** A product goes by its name of today, or by the quoted one once it has left the tablet. */
const selectLargest = (reader: Reader): Promise<ProductSales[]> =>
  reader.query<ProductSales>(
    `SELECT productId, coalesce(data ->> 'sku', sku) AS sku, coalesce(data ->> 'name', name) AS name,
       ${SUMMED.join()}
     FROM (SELECT * FROM productTotals ORDER BY total DESC, productId LIMIT ?)
     LEFT JOIN products ON id = productId ORDER BY total DESC, productId`,
    REPORT_ROWS,
  );
