import { FlashList } from "@shopify/flash-list";
import type { ComponentProps, ReactNode } from "react";

const NO_ANCHORING = { disabled: true };
/** FlashList's own figure on a device. A browser's is double, and each search redraws all of it. */
const DRAW_DISTANCE = 250;

export type ListProps<Item> = ComponentProps<typeof FlashList<Item>>;

/** A recycling list that stays where it is when its data changes, and takes taps past the keyboard. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
