import type { OrderLine } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { space } from "@/lib/design";

import { isDistribution } from "./sections";
import { countLines } from "./wording";

/** Given all of an order's lines, it counts the distribution among them. */
export function DistributionHeading({ lines }: { lines: readonly OrderLine[] }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="overline" tone="green">
        Distribution
      </Text>
      <Text variant="caption" tone="secondary">
        {countLines(lines.filter(isDistribution))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.sm,
    paddingTop: space.lg,
  },
});
