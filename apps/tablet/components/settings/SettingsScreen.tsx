import { countOf } from "@sales-crm/domain";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CalendarConnection } from "@/components/calendar/CalendarConnection";
import { Button, Card, Header, IconTile, Pill, Row, Screen, Text } from "@/components/ui";
import { useIsNarrow } from "@/lib/design";
import { useOutboxCounts, useSettings, useUser, useWorkspace } from "@/lib/engine";
import { confirm, toastError } from "@/stores/prompts";
import { signOut } from "@/stores/session";

import { SyncCard } from "./SyncCard";

export function SettingsScreen(): ReactNode {
  const narrow = useIsNarrow();
  const user = useUser();
  const { session } = useWorkspace();
  const { io69CalendarEnabled, io83NextCallPrompt, hqEmail } = useSettings();
  const { waiting, failed } = useOutboxCounts();

  async function askToSignOut(): Promise<void> {
    const unsent = waiting + failed;
    const kept =
      unsent > 0
        ? `${countOf(unsent, "item")} not sent yet. Unsent work stays on this tablet, and goes when you sign in again.`
        : "Your drafts stay on this tablet.";
    const message = `${kept} Signing in needs a connection.`;
    if (await confirm({ title: "Sign out?", message, confirmLabel: "Sign out" })) await signOut();
  }

  return (
    <Screen header={<Header title="Settings" subtitle="Your account and this tablet" />}>
      <Card flush>
        <Row
          leading={!narrow && <IconTile icon="person-outline" />}
          title={user.name}
          subtitle={user.email}
          trailing={
            <Button
              variant="quiet"
              label="Sign out"
              onPress={() => askToSignOut().catch(toastError)}
            />
          }
        />
      </Card>
      <SyncCard />
      {io69CalendarEnabled && (
        <Card flush>
          <CalendarConnection />
        </Card>
      )}
      <Card flush title="Set by head office">
        <Row
          title="Calendar features (IO69)"
          subtitle="Calendar events, and a journey plan from your diary"
          trailing={<Flag on={io69CalendarEnabled} />}
        />
        <Row
          divided
          title="Next call prompt (IO83)"
          subtitle="Asks for the next call date after an order or a call"
          trailing={<Flag on={io83NextCallPrompt} />}
        />
        <Row divided title="Head office's email" subtitle={hqEmail || "Not set"} />
      </Card>
      <Text variant="caption" tone="secondary" style={styles.about}>
        Sales CRM {Constants.expoConfig?.version} · {session.serverUrl}
      </Text>
    </Screen>
  );
}

const Flag = ({ on }: { on: boolean }) => (
  <Pill label={on ? "On" : "Off"} tone={on ? "green" : "neutral"} />
);

const styles = StyleSheet.create({ about: { textAlign: "center" } });
