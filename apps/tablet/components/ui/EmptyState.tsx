import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, space } from "@/lib/design";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** One button. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.place}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="section" style={styles.centred}>
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" style={styles.centred}>
            {message}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    padding: space.xxl,
  },
  words: { maxWidth: 420, gap: space.xs },
  centred: { textAlign: "center" },
});
