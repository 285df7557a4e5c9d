import type { Customer, Day } from "@sales-crm/domain";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";

import { Button, EmptyState, Header, Screen } from "@/components/ui";
import { longDay, useToday } from "@/lib/dates";
import { space, useIsNarrow } from "@/lib/design";
import { useEngine, useUser } from "@/lib/engine";
import { useScreenQuery } from "@/lib/screen-query";
import { toast, toastError } from "@/stores/prompts";

import { CustomerPicker } from "./CustomerPicker";
import { DayNavigator } from "./DayNavigator";
import { DiaryStatus, DiarySwitch, UnmatchedEvents } from "./DiarySections";
import { StopList } from "./StopList";
import { useDiary } from "./use-diary";

function greeting(now: Date): string {
  const hour = now.getHours();
  return hour < 12 ? "Good morning" : hour < 18 ? "Good afternoon" : "Good evening";
}

export function JourneyScreen(): ReactNode {
  const engine = useEngine();
  const user = useUser();
  const narrow = useIsNarrow();
  const today = useToday();
  // Null follows today, so that a tablet left on overnight opens on the new day.
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const day = chosenDay ?? today;
  const [adding, setAdding] = useState(false);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const diary = useDiary(day);
  const stops = useScreenQuery(
    ["journey", day],
    ["journeys", "customers", "orders", "calls"],
    ({ journeys }) => journeys.stops(day),
  )?.filter(({ source }) => source === "manual" || diary.inUse);

  function add({ id, name }: Customer): void {
    const planned = stops?.some(({ customerId }) => customerId === id);
    const outcome = planned ? `${name} is already on this day` : `${name} added`;
    engine.journeys.add(day, id).then(() => toast(outcome), toastError);
  }

  const visited = stops?.length
    ? ` · ${stops.filter((stop) => stop.visited).length} of ${stops.length} visited`
    : "";
  const header = (
    <>
      <Header
        title="Journey Plan"
        subtitle={`${greeting(new Date(engine.clock.now()))}, ${user.name}${visited}`}
        action={
          <Button
            variant="tinted"
            icon="add"
            iconOnly={narrow}
            label="Add location"
            onPress={() => setAdding(true)}
          />
        }
      />
      <DayNavigator
        day={day}
        today={today}
        onChange={(next) => setChosenDay(next === today ? null : next)}
      >
        {diary.offered && <DiarySwitch diary={diary} />}
      </DayNavigator>
    </>
  );

  return (
    <Screen header={header} scroll={false}>
      <Animated.ScrollView
        ref={scroller}
        style={styles.scroller}
        contentContainerStyle={styles.day}
      >
        <DiaryStatus diary={diary} />
        {stops?.length === 0 && (
          <EmptyState
            icon="map-outline"
            title="No calls planned – add a customer"
            action={<Button label="Choose a customer" onPress={() => setAdding(true)} />}
          />
        )}
        {stops && stops.length > 0 && (
          <StopList day={day} today={today} stops={stops} diary={diary} scroller={scroller} />
        )}
        <UnmatchedEvents diary={diary} />
      </Animated.ScrollView>
      {adding && (
        <CustomerPicker
          title="Add location"
          subtitle={longDay(day, today)}
          onPick={add}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Wider than the column, so that a lifted stop is not clipped.
  scroller: { marginHorizontal: -space.lg },
  day: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
});
