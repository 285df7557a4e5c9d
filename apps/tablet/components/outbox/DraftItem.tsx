import { type Instant, countOf } from "@sales-crm/domain";
import type { DraftSummary } from "@sales-crm/offline";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui";
import { timeAgo } from "@/lib/dates";
import { useEngine } from "@/lib/engine";
import { draftRoute } from "@/lib/navigation";
import { confirm, toastError } from "@/stores/prompts";

import { OutboxCard } from "./OutboxCard";

export function DraftItem({ draft, now }: { draft: DraftSummary; now: Instant }): ReactNode {
  const { drafts } = useEngine();
  const lines = countOf(draft.lineCount, "line");

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: "Discard this draft?",
      message: `${lines} for ${draft.customerName} will be removed from this tablet.`,
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      destructive: true,
    });
    if (agreed) await drafts.discard(draft.id);
  }

  return (
    <OutboxCard
      status="draft"
      icon="create-outline"
      title={draft.customerName}
      details={`${lines} · edited ${timeAgo(draft.updatedAt, now)}`}
      total={draft.total}
      remark={
        draft.reopened ? "Head office refused this order. Mend it and send it again." : undefined
      }
      actions={
        <>
          <Button
            variant="plain"
            tone="neutral"
            label="Discard"
            onPress={() => discard().catch(toastError)}
          />
          <Button variant="tinted" label="Resume" onPress={() => router.push(draftRoute(draft))} />
        </>
      }
    />
  );
}
