import { type Product, codeKey, foldText, searchWords } from "@sales-crm/domain";

import { JoinedTexts } from "./joined-texts";

/** A product beside the text that searches compare, which starts with its name. */
export interface CatalogueEntry {
  product: Product;
  text: string;
}

export const entryFor = (product: Product): CatalogueEntry => ({
  product,
  text: foldText(`${product.name}\n${product.sku}\n${product.category ?? ""}`),
});

const inSlideOrder = (a: CatalogueEntry, b: CatalogueEntry): number =>
  a.product.slideOrder - b.product.slideOrder || (a.text < b.text ? -1 : 1);

const nameKey = ({ text }: CatalogueEntry): string => text.slice(0, text.indexOf("\n"));

/** The products on sale at one moment. It never changes: a sync brings a new one. */
export class Catalogue {
  /** In slide order, then by name. */
  readonly products: readonly Product[];
  /** By name. */
  readonly categories: readonly string[];

  private readonly texts: JoinedTexts;
  private readonly byId = new Map<string, Product>();
  private readonly bySku = new Map<string, Product>();
  private readonly byCategory = new Map<string, Product[]>();
  private readonly sharingAName = new Set<string>();

  /** Takes over the array. */
  constructor(entries: CatalogueEntry[]) {
    entries.sort(inSlideOrder);
    this.products = entries.map(({ product }) => product);
    this.texts = new JoinedTexts(entries.map(({ text }) => text));

    const firstByName = new Map<string, string>();
    for (const entry of entries) {
      const { product } = entry;
      this.byId.set(product.id, product);
      this.bySku.set(codeKey(product.sku), product);
      if (product.category) this.addToCategory(product.category, product);

      const name = nameKey(entry);
      const namesake = firstByName.get(name);
      if (namesake) this.sharingAName.add(namesake).add(product.id);
      else firstByName.set(name, product.id);
    }
    this.categories = [...this.byCategory.keys()]
      .map((name) => ({ name, key: foldText(name) }))
      .sort((a, b) => (a.key < b.key ? -1 : 1))
      .map(({ name }) => name);
  }

  /** Undefined for a product that is no longer sold. */
  find(productId: string): Product | undefined {
    return this.byId.get(productId);
  }

  /** Those of the products that are still sold, in the order given. */
  findAll(productIds: Iterable<string>): Product[] {
    return [...productIds].flatMap((id) => this.find(id) ?? []);
  }

  inCategory(category: string): readonly Product[] {
    return this.byCategory.get(category) ?? [];
  }

  /** True when only the SKU tells this product from another. */
  sharesName(productId: string): boolean {
    return this.sharingAName.has(productId);
  }

  /** Products that hold every word: the exact SKU, then names that start with the first word. */
  search(query: string): Product[] {
    const words = searchWords(query);
    const exact = this.bySku.get(codeKey(query));
    const leading = exact ? [exact] : [];
    const others: Product[] = [];
    for (const position of this.texts.holdingAll(words)) {
      const product = this.products[position]!;
      if (product === exact) continue;
      (this.texts.startsWith(position, words[0] ?? "") ? leading : others).push(product);
    }
    return leading.concat(others);
  }

  /** The product that a search names beyond doubt: by its SKU, or as the only match. */
  identify(query: string): Product | undefined {
    const exact = this.bySku.get(codeKey(query));
    if (exact || query.trim() === "") return exact;
    const matches = this.search(query);
    return matches.length === 1 ? matches[0] : undefined;
  }

  private addToCategory(category: string, product: Product): void {
    const members = this.byCategory.get(category);
    if (members) members.push(product);
    else this.byCategory.set(category, [product]);
  }
}
