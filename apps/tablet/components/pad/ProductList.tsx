import type { LineType, Product } from "@sales-crm/domain";
import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import {
  type ReactNode,
  memo,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { Card, List, type ListProps } from "@/components/ui";

import { CARD_GAP, CARD_PICTURE_HEIGHT } from "./layout";
import type { Pad } from "./pad";
import { ProductCard } from "./ProductCard";
import { ProductColumns, ProductRow } from "./ProductRow";
import { useGrowingList } from "./use-growing-list";

const SCREENS_AHEAD = 4;

interface ProductListProps {
  pad: Pad;
  products: readonly Product[];
  /** Names what is listed. When it changes, the list starts from the top. */
  listing: string;
  lineType: LineType;
  /** Null for the list mode. */
  columns: number | null;
  compact: boolean;
}

export const ProductList = memo(function ProductList({
  pad,
  products,
  listing,
  lineType,
  columns,
  compact,
}: ProductListProps): ReactNode {
  const list = useRef<FlashListRef<Product>>(null);
  /** The product at the top, which stays there when the mode or the columns change. */
  const place = useRef(0);
  const [reached, reachFurther] = useGrowingList(products, listing);

  useLayoutEffect(() => {
    place.current = 0;
    showTopRow(list.current);
  }, [listing]);

  const onLoad = useCallback(() => {
    if (place.current === 0) showTopRow(list.current);
  }, []);

  const notePlace = useCallback(() => {
    const first = list.current?.getFirstVisibleIndex() ?? 0;
    const inTopRow = place.current >= first && place.current < first + (columns ?? 1);
    if (!inTopRow) place.current = first;
  }, [columns]);

  const renderItem = useCallback<ListRenderItem<Product>>(
    ({ item, index }) => (
      <VisibleFirst
        product={item}
        listing={listing}
        belowTheEdge={index > (list.current?.computeVisibleIndices().endIndex ?? index)}
        draw={(product) =>
          columns ? (
            <ProductCard pad={pad} product={product} lineType={lineType} />
          ) : (
            <ProductRow pad={pad} product={product} lineType={lineType} stacked={compact} />
          )
        }
      />
    ),
    [pad, listing, lineType, columns, compact],
  );

  const flashList = (
    <PlacedList
      key={`${columns} ${compact}`}
      ref={list}
      startAt={Math.min(place.current, reached.length - 1)}
      testID="products"
      data={reached}
      onEndReached={reachFurther}
      onEndReachedThreshold={SCREENS_AHEAD}
      numColumns={columns ?? 1}
      renderItem={renderItem}
      onLoad={onLoad}
      onScroll={notePlace}
      contentContainerStyle={columns ? styles.cards : undefined}
    />
  );
  return columns ? (
    <View style={styles.grid}>{flashList}</View>
  ) : (
    <Card flush style={styles.table}>
      {!compact && <ProductColumns />}
      {flashList}
    </Card>
  );
});

/** Above a keyboard a card may not fit. Its picture then gives way, so that its plus is in reach. */
function showTopRow(list: FlashListRef<Product> | null): void {
  const row = list?.getLayout(0);
  if (!list || !row) return;
  const overhang = Math.max(0, row.height - list.getWindowSize().height);
  list.scrollToOffset({ offset: Math.min(overhang, CARD_PICTURE_HEIGHT), animated: false });
}

interface VisibleFirstProps {
  product: Product;
  listing: string;
  belowTheEdge: boolean;
  draw: (product: Product) => ReactNode;
}

/** A new search shows sooner if the cells that wait out of sight catch up after it is painted. */
function VisibleFirst({ product, listing, belowTheEdge, draw }: VisibleFirstProps): ReactNode {
  const earlierProduct = useDeferredValue(product);
  const catchingUp = useDeferredValue(listing) !== listing;
  return draw(belowTheEdge && catchingUp ? earlierProduct : product);
}

/** Reads `startAt` once: FlashList would go back to an initial index that changed under it. */
function PlacedList({ startAt, ...props }: ListProps<Product> & { startAt: number }): ReactNode {
  const [initialIndex] = useState(startAt > 0 ? startAt : undefined);
  return <List {...props} initialScrollIndex={initialIndex} />;
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -CARD_GAP / 2 },
  cards: { paddingTop: 1 },
  table: { flex: 1, borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
