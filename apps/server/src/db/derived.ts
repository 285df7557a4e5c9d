// The columns that are worked out from others. Spread them into every insert, and into every update
// of what they are made from.
import { codeKey, foldText } from "@sales-crm/domain";

export const searchable = (...texts: (string | null | undefined)[]): { searchText: string } => ({
  searchText: foldText(texts.filter(Boolean).join(" ")),
});

export const productKeys = (product: {
  sku: string;
  name: string;
  category?: string | null;
}): { skuKey: string; searchText: string } => ({
  skuKey: codeKey(product.sku),
  ...searchable(product.sku, product.name, product.category),
});

export const customerKeys = (customer: {
  code: string;
  name: string;
  town?: string;
}): { codeKey: string; searchText: string } => ({
  codeKey: codeKey(customer.code),
  ...searchable(customer.code, customer.name, customer.town),
});
