import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";

import { radius } from "@/lib/design";
import { dismissToast, usePrompts } from "@/stores/prompts";

import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

/** Draws what `confirm` and `toast` ask for. */
export function PromptHost(): ReactNode {
  const { question, toast } = usePrompts();
  return (
    <>
      {question && (
        <Sheet
          title={question.title}
          maxWidth={440}
          onClose={() => question.answer(false)}
          footer={
            <ButtonRow>
              <Button
                large
                variant="quiet"
                label={question.cancelLabel ?? "Cancel"}
                onPress={() => question.answer(false)}
              />
              <Button
                large
                tone={question.destructive ? "red" : "blue"}
                label={question.confirmLabel}
                onPress={() => question.answer(true)}
              />
            </ButtonRow>
          }
        >
          <Text tone="secondary">{question.message}</Text>
        </Sheet>
      )}
      {toast && (
        // A new portal for each toast, so that it lies above any sheet that is open.
        <Portal key={toast.key}>
          <Snackbar
            visible
            role="status"
            duration={toast.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
            action={toast.action}
            // It lies over the products, and must not swallow a tap on one.
            pointerEvents={toast.action ? "box-none" : "none"}
            onDismiss={dismissToast}
            wrapperStyle={styles.place}
            style={styles.toast}
          >
            {toast.message}
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of a pinned total.
  place: { bottom: 84, alignItems: "center" },
  toast: { width: "92%", maxWidth: 420, borderRadius: radius.control },
});
