import type { Day } from "@sales-crm/domain";
import type { PlannedStop } from "@sales-crm/offline";
import { type ReactNode, useState } from "react";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { space } from "@/lib/design";
import { useEngine } from "@/lib/engine";
import { toastError } from "@/stores/prompts";

import { StopCard } from "./StopCard";
import { StopOptions } from "./StopOptions";
import type { Diary } from "./use-diary";

interface StopListProps {
  day: Day;
  today: Day;
  stops: PlannedStop[];
  diary: Diary;
  /** Scrolled when a stop is dragged to its edge. */
  scroller: AnimatedRef<Animated.ScrollView>;
}

export function StopList({ day, today, stops, diary, scroller }: StopListProps): ReactNode {
  const { journeys } = useEngine();
  const [optionsFor, setOptionsFor] = useState<string | null>(null);
  // The grid keeps a dropped stop where it fell. Mounting it anew shows the stored order again.
  const [failedMoves, setFailedMoves] = useState(0);
  const chosen = stops.findIndex(({ id }) => id === optionsFor);

  function move(from: number, to: number): void {
    const ids = stops.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    journeys.reorder(day, ids).catch((error: unknown) => {
      toastError(error);
      setFailedMoves((count) => count + 1);
    });
  }

  function remove({ id, calendarEventId }: PlannedStop): void {
    if (calendarEventId) diary.link(calendarEventId, null);
    else journeys.remove(day, id).catch(toastError);
  }

  return (
    <>
      <Sortable.Grid
        key={failedMoves}
        data={stops}
        rowGap={space.sm}
        customHandle
        dragActivationDelay={0}
        // A touch on a handle is always a drag, however quickly the finger sets off.
        dragActivationFailOffset={Infinity}
        overDrag="vertical"
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroller}
        onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
        renderItem={({ item, index }) => (
          <StopCard stop={item} place={index + 1} today={today} onOptions={setOptionsFor} />
        )}
      />
      {chosen >= 0 && (
        <StopOptions
          stop={stops[chosen]!}
          index={chosen}
          count={stops.length}
          onMove={(to) => move(chosen, to)}
          onRemove={remove}
          onClose={() => setOptionsFor(null)}
        />
      )}
    </>
  );
}
