import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/lib/design";

/** Buttons that share the width, and wrap when their labels no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  cell: { flexGrow: 1, minWidth: 120, maxWidth: "100%" },
});
