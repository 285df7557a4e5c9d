import { useCallback, useMemo, useState } from "react";

/** More than the largest screen holds. */
const FIRST = 120;

/**
 * The start of a long list, which grows as it is scrolled. FlashList works out a place for every
 * item that it is given, which for a whole catalogue delays each opening and each search.
 */
export function useGrowingList<Item>(
  items: readonly Item[],
  listing: string,
): [start: readonly Item[], grow: (() => void) | undefined] {
  const [grown, setGrown] = useState({ listing, count: FIRST });
  const count = grown.listing === listing ? grown.count : FIRST;
  const start = useMemo(() => items.slice(0, count), [items, count]);
  const grow = useCallback(() => setGrown({ listing, count: 2 * count }), [listing, count]);
  return [start, count < items.length ? grow : undefined];
}
