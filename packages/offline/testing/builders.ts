import { randomUUID } from "node:crypto";

import {
  type Call,
  type Customer,
  type LineType,
  type Order,
  type OrderLine,
  type Product,
  type ProfileQuestion,
  type Quantity,
  type Survey,
  money,
  orderTotal,
  priceLine,
} from "@sales-crm/domain";

import { newLine } from "../src/orders/draft";

let serial = 0;
const next = (): string => String((serial += 1)).padStart(6, "0");
const now = (): string => new Date().toISOString();

/** Twelve to a case, at 24.00 a case and 2.50 a unit. */
export function aProduct(fields: Partial<Product> = {}): Product {
  const number = next();
  return {
    id: randomUUID(),
    sku: `SKU${number}`,
    name: `Product ${number}`,
    description: "",
    category: null,
    imageUrl: null,
    caseSize: 12,
    casePrice: money(2400),
    unitPrice: money(250),
    active: true,
    slideOrder: 0,
    ...fields,
  };
}

export function aCustomer(fields: Partial<Customer> = {}): Customer {
  const number = next();
  return {
    id: randomUUID(),
    code: `S${number}`,
    name: `Shop ${number}`,
    address1: "1 High Street",
    town: "Leeds",
    postcode: "LS1 1AA",
    phone: null,
    email: null,
    territoryId: randomUUID(),
    lastVisitAt: null,
    nextCallDate: null,
    deletedAt: null,
    updatedAt: now(),
    ...fields,
  };
}

export type LineFields = Partial<Quantity> & { lineType?: LineType };

/** One case for sale, unless a quantity is given. */
export function aLine(product: Product, fields: LineFields = {}): OrderLine {
  const { lineType = "sale", splits = 0, cases = splits > 0 ? 0 : 1 } = fields;
  const line = { ...newLine(randomUUID(), product, lineType), cases, splits };
  return { ...line, lineTotal: priceLine(line) };
}

export function anOrder(fields: Partial<Order> & Pick<Order, "customerId" | "lines">): Order {
  const queuedAt = fields.queuedAt ?? now();
  return {
    id: randomUUID(),
    userId: randomUUID(),
    status: "sent",
    createdAt: queuedAt,
    queuedAt,
    sentAt: queuedAt,
    note: null,
    total: orderTotal(fields.lines),
    ...fields,
  };
}

export const aCall = (fields: Partial<Call> & Pick<Call, "customerId">): Call => ({
  id: randomUUID(),
  userId: randomUUID(),
  at: now(),
  outcome: "visited",
  notes: null,
  nextCallDate: null,
  ...fields,
});

export const aQuestion = (fields: Partial<ProfileQuestion> = {}): ProfileQuestion => ({
  id: randomUUID(),
  text: `Question ${next()}`,
  answers: ["Small", "Medium", "Large"],
  order: 0,
  ...fields,
});

export const aSurvey = (fields: Partial<Survey> = {}): Survey => ({
  id: randomUUID(),
  title: `Survey ${next()}`,
  activeFrom: "2000-01-01",
  activeTo: "2999-12-31",
  questions: [{ id: "rating", text: "How did the promotion go?", type: "scale" }],
  ...fields,
});
