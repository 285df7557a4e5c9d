import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { radius, space, themedStyles, usePalette } from "@/lib/design";

import { KEYS, type Key } from "./keypad-form";

export function Keys({ onKey }: { onKey: (key: Key) => void }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View role="group" aria-label="Keypad" style={styles.keys}>
      {KEYS.map((key) => (
        <Touchable key={key} aria-label={key} onPress={() => onKey(key)} style={styles.key}>
          {key === "Delete" ? (
            <Icon name="backspace-outline" size={26} color={palette.text} />
          ) : (
            <Text variant={key === "Clear" ? "strong" : "title"}>{key}</Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  keys: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  key: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: palette.neutral.tint,
  },
}));
