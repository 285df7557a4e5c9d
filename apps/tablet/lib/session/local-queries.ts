import type { Engine, Topic } from "@sales-crm/offline";
import { type Query, QueryClient } from "@tanstack/react-query";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

/** A burst of commits, such as an outbox being sent, makes screens read again at most this often. */
const REST_MS = 100;

const reading = (topics: ReadonlySet<Topic>) => (query: Query) =>
  query.meta?.topics.some((topic) => topics.has(topic)) ?? false;

/** A cache of local reads that stay fresh until the engine commits a change to their topics. */
export function createLocalQueries(engine: Engine): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: "always" },
    },
  });

  let changed = new Set<Topic>();
  let refetching = false;
  async function refetchChanged(): Promise<void> {
    refetching = true;
    while (changed.size > 0) {
      const predicate = reading(changed);
      changed = new Set();
      // A first read that is still under way would otherwise stand, though it may predate the change.
      await client.cancelQueries({ predicate });
      await client.invalidateQueries({ predicate });
      await new Promise((resolve) => setTimeout(resolve, REST_MS));
    }
    refetching = false;
  }

  engine.subscribe((topics) => {
    // A screen that opens later must never start from an outdated copy.
    client.removeQueries({ type: "inactive", predicate: reading(topics) });
    topics.forEach((topic) => changed.add(topic));
    if (!refetching) void refetchChanged();
  });
  return client;
}
