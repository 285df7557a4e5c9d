import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { usePalette } from "@/lib/design";

/** Decoration only: the text beside it says what is going on. */
export function Spinner({ color }: { color?: string }): ReactNode {
  const palette = usePalette();
  return <ActivityIndicator aria-hidden color={color ?? palette.blue.fill} />;
}
