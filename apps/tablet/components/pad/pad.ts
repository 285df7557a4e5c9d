import type { Money, OrderLine, Product } from "@sales-crm/domain";
import type { Catalogue, Habits } from "@sales-crm/offline";

import type { DraftStore } from "@/stores/draft";

/** What the parts of the pad share. It is a prop, since a sheet is out of a context's reach. */
export interface Pad {
  store: DraftStore;
  catalogue: Catalogue;
  habits: Habits;
  money: (amount: Money) => string;
  /** No two pieces of text fit side by side. */
  cramped: boolean;
  openKeypad: (request: KeypadRequest) => void;
  showProduct: (product: Product) => void;
}

export interface KeypadRequest {
  line: OrderLine;
  /** The figure that is typed first; unless given, cases, or the splits of a line that has only those. */
  unit?: "cases" | "splits";
  onClosed?: () => void;
}
