import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, radius, space, usePalette } from "@/lib/design";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = "neutral", icon }: PillProps): ReactNode {
  const accent = usePalette()[tone];
  return (
    <View style={[styles.pill, { backgroundColor: accent.tint }]}>
      {icon && <Icon name={icon} size={14} color={accent.text} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  label: { fontSize: 12, flexShrink: 1 },
});
