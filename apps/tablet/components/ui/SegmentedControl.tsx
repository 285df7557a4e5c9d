import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { TOUCH_TARGET, type Tone, radius, space, themedStyles, usePalette } from "@/lib/design";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Fills the segment with this colour while it is chosen, for a mode that must not be missed. */
  tone?: Tone;
}

interface SegmentedControlProps<Value> {
  /** Names the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  iconsOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  iconsOnly = false,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {segments.map((segment) => {
        const chosen = segment.value === value;
        const [ground, ink] = segment.tone
          ? [palette[segment.tone].solid, palette.onSolid]
          : [palette.card, palette.blue.text];
        const color = chosen ? ink : palette.neutral.text;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={chosen}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <View style={[styles.face, chosen && [styles.chosen, { backgroundColor: ground }]]}>
              {segment.icon && <Icon name={segment.icon} size={18} color={color} />}
              {!iconsOnly && (
                <Text variant="strong" style={[styles.label, { color }]}>
                  {segment.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: "row",
    borderRadius: radius.control,
    backgroundColor: palette.neutral.tint,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: 3 },
  face: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.control - 3,
  },
  chosen: { boxShadow: `0 1px 3px ${palette.outline}` },
  label: { fontSize: 14, lineHeight: 18, flexShrink: 1, textAlign: "center" },
}));
