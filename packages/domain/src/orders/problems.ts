import { limits } from "../limits";
import { type Money, moneyToText } from "../money";
import { type LineUpload, priceLine, quantityProblem } from "./line";
import { TOO_MANY_LINES, orderTotal } from "./order";

export const LINE_NEEDED = "Add at least one line";

export interface OrderProblem {
  message: string;
  /** Absent when the order as a whole is at fault. */
  lineId?: string;
}

const wrongSum = (what: string, given: Money, right: Money): string | null =>
  given === right ? null : `${what} is ${moneyToText(given)} but should be ${moneyToText(right)}`;

/** Every rule that an order breaks. The pad asks before Send, and the server again on arrival. */
export function orderProblems(order: {
  lines: readonly LineUpload[];
  total: Money;
}): OrderProblem[] {
  if (order.lines.length === 0) return [{ message: LINE_NEEDED }];
  if (order.lines.length > limits.orderLines) return [{ message: TOO_MANY_LINES }];

  const problems: OrderProblem[] = [];
  const products = { sale: new Set<string>(), distribution: new Set<string>() };
  const ids = new Set<string>();
  for (const line of order.lines) {
    const ofItsType = products[line.lineType];
    const message =
      (ofItsType.has(line.productId) ? `This product already has a ${line.lineType} line` : null) ??
      (ids.has(line.id) ? "Two lines share an id" : null) ??
      quantityProblem(line, line.caseSize) ??
      wrongSum("The line total", line.lineTotal, priceLine(line));
    if (message) problems.push({ message, lineId: line.id });
    ofItsType.add(line.productId);
    ids.add(line.id);
  }

  const message = wrongSum("The order total", order.total, orderTotal(order.lines));
  return message ? [...problems, { message }] : problems;
}
