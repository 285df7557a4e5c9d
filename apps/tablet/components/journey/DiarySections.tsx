import type { DiaryEvent } from "@sales-crm/domain";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { ReconnectButton } from "@/components/calendar/ReconnectButton";
import { Button, Card, Notice, Row, Text } from "@/components/ui";
import { timeOfDay } from "@/lib/dates";
import { TOUCH_TARGET, space } from "@/lib/design";
import { HAS_DIARY } from "@/lib/device/calendar";

import { CustomerPicker } from "./CustomerPicker";
import type { Diary } from "./use-diary";

const SWITCH_LABEL = "Build from diary";

export function DiarySwitch({ diary }: { diary: Diary }): ReactNode {
  return (
    <View style={styles.switch}>
      <Text
        aria-hidden
        variant="strong"
        onPress={() => diary.switchTo(!diary.switchedOn)}
        style={styles.label}
      >
        {SWITCH_LABEL}
      </Text>
      <Switch aria-label={SWITCH_LABEL} value={diary.switchedOn} onValueChange={diary.switchTo} />
    </View>
  );
}

/** Says why the diary is switched on but adds nothing. */
export function DiaryStatus({ diary }: { diary: Diary }): ReactNode {
  if (diary.offered && diary.switchedOn && !HAS_DIARY) {
    return (
      <Notice
        tone="blue"
        message="A browser has no diary, so these are your manual stops. The tablet app reads your calendar."
      />
    );
  }
  return (
    diary.disconnected && (
      <>
        <Notice tone="amber" message="Your diary cannot be read, so these are your manual stops." />
        <ReconnectButton />
      </>
    )
  );
}

const titleOf = (event: DiaryEvent): string => event.title || "Untitled event";

export function UnmatchedEvents({ diary }: { diary: Diary }): ReactNode {
  const [linking, setLinking] = useState<DiaryEvent | null>(null);
  if (diary.unmatched.length === 0) return null;
  return (
    <Card flush role="region" aria-label="Unmatched" title="Unmatched">
      {diary.unmatched.map((event, index) => (
        <Row
          key={`${event.id} ${event.startsAt}`}
          divided={index > 0}
          title={titleOf(event)}
          subtitle={`${event.startsAt ? timeOfDay(event.startsAt) : "All day"} · ${event.location || "No location"}`}
          trailing={
            <Button
              variant="tinted"
              icon="link-outline"
              label="Link"
              aria-label={`Link ${titleOf(event)} to a customer`}
              onPress={() => setLinking(event)}
            />
          }
        />
      ))}
      {linking && (
        <CustomerPicker
          title="Link to a customer"
          subtitle={titleOf(linking)}
          onPick={({ id }) => diary.link(linking.id, id)}
          onClose={() => setLinking(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  switch: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
  label: { minHeight: TOUCH_TARGET, paddingVertical: 11, paddingRight: space.md },
});
