import Ionicons from "@expo/vector-icons/Ionicons";
import { type ReactNode, memo } from "react";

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
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.secondary} />;
});
