import type { PlannedStop } from "@sales-crm/offline";
import type { ReactNode } from "react";

import { Button, ButtonRow, Sheet, Text } from "@/components/ui";

interface StopOptionsProps {
  stop: PlannedStop;
  index: number;
  count: number;
  onMove: (toIndex: number) => void;
  onRemove: (stop: PlannedStop) => void;
  onClose: () => void;
}

/** Moves a stop without dragging. It stays open, since a stop often moves several places. */
export function StopOptions({
  stop,
  index,
  count,
  onMove,
  onRemove,
  onClose,
}: StopOptionsProps): ReactNode {
  const fromDiary = stop.source === "diary";
  return (
    <Sheet title={stop.customer.name} maxWidth={440} onClose={onClose}>
      <Text aria-live="polite" tone="secondary">
        Stop {index + 1} of {count}
        {fromDiary && ", from your diary. Unlinking it leaves the event in your calendar."}
      </Text>
      <ButtonRow>
        <Button
          large
          variant="tinted"
          icon="arrow-up"
          label="Move up"
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <Button
          large
          variant="tinted"
          icon="arrow-down"
          label="Move down"
          disabled={index === count - 1}
          onPress={() => onMove(index + 1)}
        />
      </ButtonRow>
      <Button
        large
        variant="tinted"
        tone="red"
        label={fromDiary ? "Unlink from the event" : "Remove from this day"}
        onPress={() => {
          onRemove(stop);
          onClose();
        }}
      />
    </Sheet>
  );
}
