import { orderReference } from "@sales-crm/domain";
import type { OrderView } from "@sales-crm/offline";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, IconTile, Text } from "@/components/ui";
import { describeInstant, useToday } from "@/lib/dates";
import { space, themedStyles } from "@/lib/design";
import { useSettings, useSyncStatus } from "@/lib/engine";

import { OrderStatusPill, statusLooks } from "./OrderStatusPill";
import { standingOf } from "./standing";

export function StandingCard({ order }: { order: OrderView }): ReactNode {
  const styles = useStyles();
  const { hqEmail } = useSettings();
  const today = useToday();
  const { headline, explanation } = standingOf(order, useSyncStatus().connection === "offline");
  const { icon, tone } = statusLooks[order.status];
  const fact = (label: string, value: string): ReactNode => (
    <View>
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
      <Text selectable variant="strong">
        {value}
      </Text>
    </View>
  );
  return (
    <Card>
      <View style={styles.top}>
        <IconTile icon={icon} tone={tone} size={56} />
        <View aria-live="polite" style={styles.words}>
          <Text role="heading" aria-level={2} variant="title">
            {headline}
          </Text>
          <Text tone={order.status === "failed" ? "red" : "secondary"}>{explanation}</Text>
        </View>
      </View>
      <View style={styles.facts}>
        {fact("Reference", orderReference(order.id))}
        {fact("Taken", describeInstant(order.queuedAt, today))}
        {order.sentAt && fact("Received", describeInstant(order.sentAt, today))}
        {order.status === "failed" && hqEmail !== "" && fact("Ask head office", hqEmail)}
        <View testID="order-status" style={styles.pill}>
          <OrderStatusPill status={order.status} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  top: { flexDirection: "row", gap: space.lg },
  words: { flex: 1, gap: 2 },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.xxxl,
    rowGap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  pill: { marginLeft: "auto" },
}));
