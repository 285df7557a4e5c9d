import type { OrderStatus } from "@sales-crm/domain";
import type { ReactNode } from "react";

import { type IconName, Pill } from "@/components/ui";
import type { Tone } from "@/lib/design";

export const statusLooks: Record<OrderStatus, { label: string; tone: Tone; icon: IconName }> = {
  draft: { label: "Draft", tone: "neutral", icon: "create-outline" },
  queued: { label: "Queued", tone: "amber", icon: "time-outline" },
  sent: { label: "Sent", tone: "blue", icon: "checkmark" },
  failed: { label: "Failed", tone: "red", icon: "alert-circle-outline" },
  accepted: { label: "Accepted", tone: "green", icon: "checkmark-done" },
};

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactNode {
  return <Pill {...statusLooks[status]} />;
}
