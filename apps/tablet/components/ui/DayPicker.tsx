import { type Day, localDay, localDayStart } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, enGB, registerTranslation } from "react-native-paper-dates";

import { space } from "@/lib/design";

import { Sheet } from "./Sheet";

const LOCALE = "en-GB";
registerTranslation(LOCALE, enGB);

interface DayPickerProps {
  value: Day | null;
  /** Days before it cannot be chosen. */
  earliest?: Day;
  onChange: (day: Day) => void;
}

export function DayPicker({ value, earliest, onChange }: DayPickerProps): ReactNode {
  return (
    <View style={styles.month}>
      <Calendar
        // It turns to the chosen day's month only as it mounts.
        key={value?.slice(0, 7)}
        mode="single"
        locale={LOCALE}
        startWeekOnMonday
        startYear={2020}
        endYear={2100}
        date={value ? localDayStart(value) : undefined}
        validRange={earliest ? { startDate: localDayStart(earliest) } : undefined}
        onChange={({ date }) => date && onChange(localDay(date))}
      />
    </View>
  );
}

/** Closes as soon as a day is tapped. */
export function DaySheet({
  onChange,
  onClose,
  ...props
}: DayPickerProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Choose a day" maxWidth={440} onClose={onClose}>
      <DayPicker
        {...props}
        onChange={(day) => {
          onChange(day);
          onClose();
        }}
      />
    </Sheet>
  );
}

// The calendar fills what it is given. This is its header and a month of six weeks.
const styles = StyleSheet.create({ month: { height: 436, marginHorizontal: -space.lg } });
