import { type OrderLine, type Quantity } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Pill, Touchable } from "@/components/ui";
import { TOUCH_TARGET, radius, themedStyles } from "@/lib/design";

import { lineTypeTones, otherLineLabel, shortQuantity } from "./wording";

interface LastQuantityProps {
  productName: string;
  quantity: Quantity;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** What the customer took last time, one tap away. */
export function LastQuantity({
  productName,
  quantity,
  onPress,
  style,
}: LastQuantityProps): ReactNode {
  const styles = useStyles();
  const label = `Last ${shortQuantity(quantity)}`;
  return (
    <Touchable
      aria-label={`${label}: the same again of ${productName}`}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={styles.ground}>
        <Pill tone="blue" label={label} />
      </View>
    </Touchable>
  );
}

/** Says that the product also has a line of the type that is not being entered. */
export function OtherLine({ line }: { line: OrderLine }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <Pill tone={lineTypeTones[line.lineType]} label={otherLineLabel(line)} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  // A pill's tint is see-through, and these lie on pictures.
  ground: { maxWidth: "100%", borderRadius: radius.round, backgroundColor: palette.card },
}));
