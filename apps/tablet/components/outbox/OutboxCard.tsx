import type { Money } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { OrderStatusPill, statusLooks } from "@/components/orders/OrderStatusPill";
import { Card, type IconName, IconTile, Text } from "@/components/ui";
import { space, useIsNarrow } from "@/lib/design";
import { useMoney } from "@/lib/engine";

interface OutboxCardProps {
  status: "draft" | "queued" | "failed";
  icon: IconName;
  title: string;
  details: string;
  total: Money | null;
  /** A line on where the item stands. */
  remark?: string;
  /** Beside the total where there is room, and below otherwise. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function OutboxCard(props: OutboxCardProps): ReactNode {
  const { status, icon, title, details, total, remark, actions, children } = props;
  const money = useMoney();
  const narrow = useIsNarrow();
  const buttons = actions && <View style={styles.actions}>{actions}</View>;
  const note = remark && (
    <Text variant="caption" tone={status === "queued" ? "amber" : "red"}>
      {remark}
    </Text>
  );
  return (
    <Card role="group" aria-label={`${title}, ${details}`} style={styles.card}>
      <View style={styles.top}>
        {!narrow && <IconTile icon={icon} tone={statusLooks[status].tone} size={44} />}
        <View style={styles.words}>
          <Text variant="section">{title}</Text>
          <Text variant="caption" tone="secondary">
            {details}
          </Text>
          {!narrow && note}
        </View>
        <View style={styles.figures}>
          {total !== null && <Text variant="section">{money(total)}</Text>}
          <OrderStatusPill status={status} />
        </View>
        {!narrow && buttons}
      </View>
      {narrow && note}
      {narrow && buttons}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  top: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: 2 },
  figures: { alignItems: "flex-end", gap: space.xs },
  actions: { minWidth: 180, flexDirection: "row", justifyContent: "flex-end", gap: space.xs },
});
