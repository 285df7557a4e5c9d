import {
  type LineType,
  type OrderLine,
  type Product,
  type Quantity,
  isNothing,
  quoteOf,
} from "@sales-crm/domain";
import {
  type Draft,
  type Engine,
  findLine,
  messageOf,
  newLine,
  withLineRestored,
  withQuantity,
  withQuote,
} from "@sales-crm/offline";
import { createStore, useStore } from "zustand";

import { toast, toastError } from "./prompts";

interface DraftState {
  draft: Draft;
  /** The lines as they were when one last came or went, for what does not show their quantities. */
  roster: readonly OrderLine[];
  /** "saved" only while what is on disk is what is on the screen. */
  storage: "saved" | "saving" | "failed";
  /** Why the last save or Send was not stored. */
  error: string | null;
  /** It is being sent, discarded or left, and takes no more edits. */
  closed: boolean;
}

/** "Saving" stays for this long, so that it does not flicker through a run of taps. */
const STEADY_MS = 300;

const sameLines = (a: readonly OrderLine[], b: readonly OrderLine[]): boolean =>
  a.length === b.length && a.every((line, index) => line.id === b[index]?.id);

/** The draft on the screen. An edit shows at once and is stored as it is made. */
export class DraftStore {
  readonly state;

  constructor(
    private readonly engine: Pick<Engine, "drafts" | "newId">,
    draft: Draft,
  ) {
    this.state = createStore<DraftState>(() => ({
      draft,
      roster: draft.lines,
      storage: "saved",
      error: null,
      closed: false,
    }));
  }

  get draft(): Draft {
    return this.state.getState().draft;
  }

  /** The product's line, or a line for nothing yet at today's price. */
  lineFor(product: Product, lineType: LineType): OrderLine {
    return (
      findLine(this.draft, product.id, lineType) ?? newLine(this.engine.newId(), product, lineType)
    );
  }

  /** An edit that breaks a rule is explained and changes nothing. */
  edit(change: (draft: Draft) => Draft): void {
    if (this.state.getState().closed) return;
    try {
      void this.store(change(this.draft));
    } catch (error) {
      toastError(error);
    }
  }

  setQuantity(line: OrderLine, quantity: Quantity): void {
    if (isNothing(quantity)) this.remove(line);
    else this.edit((draft) => withQuantity(draft, line, quantity));
  }

  step(product: Product, lineType: LineType, unit: keyof Quantity, by: 1 | -1): void {
    const line = this.lineFor(product, lineType);
    this.setQuantity(line, { ...line, [unit]: Math.max(0, line[unit] + by) });
  }

  remove(line: OrderLine): void {
    const index = this.draft.lines.findIndex(({ id }) => id === line.id);
    if (index < 0 || this.state.getState().closed) return;
    this.edit((draft) => withQuantity(draft, line, { cases: 0, splits: 0 }));
    toast(`Removed ${line.name}`, {
      label: "Undo",
      onPress: () => this.edit((draft) => withLineRestored(draft, line, index)),
    });
  }

  takeNewTerms(line: OrderLine, product: Product): void {
    this.edit((draft) => withQuote(draft, line, quoteOf(product)));
  }

  setNote(note: string): void {
    this.edit((draft) => ({ ...draft, note }));
  }

  retrySave(): void {
    this.edit((draft) => ({ ...draft }));
  }

  /** True for the one call after which the draft is on disk and its screen may go. */
  leave(): Promise<boolean> {
    return this.close(async () => {
      if (this.state.getState().storage !== "saved") await this.engine.drafts.save(this.draft);
    });
  }

  /** True for the one call that queued the order. */
  send(): Promise<boolean> {
    return this.close(() => this.engine.drafts.send(this.draft));
  }

  discard(): Promise<boolean> {
    return this.close(() => this.engine.drafts.discard(this.draft.id));
  }

  /** The engine writes in the order asked, and each save holds the whole draft, so the last decides. */
  private async store(draft: Draft): Promise<void> {
    const { roster, storage } = this.state.getState();
    // A failure stays on the screen until a save has worked.
    const failed = storage === "failed";
    this.state.setState({
      draft,
      roster: sameLines(roster, draft.lines) ? roster : draft.lines,
      storage: failed ? "failed" : "saving",
    });
    const error = await this.engine.drafts.save(draft).then(() => null, messageOf);
    const show = (change: Partial<DraftState>): void => {
      if (draft === this.draft) this.state.setState(change);
    };
    if (error || failed) return show({ storage: error ? "failed" : "saved", error });
    // Every cell hears of a change, so none is made for nothing.
    if (this.state.getState().error) show({ error: null });
    setTimeout(() => show({ storage: "saved" }), STEADY_MS);
  }

  private async close(finish: () => Promise<void>): Promise<boolean> {
    if (this.state.getState().closed) return false;
    this.state.setState({ closed: true });
    try {
      await finish();
      return true;
    } catch (error) {
      this.state.setState({ closed: false, error: messageOf(error) });
      return false;
    }
  }
}

/** Each cell selects its own slice, so that a tap redraws one cell and not the catalogue. */
export const useDraft = <Slice>(store: DraftStore, select: (state: DraftState) => Slice): Slice =>
  useStore(store.state, select);

export const useLine = (
  store: DraftStore,
  productId: string,
  lineType: LineType,
): OrderLine | undefined => useDraft(store, ({ draft }) => findLine(draft, productId, lineType));
