import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Money,
  type Quantity,
  SPLITS_UNDER_CASE_SIZE,
  inWholeCases,
  isNothing,
  quantityProblem,
} from "@sales-crm/domain";
import { type ReactNode, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { describeTerms } from "@/components/orders/wording";
import { Button, ButtonRow, Sheet } from "@/components/ui";
import { space } from "@/lib/design";
import type { DraftStore } from "@/stores/draft";

import { FigureField } from "./FigureField";
import { type Key, afterKey, keypadSchema, toKeypadValues } from "./keypad-form";
import { ConvertOffer, LineTotal } from "./KeypadOutcome";
import { Keys } from "./Keys";
import type { KeypadRequest } from "./pad";
import { lineTypeTones, packSize } from "./wording";

interface KeypadProps {
  store: DraftStore;
  request: KeypadRequest;
  money: (amount: Money) => string;
  onClose: () => void;
}

export function Keypad({ store, request, money, onClose }: KeypadProps): ReactNode {
  const { line } = request;
  const close = (): void => {
    onClose();
    request.onClosed?.();
  };
  const terms = line.lineType === "sale" ? describeTerms(line, money) : packSize(line.caseSize);
  return (
    <Sheet title={line.name} subtitle={`${line.sku} · ${terms}`} maxWidth={420} onClose={close}>
      <QuantityForm store={store} request={request} money={money} onClose={close} />
    </Sheet>
  );
}

function QuantityForm({ store, request, money, onClose }: KeypadProps): ReactNode {
  const { line } = request;
  const { control, watch, getValues, setValue, reset } = useForm({
    resolver: zodResolver(keypadSchema),
    defaultValues: toKeypadValues(line),
    mode: "onChange",
  });
  const [unit, setUnit] = useState(
    request.unit ?? (line.cases === 0 && line.splits > 0 ? "splits" : "cases"),
  );
  const replacing = useRef(true);

  const quantity = keypadSchema.safeParse(watch()).data;
  const tooManySplits =
    quantity && quantityProblem(quantity, line.caseSize) === SPLITS_UNDER_CASE_SIZE;
  const converted = tooManySplits ? inWholeCases(quantity, line.caseSize) : null;
  const tone = lineTypeTones[line.lineType];
  const units: (keyof Quantity)[] =
    line.caseSize > 1 || line.splits > 0 ? ["cases", "splits"] : ["cases"];

  function press(key: Key): void {
    setValue(unit, afterKey(getValues(unit), key, replacing.current), { shouldValidate: true });
    replacing.current = false;
  }

  // Not handleSubmit, which ends a moment later: the next SKU's first keys would land in here.
  function finish(entered = keypadSchema.safeParse(getValues()).data): void {
    if (!entered) return;
    store.setQuantity(line, entered);
    onClose();
  }

  return (
    <>
      <View style={styles.row}>
        {units.map((name) => (
          <FigureField
            key={name}
            control={control}
            name={name}
            current={name === unit}
            tone={name === "splits" && converted ? "red" : tone}
            onFocus={() => {
              setUnit(name);
              replacing.current = true;
            }}
            onTyped={() => (replacing.current = false)}
            onEnter={() => finish()}
            onEscape={onClose}
          />
        ))}
      </View>
      <Keys onKey={press} />
      {converted ? (
        <ConvertOffer to={converted} onPress={() => reset(toKeypadValues(converted))} />
      ) : (
        <LineTotal line={line} quantity={quantity} money={money} />
      )}
      <ButtonRow>
        {!isNothing(line) && (
          <Button
            large
            variant="tinted"
            tone="red"
            label="Remove line"
            onPress={() => finish({ cases: 0, splits: 0 })}
          />
        )}
        <Button large tone={tone} label="Done" disabled={!quantity} onPress={() => finish()} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
});
