import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, usePalette } from "@/lib/design";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "blue", size = 40 }: IconTileProps): ReactNode {
  const { tint, text } = usePalette()[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
