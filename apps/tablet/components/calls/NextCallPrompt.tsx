import { type Day, shiftDay } from "@sales-crm/domain";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ButtonRow, Chip, Notice, Sheet, Text } from "@/components/ui";
import { DayPicker } from "@/components/ui/DayPicker";
import { longDay, useToday } from "@/lib/dates";
import { space } from "@/lib/design";
import { useEngine } from "@/lib/engine";
import { toast } from "@/stores/prompts";

import { type NextCallRequest, useNextCallRequest } from "./ask-for-next-call";

const SHORTCUTS = [
  { label: "Tomorrow", days: 1 },
  { label: "In a week", days: 7 },
  { label: "In 2 weeks", days: 14 },
  { label: "In 4 weeks", days: 28 },
];

/** Draws what `askForNextCall` asks for, above whichever screen is open. */
export function NextCallPrompt(): ReactNode {
  const request = useNextCallRequest();
  const engine = useEngine();
  return request?.engine === engine && <NextCallSheet key={request.customer.id} {...request} />;
}

function NextCallSheet({ engine, customer, afterCallId, close }: NextCallRequest): ReactNode {
  const today = useToday();
  const { nextCallDate } = customer;
  const [day, setDay] = useState(nextCallDate && nextCallDate > today ? nextCallDate : null);
  const plan = useMutation({
    mutationFn: (date: Day) => engine.calls.planNext(customer.id, date, afterCallId),
    onSuccess: (_, date) => {
      close();
      toast(`Next call planned for ${longDay(date, today)}`);
    },
  });
  return (
    <Sheet
      title="Next call"
      subtitle={customer.name}
      maxWidth={480}
      onClose={close}
      footer={
        <>
          {plan.error ? (
            <Notice message={plan.error.message} />
          ) : (
            <Text aria-live="polite" tone="secondary">
              {day ? `Goes on your plan for ${longDay(day, today)}.` : "When will you call next?"}
            </Text>
          )}
          <ButtonRow>
            <Button large variant="quiet" label="Skip" onPress={close} />
            <Button
              large
              label="Save"
              disabled={!day}
              busy={plan.isPending}
              onPress={() => day && plan.mutate(day)}
            />
          </ButtonRow>
        </>
      }
    >
      <View role="radiogroup" aria-label="Usual gaps" style={styles.shortcuts}>
        {SHORTCUTS.map(({ label, days }) => (
          <Chip
            key={days}
            label={label}
            selected={day === shiftDay(today, days)}
            onPress={() => setDay(shiftDay(today, days))}
          />
        ))}
      </View>
      <DayPicker value={day} earliest={today} onChange={setDay} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
