import { type Customer, customerAddress } from "@sales-crm/domain";
import type { FlashListRef } from "@shopify/flash-list";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";

import { Card, EmptyState, List, Pill, Row, Skeleton } from "@/components/ui";
import { useEngine } from "@/lib/engine";

const PAGE_SIZE = 50;

interface CustomerListProps {
  query: string;
  onChoose: (customer: Customer) => void;
}

/** The customers that match, read a page at a time as the list is scrolled. */
export function CustomerList({ query, onChoose }: CustomerListProps): ReactNode {
  const engine = useEngine();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ["customers", "search", query],
    meta: { topics: ["customers"] },
    queryFn: async ({ pageParam }) => ({
      query,
      customers: await engine.customers.search(query, PAGE_SIZE, pageParam),
    }),
    initialPageParam: 0,
    getNextPageParam: (last, pages) =>
      last.customers.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const customers = useMemo(() => data?.pages.flatMap((page) => page.customers), [data]);
  const shownQuery = data?.pages[0]?.query.trim();

  const list = useRef<FlashListRef<Customer>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [shownQuery]);

  if (!customers) return <Skeleton rows={5} />;
  if (customers.length === 0) {
    return shownQuery ? (
      <EmptyState
        icon="search-outline"
        title={`No customer matches “${shownQuery}”`}
        message="Try part of the name, the code or the town."
      />
    ) : (
      <EmptyState
        icon="storefront-outline"
        title="No customers yet"
        message="Add a new customer, or ask head office to add those of your territory."
      />
    );
  }
  return (
    <Card flush style={styles.card}>
      <List
        ref={list}
        data={customers}
        keyExtractor={({ id }) => id}
        onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={2}
        renderItem={({ item, index }) => (
          <Row
            title={item.name}
            subtitle={customerAddress(item)}
            trailing={<Pill label={item.code} />}
            divided={index > 0}
            onPress={() => onChoose(item)}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
