import { zodResolver } from "@hookform/resolvers/zod";
import { type Customer, customerAddress, eventFormSchema, localDay } from "@sales-crm/domain";
import { addMinutes } from "date-fns/addMinutes";
import { roundToNearestHours } from "date-fns/roundToNearestHours";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { CustomerFormScreen } from "@/components/customer-detail/CustomerFormScreen";
import { Button, Card, Chip, Field, Notice, TextField } from "@/components/ui";
import { DaySheet } from "@/components/ui/DayPicker";
import { longDay, timeOfDay, useToday } from "@/lib/dates";
import { space } from "@/lib/design";
import { HAS_DIARY, addEvent } from "@/lib/device/calendar";
import type { WritableCalendar } from "@/lib/device/calendar-types";
import { useEngine } from "@/lib/engine";
import { getPreferences, setPreferences } from "@/stores/preferences";
import { toast, toastError } from "@/stores/prompts";

import { ReconnectButton } from "./ReconnectButton";
import { useRereadCalendar } from "./calendar-queries";

interface EventFormProps {
  customer: Customer;
  calendars: WritableCalendar[];
  disconnected: boolean;
}

/** The one last used, the system's default or the only one. Otherwise the rep must choose. */
const likelyCalendar = (calendars: WritableCalendar[]): WritableCalendar | undefined =>
  calendars.find(({ id }) => id === getPreferences().calendarId) ??
  calendars.find(({ isDefault }) => isDefault || calendars.length === 1);

export function EventForm({ customer, calendars, disconnected }: EventFormProps): ReactNode {
  const engine = useEngine();
  const today = useToday();
  const reread = useRereadCalendar();
  const [pickingDay, setPickingDay] = useState(false);
  const nextHour = roundToNearestHours(engine.clock.now(), { roundingMethod: "ceil" });
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: {
      title: `Visit ${customer.name}`,
      day: localDay(nextHour),
      time: timeOfDay(nextHour.toISOString()),
      minutes: "30",
      location: customerAddress(customer),
      calendarId: likelyCalendar(calendars)?.id ?? "",
    },
  });
  const { control } = form;
  const day = useController({ control, name: "day" }).field;
  const calendar = useController({ control, name: "calendarId" });

  return (
    <CustomerFormScreen
      title="Calendar Event"
      customer={customer}
      form={form}
      save={async ({ calendarId, title, location, minutes, ...start }) => {
        const startDate = new Date(`${start.day}T${start.time}:00`);
        const endDate = addMinutes(startDate, minutes);
        try {
          const eventId = await addEvent(calendarId, { title, location, startDate, endDate });
          setPreferences({ calendarId });
          toast(HAS_DIARY ? "Added to your calendar" : "Saved as an .ics file");
          // The event exists by now, so a failure here must not invite a second Save.
          await engine.diary.link(eventId, customer.id).catch(toastError);
        } finally {
          void reread();
        }
      }}
    >
      {disconnected && <ReconnectButton />}
      {!HAS_DIARY && (
        <Notice
          tone="blue"
          message="A browser has no diary. Save gives you an .ics file to open in your calendar."
        />
      )}
      <Card>
        <TextField control={control} name="title" label="Title" />
        <View style={styles.when}>
          <Field label="Day" style={styles.day}>
            <Button
              variant="quiet"
              icon="calendar-outline"
              label={longDay(day.value, today)}
              onPress={() => setPickingDay(true)}
            />
          </Field>
          <TextField
            control={control}
            name="time"
            label="Start"
            keyboardType="numbers-and-punctuation"
            selectTextOnFocus
            style={styles.figure}
          />
          <TextField
            control={control}
            name="minutes"
            label="Duration (minutes)"
            inputMode="numeric"
            selectTextOnFocus
            style={styles.figure}
          />
        </View>
        <TextField control={control} name="location" label="Location" />
        {calendars.length > 1 && (
          <Field label="Calendar" error={calendar.fieldState.error?.message}>
            <View role="radiogroup" aria-label="Calendar" style={styles.calendars}>
              {calendars.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  selected={id === calendar.field.value}
                  onPress={() => calendar.field.onChange(id)}
                />
              ))}
            </View>
          </Field>
        )}
      </Card>
      {pickingDay && (
        <DaySheet value={day.value} onChange={day.onChange} onClose={() => setPickingDay(false)} />
      )}
    </CustomerFormScreen>
  );
}

const styles = StyleSheet.create({
  when: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  day: { flexGrow: 2, flexBasis: 240 },
  figure: { flexGrow: 1, flexBasis: 120 },
  calendars: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
