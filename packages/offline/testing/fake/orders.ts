import {
  type LineUpload,
  type Order,
  type OrderFlag,
  type OrderProblem,
  type OrderUpload,
  type User,
  orderContent,
  orderProblems,
  orderSchema,
} from "@sales-crm/domain";
import { z } from "zod";

import type { ApiAnswer } from "../network";
import { noteVisit, repsCustomer } from "./customers";
import { notInFuture } from "./edits";
import { ApiError } from "./refusal";
import type { Store } from "./store";

const receipt = ({ id, status, sentAt }: Order): unknown => ({ id, status, sentAt });

export function receiveOrder(store: Store, rep: User, upload: OrderUpload): ApiAnswer {
  const stored = store.row("orders", upload.id)?.record;
  if (stored) return { status: 200, body: replay(stored, rep, upload) };

  const { firstSentAt, ...posted } = upload;
  const lines = posted.lines.map((line) => {
    const product = store.row("products", line.productId)?.record;
    return { sku: product?.sku ?? "?", name: product?.name ?? "Unknown product", ...line };
  });
  refuse("invalid_order", lines, orderProblems(posted));
  const customer = repsCustomer(store, rep, posted.customerId);
  if (!firstSentAt) refuse("product_unavailable", lines, unavailable(store, lines));

  const order: Order = {
    ...posted,
    lines,
    userId: rep.id,
    status: "sent",
    createdAt: notInFuture(store, posted.createdAt),
    queuedAt: notInFuture(store, posted.queuedAt),
    sentAt: store.now(),
  };
  const flags = [
    ...lines.map((line) => lineFlag(store, line)),
    customer.deletedAt ? "customer_deleted" : null,
    customer.territoryId !== rep.territoryId ? "customer_moved" : null,
    firstSentAt ? "redelivered" : null,
  ] satisfies (OrderFlag["code"] | null)[];
  store.put("orders", order.id, { record: order, flags: flags.filter((flag) => flag !== null) });
  noteVisit(store, customer, order.queuedAt);
  return { status: 201, body: receipt(order) };
}

function replay(stored: Order, rep: User, upload: OrderUpload): unknown {
  const own = stored.userId === rep.id;
  if (own && orderContent(stored) === orderContent(upload)) return receipt(stored);
  const message = "Head office already has this order with other contents, and that one stands.";
  throw new ApiError(
    409,
    "id_conflict",
    message,
    own ? { order: z.encode(orderSchema, stored) } : {},
  );
}

const unavailable = (store: Store, lines: LineUpload[]): OrderProblem[] =>
  lines
    .filter(({ productId }) => !store.row("products", productId)?.record.active)
    .map(({ id }) => ({ lineId: id, message: "This product is no longer sold" }));

function refuse(
  code: "invalid_order" | "product_unavailable",
  lines: LineUpload[],
  problems: OrderProblem[],
): void {
  const [first] = problems;
  if (!first) return;
  const index = lines.findIndex(({ id }) => id === first.lineId);
  const line = index < 0 ? "" : `Line ${index + 1} (${lines[index]!.name}): `;
  const lineIds = problems.flatMap(({ lineId }) => lineId ?? []);
  throw new ApiError(422, code, line + first.message, { lineIds });
}

function lineFlag(store: Store, line: LineUpload): OrderFlag["code"] | null {
  const product = store.row("products", line.productId)?.record;
  if (!product) return null;
  if (product.caseSize !== line.caseSize) return "case_size_differs";
  const samePrices = product.casePrice === line.casePrice && product.unitPrice === line.unitPrice;
  return samePrices || line.lineType === "distribution" ? null : "price_differs";
}
