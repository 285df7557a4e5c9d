import type { Instant } from "@sales-crm/domain";
import type { OutboxEntry } from "@sales-crm/offline";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui";
import { useEngine, useSyncStatus } from "@/lib/engine";
import { toastError } from "@/stores/prompts";

import { OutboxCard } from "./OutboxCard";
import { KINDS, detailsOf, reasonForWaiting, titleOf } from "./outbox-words";

export function WaitingItem({ entry, now }: { entry: OutboxEntry; now: Instant }): ReactNode {
  const { outbox } = useEngine();
  const { connection } = useSyncStatus();
  return (
    <OutboxCard
      status="queued"
      icon={KINDS[entry.kind].icon}
      title={titleOf(entry)}
      details={detailsOf(entry, now)}
      total={entry.total}
      remark={reasonForWaiting(entry, connection === "offline")}
      actions={
        <>
          {entry.kind === "order" && (
            <Button
              variant="plain"
              label="View"
              onPress={() => router.push(`/orders/${entry.recordId}`)}
            />
          )}
          <Button
            variant="quiet"
            label="Retry"
            disabled={entry.heldBack}
            onPress={() => outbox.retry(entry.id).catch(toastError)}
          />
        </>
      }
    />
  );
}
