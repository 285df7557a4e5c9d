import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/**
 * Calls back when the network changes or the app comes to the foreground. What the system says of
 * the network is left out on purpose: only a request shows whether head office can be reached.
 */
export function onReasonToSync(listener: () => void): () => void {
  const subscriptions = [
    addNetworkStateListener(() => listener()),
    AppState.addEventListener("change", (state) => state === "active" && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
