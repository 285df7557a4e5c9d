import type { ReactNode } from "react";
import { type PointerEvent, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { TOUCH_TARGET, type Tone, radius, space, usePalette } from "@/lib/design";

interface StepperProps {
  productName: string;
  unit: "case" | "split";
  /** What minus takes from. */
  count: number;
  /** The figure as it is shown. */
  figure: string;
  /** Drawn in its tone, as part of the order. */
  active: boolean;
  tone: Tone;
  onStep: (by: 1 | -1) => void;
  onType: () => void;
  /** For the Presenter: taller, and its plus says "Add". */
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A browser would move the focus to the button, and so close the keyboard of the search. */
const leaveFocusAlone = (event: PointerEvent): void => event.preventDefault();

export function Stepper({
  productName,
  unit,
  count,
  figure,
  active,
  tone,
  onStep,
  onType,
  large = false,
  style,
}: StepperProps): ReactNode {
  const palette = usePalette();
  const accent = palette[tone];
  const solid = active || large;
  const plusInk = solid ? palette.onSolid : accent.text;
  const button = [styles.button, large && styles.largeButton];
  return (
    <View style={[styles.track, { backgroundColor: active ? accent.tint : palette.quiet }, style]}>
      <Touchable
        aria-label={`Remove a ${unit} of ${productName}`}
        disabled={count === 0}
        onPointerDown={leaveFocusAlone}
        onPress={() => onStep(-1)}
        style={button}
      >
        <Icon name="remove" size={22} color={count > 0 ? accent.text : palette.neutral.fill} />
      </Touchable>
      <Touchable
        aria-label={`${figure}, type the ${unit}s of ${productName}`}
        onPress={onType}
        style={styles.figure}
      >
        <Text
          variant={large ? "section" : "strong"}
          tone={active ? tone : "secondary"}
          style={!large && styles.figureText}
        >
          {figure}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`Add a ${unit} of ${productName}`}
        onPointerDown={leaveFocusAlone}
        onPress={() => onStep(1)}
        style={[button, { backgroundColor: solid ? accent.solid : accent.tint }]}
      >
        <Icon name="add" size={22} color={plusInk} />
        {large && (
          <Text variant="section" tone="onSolid">
            Add
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.control },
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  largeButton: { minHeight: 56, gap: space.xs, paddingHorizontal: space.lg },
  figure: { flex: 1, minWidth: TOUCH_TARGET, justifyContent: "center", alignItems: "center" },
  figureText: { fontSize: 14, lineHeight: 17, textAlign: "center" },
});
