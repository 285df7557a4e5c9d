import type { ReactNode } from "react";
import { View } from "react-native";

import { radius, space, themedStyles } from "@/lib/design";

/** Stands in for rows that are still being read. */
export function Skeleton({ rows = 3 }: { rows?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.row} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  rows: { gap: space.sm },
  row: { height: 64, borderRadius: radius.card, backgroundColor: palette.quiet },
}));
