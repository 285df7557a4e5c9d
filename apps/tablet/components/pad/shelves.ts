import type { Product } from "@sales-crm/domain";
import { useMemo, useRef } from "react";
import { useShallow } from "zustand/react/shallow";

import { useDraft } from "@/stores/draft";

import type { Pad } from "./pad";

/** What a chip lists. */
export type Shelf = "usual" | "ordered" | "all" | `category:${string}`;

const CATEGORY = "category:";

export const categoryShelf = (category: string): Shelf => `${CATEGORY}${category}`;

export const usualProducts = ({ catalogue, habits }: Pad): Product[] =>
  catalogue.findAll(habits.usual.keys());

/**
 * The ordered products, and those that left the order since this list was opened: a card that
 * vanished at zero would put its neighbour's minus under the rep's finger.
 */
function useOrderedIds(pad: Pad, listed: boolean): string[] {
  const seen = useRef(new Set<string>());
  return useDraft(
    pad.store,
    useShallow(({ draft }) => {
      if (!listed) seen.current.clear();
      else for (const line of draft.lines) seen.current.add(line.productId);
      return [...seen.current];
    }),
  );
}

/** A search always covers the whole catalogue, whichever chip was chosen. */
export function useListedProducts(pad: Pad, shelf: Shelf, search: string): readonly Product[] {
  const orderedIds = useOrderedIds(pad, search === "" && shelf === "ordered");
  return useMemo(() => {
    const { catalogue } = pad;
    if (search !== "") return catalogue.search(search);
    if (shelf === "usual") return usualProducts(pad);
    if (shelf === "ordered") return catalogue.findAll(orderedIds);
    return shelf === "all"
      ? catalogue.products
      : catalogue.inCategory(shelf.slice(CATEGORY.length));
  }, [pad, shelf, search, orderedIds]);
}
