import { isBlank } from "@sales-crm/offline";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Icon, type IconName, Notice, Text } from "@/components/ui";
import { space, usePalette } from "@/lib/design";
import { type DraftStore, useDraft } from "@/stores/draft";

const LOOKS = {
  saved: { label: "Saved on this tablet", icon: "checkmark-circle-outline" },
  saving: { label: "Saving on this tablet", icon: "ellipse-outline" },
  failed: { label: "Not saved", icon: "alert-circle-outline" },
} satisfies Record<string, { label: string; icon: IconName }>;

export function SaveState({ store }: { store: DraftStore }): ReactNode {
  const palette = usePalette();
  const storage = useDraft(store, (state) => (isBlank(state.draft) ? null : state.storage));
  if (!storage) return null;
  const color = storage === "failed" ? palette.red.text : palette.secondary;
  return (
    <View style={styles.state}>
      <Icon name={LOOKS[storage].icon} size={16} color={color} />
      <Text variant="caption" style={[styles.label, { color }]}>
        {LOOKS[storage].label}
      </Text>
    </View>
  );
}

/** A save or a Send that the tablet could not store. The draft is still whole on the screen. */
export function SaveFailure({ store }: { store: DraftStore }): ReactNode {
  const error = useDraft(store, (state) => state.error);
  const unsaved = useDraft(store, (state) => state.storage === "failed");
  if (!error) return null;
  return (
    <Notice
      message={error}
      action={
        unsaved && (
          <Button variant="plain" tone="red" label="Try again" onPress={() => store.retrySave()} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: "row", alignItems: "center", gap: space.xs },
  label: { flexShrink: 1 },
});
