import { type Instant, countOf } from "@sales-crm/domain";
import { type OutboxEntry, isSuperseded } from "@sales-crm/offline";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Notice, Text } from "@/components/ui";
import { space, useIsNarrow } from "@/lib/design";
import { useEngine, useSettings } from "@/lib/engine";
import { draftRoute } from "@/lib/navigation";
import { confirm, toastError } from "@/stores/prompts";

import { CustomerRemedies } from "./CustomerRemedies";
import { OutboxCard } from "./OutboxCard";
import { KINDS, detailsOf, nounOf, titleOf } from "./outbox-words";

interface FailedItemProps {
  entry: OutboxEntry;
  /** The items and drafts that wait for this new customer. */
  dependants: number;
  now: Instant;
}

export function FailedItem({ entry, dependants, now }: FailedItemProps): ReactNode {
  const { outbox, drafts } = useEngine();
  const { hqEmail } = useSettings();
  const narrow = useIsNarrow();
  const isOrder = entry.kind === "order";
  const superseded = isSuperseded(entry);

  async function edit(): Promise<void> {
    router.push(draftRoute(await drafts.reopen(entry.recordId)));
  }

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: isOrder ? "Discard this order?" : "Discard this change?",
      message: superseded
        ? "The order that head office already has stays as it is."
        : `${nounOf(entry)} (${titleOf(entry)}) will not reach head office. This cannot be undone.`,
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      destructive: true,
    });
    if (agreed) await outbox.discard(entry.id);
  }

  return (
    <OutboxCard
      status="failed"
      icon={KINDS[entry.kind].icon}
      title={titleOf(entry)}
      details={detailsOf(entry, now)}
      total={entry.total}
    >
      <Notice message={entry.refusal?.message ?? ""} />
      {isOrder && hqEmail !== "" && (
        <Text selectable variant="caption" tone="secondary">
          Ask head office: {hqEmail}
        </Text>
      )}
      {dependants > 0 && (
        <Text variant="caption" tone="secondary">
          {countOf(dependants, "item is", "items are")} kept safe for this customer until this is
          settled.
        </Text>
      )}
      <View style={styles.actions}>
        {isOrder && !superseded && (
          <Button icon="create-outline" label="Edit" onPress={() => edit().catch(toastError)} />
        )}
        {entry.kind === "customer" && <CustomerRemedies entry={entry} hasWork={dependants > 0} />}
        {!superseded && (
          <Button
            variant="quiet"
            label="Retry"
            onPress={() => outbox.retry(entry.id).catch(toastError)}
          />
        )}
        {isOrder && (
          <Button
            variant="quiet"
            label="View"
            onPress={() => router.push(`/orders/${entry.recordId}`)}
          />
        )}
        {dependants === 0 && (
          <Button
            variant="plain"
            tone="red"
            icon="trash-outline"
            iconOnly={narrow}
            label="Discard"
            style={styles.discard}
            onPress={() => discard().catch(toastError)}
          />
        )}
      </View>
    </OutboxCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  discard: { marginLeft: "auto" },
});
