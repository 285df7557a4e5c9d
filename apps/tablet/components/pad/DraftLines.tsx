import type { OrderLine } from "@sales-crm/domain";
import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import {
  type ReactNode,
  type Ref,
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
} from "react";
import { StyleSheet, View } from "react-native";

import { DistributionHeading } from "@/components/orders/DistributionHeading";
import {
  DISTRIBUTION_HEADING,
  type OrderRow,
  inSections,
  rowType,
} from "@/components/orders/sections";
import { Icon, List, Text } from "@/components/ui";
import { space } from "@/lib/design";
import { useDraft } from "@/stores/draft";

import { DraftLine } from "./DraftLine";
import type { Pad } from "./pad";

export interface DraftLinesHandle {
  scrollTo: (line: OrderLine) => void;
}

interface DraftLinesProps {
  pad: Pad;
  /** A line to start at. */
  startAt?: OrderLine;
  ref?: Ref<DraftLinesHandle>;
}

const indexOf = (rows: readonly OrderRow[], { id }: OrderLine): number =>
  rows.findIndex((row) => row !== DISTRIBUTION_HEADING && row.id === id);

/** Redrawn only when a line comes or goes: each row follows its own quantity. */
export const DraftLines = memo(function DraftLines({
  pad,
  startAt,
  ref,
}: DraftLinesProps): ReactNode {
  const list = useRef<FlashListRef<OrderRow>>(null);
  const lines = useDraft(pad.store, (state) => state.roster);
  const rows = useMemo(() => inSections(lines), [lines]);

  // A jump: gliding down a long order would draw every line on the way.
  const scrollTo = useCallback(
    (line: OrderLine, viewPosition = 0.5) =>
      void list.current?.scrollToIndex({
        index: indexOf(rows, line),
        viewPosition,
        animated: false,
      }),
    [rows],
  );
  useImperativeHandle(ref, () => ({ scrollTo }), [scrollTo]);

  const shown = useRef(lines);
  useEffect(() => {
    const newest = lines.at(-1);
    const isNew =
      newest && lines.length === shown.current.length + 1 && newest.id !== shown.current.at(-1)?.id;
    shown.current = lines;
    if (isNew) scrollTo(newest, 1);
  }, [lines, scrollTo]);

  const renderItem = useCallback<ListRenderItem<OrderRow>>(
    ({ item }) =>
      item === DISTRIBUTION_HEADING ? (
        <LiveDistributionHeading pad={pad} />
      ) : (
        <DraftLine pad={pad} productId={item.productId} lineType={item.lineType} />
      ),
    [pad],
  );

  if (rows.length === 0) {
    return (
      <View style={styles.empty}>
        <Icon name="basket-outline" size={32} />
        <Text tone="secondary" style={styles.centred}>
          Tap + on a product to start this order.
        </Text>
      </View>
    );
  }
  return (
    <List
      ref={list}
      testID="order-lines"
      data={rows}
      renderItem={renderItem}
      getItemType={rowType}
      initialScrollIndex={startAt && Math.max(0, indexOf(rows, startAt))}
    />
  );
});

function LiveDistributionHeading({ pad }: { pad: Pad }): ReactNode {
  return <DistributionHeading lines={useDraft(pad.store, ({ draft }) => draft.lines)} />;
}

const styles = StyleSheet.create({
  empty: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    overflow: "hidden",
  },
  centred: { textAlign: "center" },
});
