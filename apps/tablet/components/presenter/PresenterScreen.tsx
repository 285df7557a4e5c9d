import { type Product, describeQuantity, formatCount, orderTotal } from "@sales-crm/domain";
import type { Catalogue } from "@sales-crm/offline";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { countLines } from "@/components/orders/wording";
import { DraftGate, type OpenDraft } from "@/components/pad/DraftGate";
import { Keypad } from "@/components/pad/Keypad";
import type { KeypadRequest } from "@/components/pad/pad";
import { SaveFailure } from "@/components/pad/SaveState";
import { Stepper } from "@/components/pad/Stepper";
import { NO_PRODUCTS } from "@/components/pad/wording";
import { Button, EmptyState, Header, IconButton, Screen, Text } from "@/components/ui";
import { space } from "@/lib/design";
import { useMoney } from "@/lib/engine";
import { type DraftStore, useDraft, useLine } from "@/stores/draft";

import { Slide } from "./Slide";
import { SlidePager } from "./SlidePager";

export function PresenterScreen(): ReactNode {
  return (
    <DraftGate title="Presenter">
      {(opened, catalogue) => <Presenter {...opened} catalogue={catalogue} />}
    </DraftGate>
  );
}

function Presenter({ customer, store, catalogue }: OpenDraft & { catalogue: Catalogue }) {
  const money = useMoney();
  const { width, height } = useWindowDimensions();
  // As at opening, so that a sync never changes the slide that the buyer is looking at.
  const [products] = useState(catalogue.products);
  const [index, setIndex] = useState(0);
  const product = products[index];
  const header = <PresenterHeader title={customer.name} store={store} />;
  if (!product) {
    return (
      <Screen width="full" header={header}>
        <EmptyState icon="cube-outline" title={NO_PRODUCTS} />
      </Screen>
    );
  }

  const footer = (
    <>
      <SaveFailure store={store} />
      <AddStepper store={store} product={product} />
      <View style={styles.pages}>
        <IconButton
          icon="chevron-back"
          label="Previous product"
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Text variant="label" tone="secondary" aria-live="polite">
          {`${formatCount(index + 1)} of ${formatCount(products.length)}`}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next product"
          disabled={index === products.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </>
  );
  return (
    <Screen scroll={false} width="full" header={header} footer={footer}>
      <View style={styles.slides}>
        <SlidePager
          count={products.length}
          index={index}
          onTurn={setIndex}
          renderSlide={(slide) => (
            <Slide store={store} product={products[slide]!} money={money} wide={width > height} />
          )}
        />
      </View>
    </Screen>
  );
}

function PresenterHeader({ title, store }: { title: string; store: DraftStore }): ReactNode {
  const money = useMoney();
  const { lines, customerId } = useDraft(store, (state) => state.draft);
  async function finish(): Promise<void> {
    if (await store.leave()) router.replace(`/customers/${customerId}/pad`);
  }
  return (
    <Header
      back
      title={title}
      subtitle={`${countLines(lines)} · ${money(orderTotal(lines))}`}
      action={<Button variant="tinted" icon="checkmark" label="Finish" onPress={finish} />}
    />
  );
}

function AddStepper({ store, product }: { store: DraftStore; product: Product }): ReactNode {
  const money = useMoney();
  const line = useLine(store, product.id, "sale");
  const [keypad, setKeypad] = useState<KeypadRequest | null>(null);
  return (
    <>
      <Stepper
        large
        productName={product.name}
        unit="case"
        count={line?.cases ?? 0}
        figure={line ? describeQuantity(line) : "0 cases"}
        active={line !== undefined}
        tone="blue"
        onStep={(by) => store.step(product, "sale", "cases", by)}
        onType={() => setKeypad({ line: store.lineFor(product, "sale") })}
        style={styles.stepper}
      />
      {keypad && (
        <Keypad store={store} request={keypad} money={money} onClose={() => setKeypad(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slides: { flex: 1, marginHorizontal: -space.lg },
  stepper: { width: "100%", maxWidth: 380, alignSelf: "center" },
  pages: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    marginVertical: -space.sm,
  },
});
