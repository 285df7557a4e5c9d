import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type Palette, TOUCH_TARGET, type Tone, radius, space, usePalette } from "@/lib/design";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "filled" | "tinted" | "quiet" | "plain";

interface ButtonProps {
  label: string;
  /** When the label alone does not say which button this is. */
  "aria-label"?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: IconName;
  /** Shows the icon alone; the label is still its name. */
  iconOnly?: boolean;
  /** For a screen's main action. */
  large?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function colours(palette: Palette, variant: ButtonVariant, tone: Tone): [string, string] {
  const byVariant: Record<ButtonVariant, [ground: string, ink: string]> = {
    filled: [palette[tone].solid, palette.onSolid],
    tinted: [palette[tone].tint, palette[tone].text],
    quiet: [palette.neutral.tint, palette.text],
    plain: ["transparent", palette[tone].text],
  };
  return byVariant[variant];
}

export function Button({
  label,
  "aria-label": name = label,
  onPress,
  variant = "filled",
  tone = "blue",
  icon,
  iconOnly = false,
  large = false,
  disabled = false,
  busy = false,
  style,
}: ButtonProps): ReactNode {
  const [backgroundColor, color] = colours(usePalette(), variant, tone);
  return (
    <Touchable
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        large && styles.large,
        iconOnly && styles.iconOnly,
        disabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
    >
      {busy && <Spinner color={color} />}
      {!busy && icon && <Icon name={icon} size={iconOnly ? 22 : 19} color={color} />}
      {!iconOnly && (
        <Text variant="strong" style={[styles.label, large && styles.largeLabel, { color }]}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  large: { minHeight: 52 },
  iconOnly: { paddingHorizontal: 0 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: "center" },
  largeLabel: { fontSize: 16 },
});
