import { type OrderLine, orderTotal } from "@sales-crm/domain";
import { reviewDraft } from "@sales-crm/offline";
import { type ReactNode, memo, useState } from "react";
import { View } from "react-native";

import { countLines } from "@/components/orders/wording";
import { Icon, Sheet, Text, Touchable } from "@/components/ui";
import { radius, space, themedStyles, useIsNarrow } from "@/lib/design";
import { useDraft } from "@/stores/draft";

import { DraftAlert } from "./DraftAlert";
import { SaveButton, SendButton } from "./DraftButtons";
import { ORDER_TITLE, OrderContents } from "./OrderPane";
import type { Pad } from "./pad";
import { SaveFailure, SaveState } from "./SaveState";

/** Where the order has no room beside the catalogue: a pinned total that opens it as a sheet. */
export const OrderBar = memo(function OrderBar({ pad }: { pad: Pad }): ReactNode {
  const [sheet, setSheet] = useState<{ startAt?: OrderLine } | null>(null);
  return sheet ? (
    <Sheet fill docked title={ORDER_TITLE} maxWidth={640} onClose={() => setSheet(null)}>
      <OrderContents pad={pad} startAt={sheet.startAt} />
    </Sheet>
  ) : (
    <PinnedTotal pad={pad} onOpen={(startAt) => setSheet({ startAt })} />
  );
});

function PinnedTotal({ pad, onOpen }: { pad: Pad; onOpen: (startAt?: OrderLine) => void }) {
  const styles = useStyles();
  const narrow = useIsNarrow();
  const { store } = pad;
  const draft = useDraft(store, (state) => state.draft);
  const review = reviewDraft(draft, pad.catalogue);
  const total = pad.money(orderTotal(draft.lines));
  const count = countLines(draft.lines);
  return (
    <View style={styles.bar}>
      <SaveFailure store={store} />
      <DraftAlert review={review} onShowLine={onOpen} />
      <View style={styles.row}>
        <Touchable
          aria-label={`View order: ${total}, ${count}`}
          onPress={() => onOpen()}
          style={styles.opener}
        >
          <View style={styles.handle}>
            <Icon name="chevron-up" />
          </View>
          <View style={styles.words}>
            <Text testID="order-total" variant="title">
              {total}
            </Text>
            <Text testID="order-count" variant="caption" tone="secondary">
              {count}
            </Text>
          </View>
        </Touchable>
        {!narrow && <SaveState store={store} />}
        {!narrow && <SaveButton store={store} />}
        <View style={!narrow && styles.send}>
          <SendButton store={store} blocked={review.blocker !== null} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    gap: space.sm,
    marginHorizontal: -space.sm,
    marginBottom: space.sm,
    padding: 10,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: palette.raisedShadow,
  },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  opener: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginRight: space.xs,
  },
  handle: { padding: 6, borderRadius: radius.round, backgroundColor: palette.neutral.tint },
  words: { flex: 1 },
  send: { minWidth: 150 },
}));
