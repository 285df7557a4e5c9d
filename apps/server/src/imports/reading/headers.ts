import {
  type ColumnMapping,
  type ImportKind,
  foldText,
  type importFields,
} from "@sales-crm/domain";

import type { SheetRow } from "./sheet";

type Names = { [Kind in ImportKind]: Record<keyof (typeof importFields)[Kind], string> };

/** What people call each field, the surest name first. `*` stands for any words before it. */
const NAMES: Names = {
  products: {
    sku: "sku, sku code, product code, item code, item number, item no, product number, product no, stock code, article number, part number, code, product id, item id",
    name: "name, product name, item name, product, item, title, item description",
    caseSize:
      "case size, units per case, case quantity, case qty, case pack, pack, pack quantity, pack size",
    casePrice: "case price, price per case, *case price, case cost, cost per case, *case cost",
    unitPrice:
      "unit price, price per unit, split price, single price, price each, each price, *unit price, unit cost, cost per unit, *unit cost, *bottle price, *bottle cost",
    category: "category, category name, product category, product group, department, group",
    description: "description, product description, long description, details",
    active: "active, is active, available, on sale",
    slideOrder: "slide order, slide, sort order, display order",
  },
  customers: {
    code: "code, customer code, account code, store code, shop code, customer number, customer no, account number, account no, store number, store no, customer id, store id, account, store, id",
    name: "name, customer name, company name, business name, store name, shop name, account name, customer, company, shop",
    address1: "address 1, address, address line 1, street address, street",
    town: "town, city, town city, post town, suburb",
    postcode: "postcode, postal code, zip code, zip",
    phone: "phone, phone number, telephone, telephone number, tel, mobile",
    email: "email, email address",
  },
};

/** "Case price (£)", "case_price" and "CasePrice" are the same header. */
export const headerKey = (header: string): string =>
  foldText(header.slice(0, 200))
    .replace(/\([^()]*\)|\b(gbp|usd|eur)\b/g, "")
    .replace(/[^\p{L}\p{N}*]/gu, "")
    .replace(/\*+$/, "");

const answersTo = (key: string, name: string): boolean =>
  name.startsWith("*") ? key.endsWith(name.slice(1)) : key === name;

const namesOf = (kind: ImportKind): [field: string, names: string[]][] =>
  Object.entries(NAMES[kind]).map(([field, names]) => [field, names.split(",").map(headerKey)]);

/** Our match of fields to headers. A field that two headers fit equally is left for the user. */
export function matchHeaders(kind: ImportKind, headers: readonly string[]): ColumnMapping {
  const keys = headers.map(headerKey);
  const columns: ColumnMapping = {};
  for (const [field, names] of namesOf(kind)) {
    const fits = names
      .map((name) => headers.filter((_, index) => answersTo(keys[index]!, name)))
      .find((fitting) => fitting.length > 0);
    if (fits?.length === 1) columns[field] = fits[0]!;
  }
  return columns;
}

/** Counts the cells of a row that are headers we know, or that the user has chosen. */
export function headerScorer(kind: ImportKind, chosen: ColumnMapping): (row: SheetRow) => number {
  const names = [
    ...namesOf(kind).flatMap(([, fieldNames]) => fieldNames),
    ...Object.values(chosen).map(headerKey).filter(Boolean),
  ];
  return ({ cells }) => {
    const keys = new Set(cells.slice(0, 1000).map((cell) => headerKey(String(cell))));
    return [...keys].filter((key) => names.some((name) => answersTo(key, name))).length;
  };
}
