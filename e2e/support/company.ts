// A company of any size, made through the server's own routes.
import {
  type Credentials,
  type Customer,
  type Order,
  type Product,
  type Territory,
  money,
  moneyToText,
} from "@sales-crm/domain";

import { aLine, anOrder } from "../../packages/offline/testing/builders";
import { inParallel } from "./api";
import { Office, type Rep } from "./office";

export { aLine, anOrder };

export interface Company {
  office: Office;
  territory: Territory;
  rep: Rep;
  /** In the order of their SKUs: P000001, P000002, … */
  products: Product[];
  /** In the order of their codes: C000001, C000002, … */
  customers: Customer[];
}

const BRANDS = [
  "Alder",
  "Brook",
  "Cedar",
  "Dale",
  "Ember",
  "Fern",
  "Glen",
  "Heath",
  "Isle",
  "Juniper",
  "Kestrel",
];
const GOODS = ["Cola", "Crisps", "Tea", "Oats", "Soup", "Jam", "Rice"];
const CATEGORIES = ["Drinks", "Snacks", "Hot drinks", "Breakfast", "Tins", "Spreads", "Dry goods"];
const TOWNS = ["Leeds", "York", "Hull", "Ripon", "Selby"];
const YEAR_MS = 360 * 86_400_000;

const cycle = <Item>(items: readonly Item[], index: number): Item => items[index % items.length]!;

/** A CSV file whose rows are numbered from 1. */
function csv(
  header: string,
  count: number,
  row: (index: number, number: string) => unknown[],
): string {
  const rows = Array.from({ length: count }, (_, index) =>
    row(index, String(index + 1).padStart(6, "0")),
  );
  return [header, ...rows.map((cells) => cells.join(","))].join("\n");
}

/** The first has 12 to a case, at 24.00 a case and 2.50 a unit. No name is part of another. */
export const productsCsv = (count: number): string =>
  csv("SKU,Name,Category,Case size,Case price,Unit price", count, (index, number) => [
    `P${number}`,
    `${cycle(BRANDS, index)} ${cycle(GOODS, index)} ${number}`,
    cycle(CATEGORIES, index),
    cycle([12, 6, 24], index),
    moneyToText(money(2400 + (index % 40) * 35)),
    moneyToText(money(250 + (index % 40) * 5)),
  ]);

export const customersCsv = (count: number): string =>
  csv("Code,Name,Address,Town,Postcode", count, (index, number) => [
    `C${number}`,
    `${cycle(BRANDS, index)} Stores ${number}`,
    `${(index % 200) + 1} High Street`,
    cycle(TOWNS, index),
    `LS${(index % 20) + 1} 1AA`,
  ]);

/** The `index`th of a fixed series of orders, with a new id each time. */
export function sampleOrder(
  { products, customers }: Company,
  index: number,
  lines = 20,
  queuedAt?: string,
): Order {
  const length = Math.min(lines, products.length);
  return anOrder({
    customerId: cycle(customers, index).id,
    queuedAt: queuedAt ?? new Date().toISOString(),
    lines: Array.from({ length }, (_, line) =>
      aLine(cycle(products, index * 31 + line), { cases: 1 + (line % 3) }),
    ),
  });
}

/** Sends orders that are spread evenly over the past year, and over the customers. */
export function addOrders(company: Company, count: number, lines = 20): Promise<void> {
  const now = Date.now();
  return inParallel(count, 32, (index) => {
    const queuedAt = new Date(now - YEAR_MS * (1 - index / count)).toISOString();
    return company.rep.send(sampleOrder(company, index, lines, queuedAt));
  });
}

/** One territory, "North", with one rep. */
export async function createCompany(
  server: { url: string; admin: Credentials },
  { products = 20, customers = 5, orders = 0, linesPerOrder = 20 } = {},
): Promise<Company> {
  const office = await Office.signIn(server);
  const territory = await office.addTerritory();
  const rep = await office.addRep(territory.id);
  if (products > 0) await office.importFile("products", productsCsv(products));
  if (customers > 0)
    await office.importFile("customers", customersCsv(customers), { territoryId: territory.id });

  const { changes } = await rep.pull();
  const company = {
    office,
    territory,
    rep,
    products: changes.products.sort((a, b) => (a.sku < b.sku ? -1 : 1)),
    customers: changes.customers.sort((a, b) => (a.code < b.code ? -1 : 1)),
  };
  await addOrders(company, orders, linesPerOrder);
  return company;
}
