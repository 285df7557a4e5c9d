import { type Money, type OrderLine, orderTotal } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { space } from "@/lib/design";

import { countLines } from "./wording";

interface OrderTotalProps {
  lines: readonly OrderLine[];
  money: (amount: Money) => string;
}

export function OrderTotal({ lines, money }: OrderTotalProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="section">Total</Text>
        <Text testID="order-count" variant="caption" tone="secondary">
          {countLines(lines)}
        </Text>
      </View>
      <Text testID="order-total" variant="page" aria-live="polite" style={styles.amount}>
        {money(orderTotal(lines))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  words: { flexGrow: 1, flexBasis: 110 },
  amount: { marginLeft: "auto" },
});
