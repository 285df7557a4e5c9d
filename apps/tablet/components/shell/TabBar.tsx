import { countOf } from "@sales-crm/domain";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { type ReactNode, useEffect, useState } from "react";
import { Keyboard, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { radius, space, themedStyles, usePalette, useTextWidth } from "@/lib/design";
import { useOutboxCounts } from "@/lib/engine";

export const TABS = [
  { route: "index", label: "Journey Plan", short: "Plan", icon: "map" },
  { route: "customers", label: "Customers", icon: "storefront" },
  { route: "outbox", label: "Outbox", icon: "paper-plane" },
  { route: "reports", label: "Reports", icon: "bar-chart" },
  { route: "settings", label: "Settings", icon: "settings" },
] as const;

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setShown(true)),
      Keyboard.addListener("keyboardDidHide", () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}

/** It looks afloat but takes its own room, so nothing is ever hidden behind it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const stacked = useTextWidth() < 760;
  const { waiting, failed } = useOutboxCounts();
  const unsent = waiting + failed;
  if (useKeyboardShown()) return null;

  return (
    <View style={[styles.place, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" style={styles.bar}>
        {TABS.map((tab) => {
          const active = state.routes[state.index]?.name === tab.route;
          const badged = tab.route === "outbox" && unsent > 0;
          const tone = active ? "blue" : "neutral";
          return (
            <View key={tab.route} style={styles.slot}>
              <Touchable
                role="tab"
                aria-label={tab.label}
                aria-selected={active}
                accessibilityHint={badged ? `${countOf(unsent, "item")} not sent` : undefined}
                onPress={() => navigation.navigate(tab.route)}
                style={[styles.tab, stacked && styles.stacked, active && styles.active]}
              >
                <Icon
                  name={active ? tab.icon : `${tab.icon}-outline`}
                  size={22}
                  color={palette[tone].text}
                />
                <Text
                  variant="label"
                  tone={tone}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  style={stacked ? styles.smallLabel : styles.label}
                >
                  {stacked && "short" in tab ? tab.short : tab.label}
                </Text>
              </Touchable>
              {badged && <Badge count={unsent} alarming={failed > 0} />}
            </View>
          );
        })}
      </View>
    </View>
  );
}

/** Beside the tab rather than in it, so that the tab's name stays what its label says. */
function Badge({ count, alarming }: { count: number; alarming: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden testID="outbox-badge" style={[styles.badge, alarming && styles.failed]}>
      <Text variant="label" tone="onSolid" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > 999 ? "999+" : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { alignItems: "center", paddingTop: space.sm, paddingHorizontal: space.sm },
  bar: {
    width: "100%",
    maxWidth: 760,
    flexDirection: "row",
    padding: 6,
    borderRadius: radius.sheet + 2,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: palette.raisedShadow,
  },
  slot: { flexGrow: 1, flexShrink: 1 },
  tab: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderRadius: radius.card,
  },
  stacked: { flexDirection: "column", gap: 0, minWidth: 48, paddingVertical: space.xs },
  active: { backgroundColor: palette.blue.tint },
  label: { fontSize: 14 },
  smallLabel: { fontSize: 11 },
  badge: {
    position: "absolute",
    top: -2,
    right: "8%",
    pointerEvents: "none",
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: palette.amber.solid,
  },
  failed: { backgroundColor: palette.red.solid },
  count: { fontSize: 12, lineHeight: 20 },
}));
