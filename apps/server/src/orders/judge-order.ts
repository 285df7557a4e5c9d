// What happens to an order that the server has not seen before. No I/O.
import {
  type LineUpload,
  type OrderFlag,
  type OrderLine,
  type OrderUpload,
  type Quote,
  money,
  moneyToText,
  orderProblems,
  priceLine,
  sameTerms,
} from "@sales-crm/domain";

import type { Caller } from "../common/access";
import { ApiError } from "../common/api-error";
import { type CustomerRow, everShared, unknownCustomer } from "../customers/reach";

export type Listed = Quote & { onSale: boolean };
export type Catalogue = ReadonlyMap<string, Listed>;
type Shop = Pick<CustomerRow, "territoryId" | "pastTerritoryIds" | "deletedAt">;

/** The rep has left the shop, so whatever head office can still settle is flagged, not refused. */
export function judgeOrder(
  order: OrderUpload,
  caller: Caller,
  customer: Shop | undefined,
  catalogue: Catalogue,
): ApiError | { lines: OrderLine[]; flags: OrderFlag[] } {
  if (!customer || !everShared(customer, caller)) return unknownCustomer();

  const lines = order.lines.map((line) => named(line, catalogue.get(line.productId)));
  const problems = orderProblems(order);
  if (problems.length > 0) return refusal("invalid_order", lines, problems);

  const unavailable = lines.filter((line) => !catalogue.get(line.productId)?.onSale);
  if (unavailable.length > 0 && !order.firstSentAt) {
    const faults = unavailable.map(({ id }) => ({ lineId: id, message: "No longer sold" }));
    return refusal("product_unavailable", lines, faults);
  }

  const lineFlags = lines.flatMap((line) => flagsOfLine(line, catalogue.get(line.productId)));
  return { lines, flags: [...flagsOfOrder(order, caller, customer), ...lineFlags] };
}

/** Tablets send both, so a line is seldom copied. */
function named(line: LineUpload, listed: Listed | undefined): OrderLine {
  if (line.sku && line.name) return line as OrderLine;
  const { sku = listed?.sku ?? line.productId, name = listed?.name ?? "Unknown product" } = line;
  return { ...line, sku, name };
}

function refusal(
  code: "invalid_order" | "product_unavailable",
  lines: readonly OrderLine[],
  faults: readonly { message: string; lineId?: string }[],
): ApiError {
  const { message, lineId } = faults[0]!;
  const lineIds = faults.flatMap((fault) => fault.lineId ?? []);
  const index = lines.findIndex(({ id }) => id === lineId);
  const place = index < 0 ? "" : `Line ${index + 1}, ${lines[index]!.name}: `;
  const others = lineIds.length > 1 ? ` (and ${lineIds.length - 1} more)` : "";
  return new ApiError(422, code, `${place}${message}${others}`, { lineIds });
}

function flagsOfOrder({ firstSentAt }: OrderUpload, caller: Caller, customer: Shop): OrderFlag[] {
  const flags: OrderFlag[] = [];
  if (firstSentAt) {
    const message = `First received on ${firstSentAt.slice(0, 10)}, before a restore: it may already have been handled`;
    flags.push({ code: "redelivered", message });
  }
  if (customer.deletedAt) {
    flags.push({
      code: "customer_deleted",
      message: "The customer was deleted before the order arrived",
    });
  }
  if (customer.territoryId !== caller.territoryId) {
    flags.push({
      code: "customer_moved",
      message: "The customer is no longer in this rep's territory",
    });
  }
  return flags;
}

const termsOf = ({ caseSize, casePrice, unitPrice }: Quote) => ({ caseSize, casePrice, unitPrice });

const pricesOf = ({ casePrice, unitPrice }: Quote): string =>
  `${moneyToText(casePrice)} a case and ${moneyToText(unitPrice)} a unit`;

export function flagsOfLine(line: OrderLine, listed: Quote | undefined): OrderFlag[] {
  if (!listed || sameTerms(line, listed)) return [];
  const flags: OrderFlag[] = [];
  const terms = { lineId: line.id, quoted: termsOf(line), list: termsOf(listed) };
  const pricesDiffer = line.casePrice !== listed.casePrice || line.unitPrice !== listed.unitPrice;
  if (pricesDiffer && line.lineType === "sale") {
    flags.push({
      code: "price_differs",
      message: `${line.name} was quoted at ${pricesOf(line)}, but lists at ${pricesOf(listed)}`,
      ...terms,
      difference: money(priceLine({ ...line, ...terms.list }) - line.lineTotal),
    });
  }
  if (line.caseSize !== listed.caseSize) {
    flags.push({
      code: "case_size_differs",
      message: `${line.name} was quoted in cases of ${line.caseSize}, but lists in cases of ${listed.caseSize}`,
      ...terms,
    });
  }
  return flags;
}
