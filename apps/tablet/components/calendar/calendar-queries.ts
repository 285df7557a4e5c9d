import type { Engine, Topic } from "@sales-crm/offline";
import { type QueryKey, type UseQueryResult, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { AppState } from "react-native";

import { useLocalQuery } from "@/lib/engine";

/** Reads everything that came from the calendar again. */
export function useRereadCalendar(): () => Promise<void> {
  const client = useQueryClient();
  return useCallback(() => client.invalidateQueries({ queryKey: ["calendar"] }), [client]);
}

/** Events and access change outside the app, so this reads again whenever the app returns. */
export function useCalendarQuery<Data>(
  key: QueryKey,
  read: (engine: Engine) => Promise<Data>,
  { topics = [], enabled = true }: { topics?: Topic[]; enabled?: boolean } = {},
): UseQueryResult<Data> {
  const reread = useRereadCalendar();
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void reread();
    });
    return () => subscription.remove();
  }, [reread]);
  return useLocalQuery(["calendar", ...key], topics, read, {
    enabled,
    staleTime: 0,
    gcTime: 0,
    throwOnError: false,
  });
}
