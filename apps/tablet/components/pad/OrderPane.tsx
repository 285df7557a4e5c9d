import { type OrderLine, limits } from "@sales-crm/domain";
import { reviewDraft } from "@sales-crm/offline";
import { type ReactNode, memo, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { OrderTotal } from "@/components/orders/OrderTotal";
import { ButtonRow, Card, Input, Notice, Text } from "@/components/ui";
import { TOUCH_TARGET, space } from "@/lib/design";
import { type DraftStore, useDraft } from "@/stores/draft";

import { DraftAlert } from "./DraftAlert";
import { DiscardButton, SaveButton, SendButton } from "./DraftButtons";
import { DraftLines, type DraftLinesHandle } from "./DraftLines";
import type { Pad } from "./pad";
import { SaveFailure, SaveState } from "./SaveState";

export const ORDER_TITLE = "This order";

/** The live order beside the catalogue. */
export const OrderPane = memo(function OrderPane({
  pad,
  width,
}: {
  pad: Pad;
  width: number;
}): ReactNode {
  return (
    <Card raised role="region" aria-label={ORDER_TITLE} style={[styles.pane, { width }]}>
      <OrderContents pad={pad} titled />
    </Card>
  );
});

interface OrderContentsProps {
  pad: Pad;
  /** A sheet has a title of its own. */
  titled?: boolean;
  startAt?: OrderLine;
}

export function OrderContents({ pad, titled = false, startAt }: OrderContentsProps): ReactNode {
  const { store } = pad;
  const lines = useRef<DraftLinesHandle>(null);
  const { refusal } = store.draft;
  return (
    <View style={styles.contents}>
      <View style={styles.header}>
        <View style={styles.fill}>
          {titled && (
            <Text role="heading" aria-level={2} variant="section">
              {ORDER_TITLE}
            </Text>
          )}
          <SaveState store={store} />
        </View>
        <DiscardButton store={store} />
      </View>
      {refusal && <Notice message={`Head office refused this order. ${refusal.message}`} />}
      <View style={styles.fill}>
        <DraftLines ref={lines} pad={pad} startAt={startAt} />
      </View>
      <Note store={store} />
      <SaveFailure store={store} />
      <Footer pad={pad} onShowLine={(line) => lines.current?.scrollTo(line)} />
    </View>
  );
}

function Note({ store }: { store: DraftStore }): ReactNode {
  const note = useDraft(store, ({ draft }) => draft.note);
  return (
    <Input
      aria-label="Note for head office"
      placeholder="Note for head office"
      icon="create-outline"
      maxLength={limits.noteLength}
      enterKeyHint="done"
      value={note}
      onChangeText={(text) => store.setNote(text)}
    />
  );
}

function Footer({ pad, onShowLine }: { pad: Pad; onShowLine: (line: OrderLine) => void }) {
  const { store } = pad;
  const draft = useDraft(store, (state) => state.draft);
  const review = reviewDraft(draft, pad.catalogue);
  return (
    <>
      <DraftAlert review={review} onShowLine={onShowLine} />
      <OrderTotal lines={draft.lines} money={pad.money} />
      <ButtonRow>
        <SaveButton store={store} />
        <SendButton store={store} blocked={review.blocker !== null} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  pane: { marginBottom: space.lg, paddingTop: space.md },
  contents: { flex: 1, gap: space.sm },
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    marginRight: -space.sm,
    marginBottom: -space.xs,
  },
  fill: { flex: 1 },
});
