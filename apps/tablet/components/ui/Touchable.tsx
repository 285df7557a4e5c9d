import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { haptics } from "@/lib/device/haptics";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  "aria-label": string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it has a name, gives way, and ticks. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] } });
