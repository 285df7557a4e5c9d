import Ionicons from "@expo/vector-icons/Ionicons";
import { type ReactNode, memo } from "react";
import { StyleSheet, Text } from "react-native";

import { usePalette } from "@/lib/design";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  /** The secondary text colour unless given. */
  color?: string;
}

/** Decoration only: whatever holds it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const palette = usePalette();
  // The font is loaded before the first screen, so one Text does the work of the library's three layers.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: color ?? palette.secondary }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" },
});
