import type { Product } from "@sales-crm/domain";
import type { Catalogue } from "@sales-crm/offline";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/ui";
import { space, useIsCramped } from "@/lib/design";
import { useMoney } from "@/lib/engine";

import { CataloguePane } from "./CataloguePane";
import { DraftGate, type OpenDraft } from "./DraftGate";
import { Keypad } from "./Keypad";
import { usePadLayout } from "./layout";
import { OrderBar } from "./OrderBar";
import { OrderPane } from "./OrderPane";
import type { KeypadRequest, Pad } from "./pad";
import { PadHeader } from "./PadHeader";
import { ProductSheet } from "./ProductSheet";

export function OrderPadScreen(): ReactNode {
  return (
    <DraftGate title="Order Pad">
      {(opened, catalogue) => <OrderPad {...opened} catalogue={catalogue} />}
    </DraftGate>
  );
}

function OrderPad({ customer, store, habits, catalogue }: OpenDraft & { catalogue: Catalogue }) {
  const money = useMoney();
  const { orderWidth, columns, compact } = usePadLayout();
  const cramped = useIsCramped();
  const [keypad, openKeypad] = useState<KeypadRequest | null>(null);
  const [shown, showProduct] = useState<Product | null>(null);
  const pad = useMemo(
    (): Pad => ({ store, catalogue, habits, money, cramped, openKeypad, showProduct }),
    [store, catalogue, habits, money, cramped],
  );
  return (
    <Screen scroll={false} width="full">
      <View style={[styles.panes, orderWidth !== null && styles.sideBySide]}>
        <View style={styles.catalogue}>
          <PadHeader pad={pad} customer={customer} />
          <CataloguePane pad={pad} columns={columns} compact={compact} />
        </View>
        {orderWidth === null ? <OrderBar pad={pad} /> : <OrderPane pad={pad} width={orderWidth} />}
      </View>
      {shown && <ProductSheet pad={pad} product={shown} onClose={() => showProduct(null)} />}
      {keypad && (
        <Keypad store={store} request={keypad} money={money} onClose={() => openKeypad(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, paddingTop: space.md },
  sideBySide: { flexDirection: "row", gap: space.lg },
  catalogue: { flex: 1, gap: 10 },
});
