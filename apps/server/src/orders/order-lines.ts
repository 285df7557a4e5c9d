import type { OrderLine } from "@sales-crm/domain";

import type { Orm } from "../db/database";
import { orderLines } from "../db/schema";
import { isAnyOf } from "../db/sql";

export async function withLines<Row extends { id: string }>(
  orm: Orm,
  orders: readonly Row[],
): Promise<(Row & { lines: OrderLine[] })[]> {
  if (orders.length === 0) return [];
  const linesOf = new Map(orders.map(({ id }) => [id, [] as OrderLine[]]));
  const rows = await orm
    .select()
    .from(orderLines)
    .where(isAnyOf(orderLines.orderId, [...linesOf.keys()]))
    .orderBy(orderLines.orderId, orderLines.position);
  for (const line of rows) linesOf.get(line.orderId)!.push(line);
  return orders.map((order) => ({ ...order, lines: linesOf.get(order.id)! }));
}
