import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { Icon, type IconName, Text, Touchable } from "@/components/ui";
import { type Tone, radius, space, usePalette } from "@/lib/design";
import { useSettings } from "@/lib/engine";

interface Action {
  label: string;
  route: string;
  icon: IconName;
  tone: Tone;
}

const ACTIONS: Action[] = [
  { label: "Order Pad", route: "pad", icon: "cart-outline", tone: "blue" },
  { label: "Present", route: "present", icon: "easel-outline", tone: "blue" },
  { label: "Record Call", route: "call", icon: "call-outline", tone: "amber" },
  { label: "Profile", route: "profile", icon: "options-outline", tone: "green" },
  { label: "Survey", route: "survey", icon: "clipboard-outline", tone: "green" },
  { label: "Add Calendar Event", route: "event", icon: "calendar-outline", tone: "neutral" },
];

export function CustomerActions({ customerId }: { customerId: string }): ReactNode {
  const palette = usePalette();
  const { io69CalendarEnabled } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < 700 ? "30%" : 0;
  return (
    <View style={styles.row}>
      {ACTIONS.filter(({ route }) => route !== "event" || io69CalendarEnabled).map(
        ({ label, route, icon, tone }) => {
          const main = route === "pad";
          const color = main ? palette.onSolid : palette[tone].text;
          const backgroundColor = main ? palette[tone].solid : palette[tone].tint;
          return (
            <Touchable
              key={route}
              aria-label={label}
              onPress={() => router.navigate(`/customers/${customerId}/${route}`)}
              style={[styles.action, { backgroundColor, flexBasis }]}
            >
              <Icon name={icon} size={24} color={color} />
              <Text variant="strong" style={[styles.label, { color }]}>
                {label}
              </Text>
            </Touchable>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: {
    flexGrow: 1,
    minHeight: 76,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
  },
  label: { lineHeight: 18, textAlign: "center" },
});
