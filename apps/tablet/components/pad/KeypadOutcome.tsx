import {
  type Money,
  type OrderLine,
  type Quantity,
  SPLITS_UNDER_CASE_SIZE,
  describeQuantity,
  priceLine,
} from "@sales-crm/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { NO_CHARGE } from "@/components/orders/wording";
import { Icon, Text, Touchable } from "@/components/ui";
import { radius, space, themedStyles, usePalette } from "@/lib/design";

interface LineTotalProps {
  line: OrderLine;
  /** Absent while what is typed is no quantity. */
  quantity: Quantity | undefined;
  money: (amount: Money) => string;
}

export function LineTotal({ line, quantity, money }: LineTotalProps): ReactNode {
  const styles = useStyles();
  const onSale = line.lineType === "sale";
  const tone = onSale ? "text" : "green";
  return (
    <View style={[styles.place, styles.total]}>
      <Text variant="section" tone={tone}>
        {onSale ? "Line total" : "Distribution"}
      </Text>
      <Text testID="line-total" variant="title" tone={tone}>
        {!onSale ? NO_CHARGE : quantity ? money(priceLine({ ...line, ...quantity })) : "–"}
      </Text>
    </View>
  );
}

export function ConvertOffer({ to, onPress }: { to: Quantity; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { red } = usePalette();
  const offer = `Convert to ${describeQuantity(to)}`;
  return (
    <Touchable
      aria-label={`${SPLITS_UNDER_CASE_SIZE}. ${offer}`}
      onPress={onPress}
      style={[styles.place, styles.offer]}
    >
      <Icon name="alert-circle-outline" color={red.text} />
      <View aria-live="polite" style={styles.words}>
        <Text variant="caption" tone="red">
          {SPLITS_UNDER_CASE_SIZE}
        </Text>
        <Text variant="strong" tone="red">
          {offer}
        </Text>
      </View>
      <Icon name="swap-horizontal" color={red.text} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  // The two take turns in one place, so that the keys never move under the rep's finger.
  place: { minHeight: 52, flexDirection: "row", alignItems: "center", columnGap: space.sm },
  total: { flexWrap: "wrap", alignContent: "center", justifyContent: "space-between" },
  offer: {
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.red.tint,
  },
  words: { flex: 1 },
}));
