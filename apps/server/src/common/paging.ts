import type { ListQuery, Page } from "@sales-crm/domain";

interface Pageable<Item> {
  limit(count: number): { offset(count: number): PromiseLike<Item[]> };
}

/** One page of an ordered query, beside the count of all its rows. */
export async function paged<Item>(
  query: Pageable<Item>,
  count: PromiseLike<number>,
  { page, pageSize }: ListQuery,
): Promise<Page<Item>> {
  const [items, total] = await Promise.all([
    query.limit(pageSize).offset((page - 1) * pageSize),
    count,
  ]);
  return { items, total };
}
