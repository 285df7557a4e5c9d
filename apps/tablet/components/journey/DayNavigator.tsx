import { type Day, shiftDay } from "@sales-crm/domain";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, IconButton, Text, Touchable } from "@/components/ui";
import { DaySheet } from "@/components/ui/DayPicker";
import { longDay, nearDayName } from "@/lib/dates";
import { TOUCH_TARGET, space, useIsNarrow } from "@/lib/design";

interface DayNavigatorProps {
  day: Day;
  today: Day;
  onChange: (day: Day) => void;
  /** Lies at the far end of the row. */
  children: ReactNode;
}

export function DayNavigator({ day, today, onChange, children }: DayNavigatorProps): ReactNode {
  const [picking, setPicking] = useState(false);
  const narrow = useIsNarrow();
  const label = [nearDayName(day, today), longDay(day, today)].filter(Boolean).join(", ");
  return (
    <View style={styles.row}>
      <Card flush style={[styles.days, narrow && styles.wholeWidth]}>
        <IconButton
          icon="chevron-back"
          label="Previous day"
          onPress={() => onChange(shiftDay(day, -1))}
        />
        <Touchable
          aria-label={`${label}. Choose a day`}
          onPress={() => setPicking(true)}
          style={styles.day}
        >
          <Text variant="strong" tone="blue" style={styles.centred}>
            {label}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label="Next day"
          onPress={() => onChange(shiftDay(day, 1))}
        />
      </Card>
      {day !== today && (
        <Button variant="plain" label="Back to today" onPress={() => onChange(today)} />
      )}
      {children}
      {picking && <DaySheet value={day} onChange={onChange} onClose={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  // A fixed width keeps the arrows under the finger from one day to the next.
  days: { width: 380, maxWidth: "100%", flexDirection: "row", alignItems: "center" },
  wholeWidth: { width: "100%" },
  day: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: "center" },
  centred: { textAlign: "center" },
});
