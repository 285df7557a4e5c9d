import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space, useIsCramped } from "@/lib/design";
import { goBack } from "@/lib/navigation";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a way back, and the smaller title of a screen that is not a tab. */
  back?: boolean;
  action?: ReactNode;
}

export function Header({ title, subtitle, back = false, action }: HeaderProps): ReactNode {
  const titleVariant = useIsCramped() ? "section" : back ? "title" : "page";
  return (
    <View style={[styles.header, !back && styles.ofTab]}>
      {back && <IconButton icon="chevron-back" label="Back" onPress={goBack} style={styles.back} />}
      <View style={styles.words}>
        <Text role="heading" variant={titleVariant} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant={back ? "caption" : "body"} tone="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: space.sm },
  ofTab: { paddingTop: space.sm },
  back: { marginLeft: -space.md, marginRight: -space.sm },
  words: { flex: 1 },
});
