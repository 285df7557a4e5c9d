import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName, Text, Touchable } from "@/components/ui";
import { type Tone, radius, space, themedStyles, usePalette, useTextWidth } from "@/lib/design";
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
  const styles = useStyles();
  const palette = usePalette();
  const { io69CalendarEnabled } = useSettings();
  const crowded = useTextWidth() < 700;
  const flexBasis = crowded ? "30%" : 0;
  return (
    <View style={styles.row}>
      {ACTIONS.filter(({ route }) => route !== "event" || io69CalendarEnabled).map(
        ({ label, route, icon, tone }) => {
          const main = route === "pad";
          return (
            <Touchable
              key={route}
              aria-label={label}
              onPress={() => router.navigate(`/customers/${customerId}/${route}`)}
              style={[styles.action, main && styles.main, { flexBasis }]}
            >
              <Icon name={icon} size={24} color={main ? palette.onSolid : palette[tone].text} />
              <Text
                variant={crowded ? "label" : "strong"}
                tone={main ? "onSolid" : "text"}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        },
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: {
    flexGrow: 1,
    minHeight: 76,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: palette.softShadow,
  },
  main: { borderColor: palette.blue.solid, backgroundColor: palette.blue.solid },
  label: { lineHeight: 18, textAlign: "center" },
}));
