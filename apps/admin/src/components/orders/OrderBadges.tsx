import type { OfficeOrderSummary } from "@sales-crm/domain";
import { TriangleAlert } from "lucide-react";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";

export function OrderBadges({ order }: { order: OfficeOrderSummary }): ReactNode {
  const isConfirmed = order.status === "accepted";
  return (
    <span className="inline-flex flex-wrap gap-1">
      {isConfirmed ? <Badge tone="green">Confirmed</Badge> : <Badge tone="amber">To confirm</Badge>}
      {order.flags.length > 0 && (
        <Badge tone={isConfirmed ? "grey" : "red"} icon={TriangleAlert}>
          Flagged
        </Badge>
      )}
    </span>
  );
}
