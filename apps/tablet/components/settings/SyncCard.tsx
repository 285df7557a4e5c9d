import { countOf, formatCount } from "@sales-crm/domain";
import { type ReactNode, useState, useSyncExternalStore } from "react";

import { Button, Card, type IconName, IconTile, Row, Spinner } from "@/components/ui";
import { timeAgo, useNow } from "@/lib/dates";
import { type Tone, useIsNarrow } from "@/lib/design";
import { useEngine, useOutboxCounts, usePictures, useSyncStatus } from "@/lib/engine";

function useStanding(): { title: string; tone: Tone; icon: IconName } {
  const { connection, lastError } = useSyncStatus();
  const { waiting, failed } = useOutboxCounts();
  if (connection === "offline")
    return { title: "Offline", tone: "amber", icon: "cloud-offline-outline" };
  if (failed > 0)
    return {
      title: `${countOf(failed, "item")} failed`,
      tone: "red",
      icon: "alert-circle-outline",
    };
  if (lastError) return { title: "Sync is delayed", tone: "amber", icon: "time-outline" };
  if (connection === "unknown" || waiting > 0)
    return { title: "Syncing", tone: "blue", icon: "sync-outline" };
  return { title: "Up to date", tone: "green", icon: "cloud-done-outline" };
}

export function SyncCard(): ReactNode {
  const { sync } = useEngine();
  const { lastSyncAt, lastError } = useSyncStatus();
  const { title, tone, icon } = useStanding();
  const narrow = useIsNarrow();
  const now = useNow();
  const [busy, setBusy] = useState(false);
  const lastSync = lastSyncAt
    ? `Last synced ${timeAgo(lastSyncAt, now)}.`
    : "The first sync has not finished.";

  async function syncNow(): Promise<void> {
    setBusy(true);
    await sync.now();
    setBusy(false);
  }

  return (
    <Card flush>
      <Row
        leading={!narrow && <IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={lastError ? `${lastSync} ${lastError}` : lastSync}
        trailing={<Button variant="tinted" label="Sync now" busy={busy} onPress={syncNow} />}
      />
      <PicturesRow />
    </Card>
  );
}

function PicturesRow() {
  const narrow = useIsNarrow();
  const pictures = usePictures();
  const { wanted, missing, fetching } = useSyncExternalStore(
    pictures.subscribe,
    () => pictures.progress,
  );
  if (wanted === 0) return null;
  const share = `${formatCount(wanted - missing)} of ${formatCount(wanted)} files are on this tablet`;
  return (
    <Row
      divided
      leading={!narrow && <IconTile icon="images-outline" tone={missing > 0 ? "blue" : "green"} />}
      title="Product pictures"
      subtitle={missing > 0 ? `${share}. Ordering works without them.` : "All are on this tablet."}
      trailing={fetching && <Spinner />}
    />
  );
}
