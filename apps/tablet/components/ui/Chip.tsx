import type { ReactNode } from "react";
import { View } from "react-native";

import { TOUCH_TARGET, radius, space, themedStyles } from "@/lib/design";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  count?: number;
  selected: boolean;
  onPress: () => void;
}

/** One choice among several; put them in a view with the role "radiogroup". */
export function Chip({ label, count, selected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const text = count === undefined ? label : `${label} ${count}`;
  return (
    <Touchable
      role="radio"
      aria-label={text}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text
          variant="label"
          tone={selected ? "blue" : "text"}
          style={count !== undefined && styles.counting}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.md + 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: "transparent",
    backgroundColor: palette.neutral.tint,
  },
  selected: { borderColor: palette.blue.fill, backgroundColor: palette.blue.tint },
  // Digits of one width, so that the chips beside it stay where they are as it counts.
  counting: { fontVariant: ["tabular-nums"] },
}));
