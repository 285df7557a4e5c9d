import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { type Tone, radius, space, usePalette } from "@/lib/design";

interface RankedBarProps {
  name: string;
  detail?: string;
  figure: string;
  value: number;
  largest: number;
  tone?: Tone;
}

/** A bar that lies under its own name and figure, for names too long to stand under a column. */
export function RankedBar({
  name,
  detail,
  figure,
  value,
  largest,
  tone = "blue",
}: RankedBarProps): ReactNode {
  const palette = usePalette();
  const width = `${(100 * value) / Math.max(1, largest)}%` as const;
  return (
    <View accessible style={styles.row}>
      <View style={styles.words}>
        <View style={styles.name}>
          <Text>{name}</Text>
          {detail ? (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          ) : null}
        </View>
        <Text variant="strong">{figure}</Text>
      </View>
      <View style={[styles.bar, { backgroundColor: palette.quiet }]}>
        <View style={[styles.bar, { width, backgroundColor: palette[tone].fill }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingBottom: space.md },
  words: { flexDirection: "row", gap: space.md },
  name: { flex: 1 },
  bar: { height: 6, borderRadius: radius.round },
});
