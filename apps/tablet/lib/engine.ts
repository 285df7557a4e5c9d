import {
  type Money,
  type Settings,
  type User,
  defaultSettings,
  formatMoney,
} from "@sales-crm/domain";
import type { Engine, OutboxCounts, PictureCache, SyncStatus, Topic } from "@sales-crm/offline";
import {
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
  useQuery,
} from "@tanstack/react-query";
import { createContext, useCallback, useContext, useSyncExternalStore } from "react";

import type { Workspace } from "./session/workspace";

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error("This screen needs a signed-in user.");
  return workspace;
}

export const useEngine = (): Engine => useWorkspace().engine;

export const usePictures = (): PictureCache => useWorkspace().pictures;

/** Reads local data, and again whenever one of `topics` changes. A failure goes to the error screen. */
export function useLocalQuery<Data>(
  key: QueryKey,
  topics: readonly Topic[],
  read: (engine: Engine) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, "queryKey" | "queryFn" | "meta">,
): UseQueryResult<Data> {
  const engine = useEngine();
  return useQuery({ queryKey: key, queryFn: () => read(engine), meta: { topics }, ...options });
}

export const useSettingsQuery = (): UseQueryResult<Settings> =>
  useLocalQuery(["settings"], ["settings"], (engine) => engine.company.settings());

/** The layout waits for the settings, so no screen ever sees the defaults in their place. */
export const useSettings = (): Settings => useSettingsQuery().data ?? defaultSettings;

export function useMoney(): (amount: Money) => string {
  const { currency } = useSettings();
  return useCallback((amount) => formatMoney(amount, currency), [currency]);
}

/** As of the last sync, since head office may rename a rep or change their territory. */
export function useUser(): User {
  const { session } = useWorkspace();
  return useLocalQuery(["user"], ["users"], (engine) => engine.company.rep()).data ?? session.user;
}

export function useSyncStatus(): SyncStatus {
  const { sync } = useEngine();
  return useSyncExternalStore(sync.statusChanges.subscribe, () => sync.status);
}

const EMPTY_OUTBOX: OutboxCounts = { waiting: 0, failed: 0 };

export const useOutboxCounts = (): OutboxCounts =>
  useLocalQuery(["outbox", "counts"], ["outbox"], (engine) => engine.outbox.counts()).data ??
  EMPTY_OUTBOX;
