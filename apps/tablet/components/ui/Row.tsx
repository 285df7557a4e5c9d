import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { space, themedStyles } from "@/lib/design";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface RowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron, named by its own text. */
  onPress?: () => void;
  /** Draws a hairline above: for every row but a list's first. */
  divided?: boolean;
}

/** One line of a list inside a flush card. */
export function Row({ title, subtitle, leading, trailing, onPress, divided }: RowProps): ReactNode {
  const styles = useStyles();
  const style = [styles.row, divided && styles.divided];
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {content}
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.border },
  pressed: { backgroundColor: palette.quiet },
  words: { flex: 1 },
}));
