import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { radius, space, themedStyles } from "@/lib/design";

import { Text } from "./Text";

interface CardProps extends ViewProps {
  title?: string;
  /** Without padding, for rows that run from edge to edge. */
  flush?: boolean;
  raised?: boolean;
}

export function Card({ title, flush, raised, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.card, flush ? styles.flush : styles.padded, raised && styles.raised, style]}
    >
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="section" style={flush && styles.flushTitle}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: palette.softShadow,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: "hidden" },
  flushTitle: { padding: space.lg, paddingBottom: space.sm },
  raised: { borderRadius: radius.sheet, boxShadow: palette.raisedShadow },
}));
