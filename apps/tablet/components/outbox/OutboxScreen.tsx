import { formatCount } from "@sales-crm/domain";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Button, EmptyState, Header, List, Screen, Skeleton, Text } from "@/components/ui";
import { useNow } from "@/lib/dates";
import { space } from "@/lib/design";
import { useEngine, useOutboxCounts } from "@/lib/engine";
import { useScreenQuery } from "@/lib/screen-query";
import { toast, toastError } from "@/stores/prompts";

import { DraftItem } from "./DraftItem";
import { FailedItem } from "./FailedItem";
import { type OutboxRow, readOutboxRows } from "./outbox-rows";
import { WaitingItem } from "./WaitingItem";

export function OutboxScreen(): ReactNode {
  const { waiting, failed } = useOutboxCounts();
  const now = useNow();
  const rows = useScreenQuery(
    ["outbox", "rows"],
    ["outbox", "drafts", "customers"],
    readOutboxRows,
  );
  const summary = [
    waiting > 0 && `${formatCount(waiting)} waiting`,
    failed > 0 && `${formatCount(failed)} failed`,
  ].filter(Boolean);

  function renderRow({ item: row }: { item: OutboxRow }) {
    switch (row.type) {
      case "heading":
        return (
          <Text
            role="heading"
            aria-level={2}
            variant="overline"
            tone="secondary"
            style={styles.heading}
          >
            {row.title} · {formatCount(row.count)}
          </Text>
        );
      case "failed":
        return <FailedItem entry={row.entry} dependants={row.dependants} now={now} />;
      case "waiting":
        return <WaitingItem entry={row.entry} now={now} />;
      case "draft":
        return <DraftItem draft={row.draft} now={now} />;
    }
  }

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title="Outbox"
          subtitle={summary.join(" · ") || "Nothing waiting"}
          action={summary.length > 0 && <RetryAll />}
        />
      }
    >
      {!rows ? (
        <Skeleton />
      ) : rows.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title="Everything has reached head office"
          message="What you do without a signal waits here, and goes by itself."
        />
      ) : (
        <List
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={renderRow}
        />
      )}
    </Screen>
  );
}

function RetryAll() {
  const { outbox, sync } = useEngine();
  const [busy, setBusy] = useState(false);

  async function retry(): Promise<void> {
    setBusy(true);
    await outbox.retry().catch(toastError);
    await sync.now();
    setBusy(false);
    if (sync.status.lastError) toast(sync.status.lastError);
  }

  return <Button variant="tinted" icon="refresh" label="Retry all" busy={busy} onPress={retry} />;
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md, paddingBottom: space.sm } });
