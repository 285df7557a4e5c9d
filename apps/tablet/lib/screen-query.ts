import type { Engine, Topic } from "@sales-crm/offline";
import { type QueryKey, keepPreviousData } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useLocalQuery } from "./engine";

/**
 * A local read for a screen that stays mounted behind others. It rests while the screen is out of
 * sight, so that it costs the order pad nothing, and catches up when the rep comes back.
 */
export function useScreenQuery<Data>(
  key: QueryKey,
  topics: readonly Topic[],
  read: (engine: Engine) => Promise<Data>,
): Data | undefined {
  const subscribed = useIsFocused();
  return useLocalQuery(key, topics, read, { subscribed, placeholderData: keepPreviousData }).data;
}
