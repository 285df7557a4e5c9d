import type { Context } from "../context";
import { Listeners } from "../listeners";
import { selectRecords } from "../records/store";
import { Catalogue, type CatalogueEntry, entryFor } from "./catalogue";

/** Read a part at a time, so that neither a tap nor a Send waits for a large catalogue. */
const ROWS_PER_READ = 2_500;

/** Keeps the catalogue in memory, so that the pad opens and searches without a query. */
export class Products {
  readonly changes = new Listeners<Catalogue>();
  /** Null until the first load has ended. */
  catalogue: Catalogue | null = null;

  private stale = true;
  private loading: Promise<Catalogue> | null = null;

  constructor(private readonly context: Context) {
    context.database.changes.subscribe((topics) => {
      if (topics.has("products")) this.stale = true;
    });
  }

  /** The catalogue as it is stored. It is read again only if a product has changed. */
  load(): Promise<Catalogue> {
    this.loading ??= this.loadUntilCurrent().finally(() => (this.loading = null));
    return this.loading;
  }

  private async loadUntilCurrent(): Promise<Catalogue> {
    while (this.stale || !this.catalogue) {
      this.stale = false;
      try {
        this.catalogue = new Catalogue(await this.readEntries());
      } catch (error) {
        this.stale = true;
        throw error;
      }
      this.changes.emit(this.catalogue);
    }
    return this.catalogue;
  }

  private async readEntries(): Promise<CatalogueEntry[]> {
    const { database } = this.context;
    const entries: CatalogueEntry[] = [];
    for (let after = ""; ;) {
      const products = await database.read((reader) =>
        selectRecords(
          reader,
          "products",
          `WHERE id > ? AND NOT gone ORDER BY id LIMIT ${ROWS_PER_READ}`,
          after,
        ),
      );
      for (const product of products) {
        if (product.active) entries.push(entryFor(product));
        if (product.id > after) after = product.id;
      }
      if (products.length < ROWS_PER_READ) return entries;
    }
  }
}
