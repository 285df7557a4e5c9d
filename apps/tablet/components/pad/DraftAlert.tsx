import { type OrderLine, countOf } from "@sales-crm/domain";
import type { DraftReview } from "@sales-crm/offline";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { TOUCH_TARGET, radius, space, usePalette } from "@/lib/design";

interface DraftAlertProps {
  review: DraftReview;
  onShowLine: (line: OrderLine) => void;
}

/** Beside Send: why it is disabled, or else what a sync has changed. A tap leads to the line. */
export function DraftAlert({ review, onShowLine }: DraftAlertProps): ReactNode {
  const palette = usePalette();
  const { blocker, outdated } = review;
  const line = blocker?.line ?? outdated[0];
  if (!line) return null;
  const tone = blocker ? "red" : "amber";
  const message = blocker
    ? `${line.name}: ${blocker.message}`
    : `Price or case size changed on ${countOf(outdated.length, "line")}. Your quote stands.`;
  return (
    <Touchable
      aria-label={`${message} Show the line`}
      onPress={() => onShowLine(line)}
      style={[styles.alert, { backgroundColor: palette[tone].tint }]}
    >
      <Icon name="alert-circle-outline" color={palette[tone].text} />
      <Text variant="label" tone={tone} aria-live="polite" style={styles.message}>
        {message}
      </Text>
      <Icon name="chevron-forward" size={16} color={palette[tone].text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  alert: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});
