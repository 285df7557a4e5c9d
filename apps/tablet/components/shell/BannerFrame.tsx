import { countOf } from "@sales-crm/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName, Text, Touchable } from "@/components/ui";
import { TOUCH_TARGET, type Tone, space, usePalette } from "@/lib/design";
import { useOutboxCounts, useSyncStatus } from "@/lib/engine";

import { InsetsTaken } from "./InsetsTaken";

interface Banner {
  tone: Tone;
  icon: IconName;
  text: string;
}

/** A refusal shows online too. An item on its way does not, or every Send would shift the page. */
function useBanner(): Banner | null {
  const { connection, lastError } = useSyncStatus();
  const { waiting, failed } = useOutboxCounts();
  const itemsWaiting = `${countOf(waiting, "item")} waiting`;
  const itemsFailed = `${countOf(failed, "item")} failed`;
  if (connection === "offline") {
    const text = `Offline – ${itemsWaiting}`;
    return failed > 0
      ? { tone: "red", icon: "cloud-offline-outline", text: `${text} · ${itemsFailed}` }
      : { tone: "amber", icon: "cloud-offline-outline", text };
  }
  if (failed > 0) {
    return { tone: "red", icon: "alert-circle-outline", text: `${itemsFailed} – see the Outbox` };
  }
  if (lastError && waiting > 0) {
    return { tone: "amber", icon: "time-outline", text: `Sending is delayed – ${itemsWaiting}` };
  }
  return null;
}

/** Says, above every screen, when work has not reached head office. It leads to the Outbox. */
export function BannerFrame({ children }: { children: ReactNode }): ReactNode {
  const banner = useBanner();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <>
      {banner && (
        <View
          role="status"
          testID="banner"
          aria-live="polite"
          style={{ backgroundColor: palette.card }}
        >
          <Touchable
            role="link"
            aria-label={banner.text}
            onPress={openOutbox}
            style={[
              styles.banner,
              {
                paddingTop: top + space.xs,
                minHeight: top + TOUCH_TARGET,
                backgroundColor: palette[banner.tone].tint,
              },
            ]}
          >
            <Icon name={banner.icon} size={17} color={palette[banner.tone].text} />
            <Text variant="label" tone={banner.tone} style={styles.text}>
              {banner.text}
            </Text>
          </Touchable>
        </View>
      )}
      <InsetsTaken edge={banner && "top"}>{children}</InsetsTaken>
    </>
  );
}

function openOutbox(): void {
  if (router.canDismiss()) router.dismissTo("/outbox");
  else router.navigate("/outbox");
}

const styles = StyleSheet.create({
  banner: {
    paddingBottom: space.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  text: { flexShrink: 1 },
});
