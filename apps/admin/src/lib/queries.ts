import { type Page, pageOf } from "@sales-crm/domain";
import { type UseQueryResult, keepPreviousData, useQuery } from "@tanstack/react-query";

import { type Params, get } from "./api";
import { type Identified, type Resource, territories } from "./resources";

export const PAGE_SIZE = 50;

/** For what tablets change while the page is open. */
export const LIVE = { refetchInterval: 5_000 };

interface ListOptions {
  refetchInterval?: number;
  enabled?: boolean;
}

export function useList<Item extends Identified>(
  resource: Resource<Item>,
  params: Params,
  options?: ListOptions,
): UseQueryResult<Page<Item>> {
  return useQuery({
    queryKey: [resource.path, params],
    queryFn: () => get(resource.path, pageOf(resource.schema), { pageSize: PAGE_SIZE, ...params }),
    placeholderData: keepPreviousData,
    ...options,
  });
}

export function useCount<Item extends Identified>(
  resource: Resource<Item>,
  params?: Params,
  options?: ListOptions,
): number | undefined {
  return useList(resource, { ...params, pageSize: 1 }, options).data?.total;
}

export function useRecord<Item>(
  { path, schema }: Pick<Resource<Item & Identified>, "path" | "schema">,
  id: string | undefined,
): UseQueryResult<Item> {
  return useQuery({
    queryKey: [path, id],
    queryFn: () => get(`${path}/${encodeURIComponent(id ?? "")}`, schema),
    enabled: id !== undefined,
    // A form must never start from a copy that was read earlier.
    gcTime: 0,
  });
}

/** With a single territory there is nothing to choose, so forms start with it. */
export function useOnlyTerritoryId(): string | undefined {
  const { data } = useList(territories, { pageSize: 1 });
  return data?.total === 1 ? data.items[0]?.id : undefined;
}
