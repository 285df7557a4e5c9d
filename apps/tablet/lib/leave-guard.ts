import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { confirm } from "@/stores/prompts";

/**
 * Asks before a screen with unsaved typing is left, by button, gesture or Android's back key.
 * Call what it returns once the work is saved, just before leaving.
 */
export function useLeaveGuard(hasUnsavedWork: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const mayLeave =
      released.current ||
      (await confirm({
        title: "Leave without saving?",
        message: "What you entered here will be lost.",
        confirmLabel: "Leave",
        cancelLabel: "Keep editing",
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
