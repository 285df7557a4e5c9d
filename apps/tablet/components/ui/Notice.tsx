import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, radius, space, usePalette } from "@/lib/design";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface NoticeProps {
  message: string;
  /** Red, the default, is announced as an error. */
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

/** A tinted message inside a page or a sheet. */
export function Notice({ message, tone = "red", icon, action }: NoticeProps): ReactNode {
  const { tint, text } = usePalette()[tone];
  const isError = tone === "red";
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <Icon
        name={icon ?? (isError ? "alert-circle-outline" : "information-circle-outline")}
        color={text}
      />
      <Text role={isError ? "alert" : undefined} aria-live="polite" tone={tone} style={styles.text}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: radius.control,
  },
  text: { flex: 1, fontSize: 14, lineHeight: 20 },
});
