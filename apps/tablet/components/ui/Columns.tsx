import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space, useTextWidth } from "@/lib/design";

const SIDE_BY_SIDE_FROM = 760;

/** Each child is a column of cards: side by side where there is room, else one under the other. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const wide = useTextWidth() >= SIDE_BY_SIDE_FROM;
  return (
    <View style={[styles.stack, wide && styles.row]}>
      {Children.map(children, (column) => (
        <View style={[styles.stack, wide && styles.share]}>{column}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: "row" },
  share: { flex: 1 },
});
