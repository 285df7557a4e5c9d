import type { Day } from "@sales-crm/domain";
import type { PlannedStop } from "@sales-crm/offline";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { Card, Icon, IconButton, Pill, Text, Touchable } from "@/components/ui";
import { describeDayOf } from "@/lib/dates";
import { TOUCH_TARGET, radius, space, usePalette } from "@/lib/design";

interface StopCardProps {
  stop: PlannedStop;
  place: number;
  today: Day;
  onOptions: (stopId: string) => void;
}

export function StopCard({ stop, place, today, onOptions }: StopCardProps): ReactNode {
  const { customer, visited } = stop;
  const tone = visited ? "green" : "blue";
  const backgroundColor = usePalette()[tone].tint;
  const lastVisit = customer.lastVisitAt
    ? `Last visit: ${describeDayOf(customer.lastVisitAt, today)}`
    : "No visit yet";
  const facts = [customer.town, lastVisit].filter(Boolean).join(" · ");
  const fromDiary = stop.source === "diary";
  const name = [`${place}. ${customer.name}`, facts, fromDiary && "Diary", visited && "Visited"];
  return (
    <Card flush style={styles.card}>
      <Sortable.Handle style={styles.handle}>
        <View role="img" aria-label={`Drag ${customer.name}`}>
          <Icon name="reorder-three-outline" size={26} />
        </View>
      </Sortable.Handle>
      <Touchable
        aria-label={name.filter(Boolean).join(", ")}
        onPress={() => router.navigate(`/customers/${customer.id}`)}
        style={styles.body}
      >
        <View style={[styles.place, { backgroundColor }]}>
          <Text variant="strong" tone={tone}>
            {place}
          </Text>
        </View>
        <View style={styles.rest}>
          <View style={styles.words}>
            <Text variant="section">{customer.name}</Text>
            <Text variant="caption" tone="secondary">
              {facts}
            </Text>
          </View>
          {fromDiary && <Pill icon="calendar-outline" label="Diary" />}
          {visited && <Pill tone="green" icon="checkmark" label="Visited" />}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Move or remove ${customer.name}`}
        onPress={() => onOptions(stop.id)}
        style={styles.options}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  handle: { width: TOUCH_TARGET + space.sm, alignItems: "center", justifyContent: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
  },
  place: {
    minWidth: 36,
    minHeight: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  rest: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  options: { width: TOUCH_TARGET + space.sm },
});
