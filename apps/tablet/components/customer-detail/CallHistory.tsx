import { type Call, type Day, callOutcomeLabels } from "@sales-crm/domain";
import type { ReactNode } from "react";

import { outcomeLooks } from "@/components/calls/outcome-looks";
import { IconTile, Row } from "@/components/ui";
import { ListCard } from "@/components/ui/ListCard";
import { describeInstant } from "@/lib/dates";

export function CallHistory({ calls, today }: { calls: Call[]; today: Day }): ReactNode {
  return (
    <ListCard title="Call history" items={calls} firstRows={3} empty="No calls recorded yet.">
      {(call, index) => (
        <Row
          key={call.id}
          divided={index > 0}
          leading={<IconTile {...outcomeLooks[call.outcome]} size={32} />}
          title={`${callOutcomeLabels[call.outcome]} · ${describeInstant(call.at, today)}`}
          subtitle={call.notes ?? undefined}
        />
      )}
    </ListCard>
  );
}
