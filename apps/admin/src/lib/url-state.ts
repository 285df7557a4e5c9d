import { useSearchParams } from "next/navigation";

import type { Params } from "./api";

export interface UrlState {
  params: Record<string, string | undefined>;
  page: number;
  /** Changes the search or a filter, and goes back to the first page. */
  filter: (changes: Params) => void;
  turnTo: (page: number) => void;
  /** Opens a record as a step of its own in the history, so that Back closes it. */
  open: (id: string) => void;
  close: () => void;
}

function urlWith(changes: Params): URL {
  const url = new URL(location.href);
  for (const [name, value] of Object.entries(changes)) {
    if (value) url.searchParams.set(name, String(value));
    else url.searchParams.delete(name);
  }
  return url;
}

const replace = (changes: Params): void => history.replaceState(null, "", urlWith(changes));

/** The search, filters, page and open record live in the address, so a view can be passed on. */
export function useUrlState(): UrlState {
  const params = Object.fromEntries(useSearchParams());
  return {
    params,
    page: Math.max(1, Math.trunc(Number(params.page)) || 1),
    filter: (changes) => replace({ ...changes, page: undefined }),
    turnTo: (page) => replace({ page: page > 1 ? page : undefined }),
    open: (id) => history.pushState(null, "", urlWith({ id })),
    close: () => replace({ id: undefined }),
  };
}
