import { type Day, countOf, orderReference } from "@sales-crm/domain";
import type { DraftSummary, OrderSummary } from "@sales-crm/offline";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { OrderStatusPill } from "@/components/orders/OrderStatusPill";
import { Card, IconTile, Row, Text } from "@/components/ui";
import { ListCard } from "@/components/ui/ListCard";
import { describeInstant } from "@/lib/dates";
import { useMoney } from "@/lib/engine";
import { draftRoute } from "@/lib/navigation";

export function OpenDrafts({ drafts, today }: { drafts: DraftSummary[]; today: Day }): ReactNode {
  const money = useMoney();
  if (drafts.length === 0) return null;
  return (
    <Card flush role="region" aria-label="Drafts">
      {drafts.map((draft, index) => (
        <Row
          key={draft.id}
          divided={index > 0}
          leading={<IconTile icon="create-outline" tone={draft.reopened ? "red" : "amber"} />}
          title={draft.reopened ? "Resume refused order" : "Resume draft"}
          subtitle={`Not sent · ${countOf(draft.lineCount, "line")} · ${describeInstant(draft.updatedAt, today)}`}
          trailing={<Text variant="strong">{money(draft.total)}</Text>}
          onPress={() => router.navigate(draftRoute(draft))}
        />
      ))}
    </Card>
  );
}

export function RecentOrders({ orders, today }: { orders: OrderSummary[]; today: Day }): ReactNode {
  const money = useMoney();
  return (
    <ListCard
      title="Recent orders"
      items={orders}
      firstRows={3}
      empty="No orders yet. Take the first on the Order Pad."
    >
      {(order, index) => (
        <Row
          key={order.id}
          divided={index > 0}
          title={money(order.total)}
          subtitle={[
            describeInstant(order.queuedAt, today),
            countOf(order.lineCount, "line"),
            orderReference(order.id),
          ].join(" · ")}
          trailing={<OrderStatusPill status={order.status} />}
          onPress={() => router.navigate(`/orders/${order.id}`)}
        />
      )}
    </ListCard>
  );
}
