import { type ComponentProps, type ReactNode, memo, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui";
import { space } from "@/lib/design";
import { useDraft } from "@/stores/draft";

import type { Pad } from "./pad";
import { type Shelf, categoryShelf, usualProducts } from "./shelves";

interface ShelfChipsProps {
  pad: Pad;
  /** Null during a search, which no chip narrows. */
  chosen: Shelf | null;
  onChoose: (shelf: Shelf) => void;
}

interface ShelfChip {
  shelf: Shelf;
  label: string;
  count?: number;
}

export const ShelfChips = memo(function ShelfChips({
  pad,
  chosen,
  onChoose,
}: ShelfChipsProps): ReactNode {
  const chips = useMemo((): ShelfChip[] => {
    const count = usualProducts(pad).length;
    return [
      ...(count > 0 ? [{ shelf: "usual" as const, label: "Usual", count }] : []),
      { shelf: "ordered", label: "In this order" },
      { shelf: "all", label: "All" },
      ...pad.catalogue.categories.map((label) => ({ shelf: categoryShelf(label), label })),
    ];
  }, [pad]);
  return (
    <View role="radiogroup" aria-label="Products to show">
      <FlatList
        horizontal
        data={chips}
        extraData={chosen}
        keyExtractor={({ shelf }) => shelf}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
        renderItem={({ item: { shelf, ...chip } }) => {
          const props = { ...chip, selected: shelf === chosen, onPress: () => onChoose(shelf) };
          return shelf === "ordered" ? <OrderedChip pad={pad} {...props} /> : <Chip {...props} />;
        }}
      />
    </View>
  );
});

/** Counts by itself, so that a new line redraws one chip. */
function OrderedChip({ pad, ...chip }: ComponentProps<typeof Chip> & { pad: Pad }): ReactNode {
  const lines = useDraft(pad.store, (state) => state.roster);
  return <Chip {...chip} count={new Set(lines.map((line) => line.productId)).size} />;
}

const styles = StyleSheet.create({ chips: { gap: space.sm } });
