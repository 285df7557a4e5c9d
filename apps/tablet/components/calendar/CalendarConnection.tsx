import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Pill, Row } from "@/components/ui";
import { space } from "@/lib/design";
import { HAS_DIARY, hasAccess } from "@/lib/device/calendar";

import { ReconnectButton } from "./ReconnectButton";
import { useCalendarQuery } from "./calendar-queries";

const TITLE = "Calendar connection";

/** The row in Settings. It asks for nothing until its button is pressed. */
export function CalendarConnection(): ReactNode {
  const { data: connected, isPending } = useCalendarQuery(["access"], hasAccess);
  if (!HAS_DIARY) {
    return <Row title={TITLE} subtitle="A browser has no diary. Events are saved as .ics files." />;
  }
  if (connected || isPending) {
    return <Row title={TITLE} trailing={connected && <Pill tone="green" label="Connected" />} />;
  }
  return (
    <>
      <Row
        title={TITLE}
        subtitle="Sales CRM needs full access to read your diary and add events."
        trailing={<Pill tone="amber" label="Not connected" />}
      />
      <View style={styles.action}>
        <ReconnectButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: "flex-start", padding: space.lg, paddingTop: 0 },
});
