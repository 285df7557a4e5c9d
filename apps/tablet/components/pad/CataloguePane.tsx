import type { LineType } from "@sales-crm/domain";
import { type ReactNode, memo, useCallback, useRef, useState } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import { Button, EmptyState, SearchField, type Segment, SegmentedControl } from "@/components/ui";
import { space } from "@/lib/design";
import { usePreference } from "@/stores/preferences";

import type { Pad } from "./pad";
import { ProductList } from "./ProductList";
import { ShelfChips } from "./ShelfChips";
import { type Shelf, useListedProducts, usualProducts } from "./shelves";
import { NO_PRODUCTS } from "./wording";

const LINE_TYPES: Segment<LineType>[] = [
  { value: "sale", label: "Sale" },
  { value: "distribution", label: "Distribution", tone: "green" },
];

const MODES: Segment<"grid" | "list">[] = [
  { value: "grid", label: "Grid", icon: "grid-outline" },
  { value: "list", label: "List", icon: "list-outline" },
];

interface CataloguePaneProps {
  pad: Pad;
  columns: number;
  compact: boolean;
}

/** The half of the pad in which products are found and added. */
export const CataloguePane = memo(function CataloguePane({
  pad,
  columns,
  compact,
}: CataloguePaneProps): ReactNode {
  const searchField = useRef<TextInput>(null);
  const [mode, setMode] = usePreference("padMode");
  const [lineType, setLineType] = useState<LineType>("sale");
  const [shelf, setShelf] = useState<Shelf>(() => (usualProducts(pad).length ? "usual" : "all"));
  const [typed, setTyped] = useState("");
  // Not deferred: FlashList changes its own state while rendering, and crashes if React abandons that.
  const search = typed.trim();
  const products = useListedProducts(pad, shelf, search);

  const choose = useCallback((chosen: Shelf) => {
    setShelf(chosen);
    setTyped("");
  }, []);

  function enterSearch(): void {
    const product = pad.catalogue.identify(typed);
    if (!product) return;
    pad.openKeypad({
      line: pad.store.lineFor(product, lineType),
      onClosed: () => {
        setTyped("");
        searchField.current?.focus();
      },
    });
  }

  if (pad.catalogue.products.length === 0) {
    return <EmptyState icon="cube-outline" title={NO_PRODUCTS} />;
  }
  const lineTypes = (
    <SegmentedControl
      label="Line type"
      segments={LINE_TYPES}
      value={lineType}
      onChange={setLineType}
    />
  );
  const showAll = (
    <Button variant="tinted" label="Show all products" onPress={() => choose("all")} />
  );
  return (
    <View style={styles.pane}>
      <View style={styles.tools}>
        <SearchField
          ref={searchField}
          label="Search products"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={enterSearch}
          submitBehavior="submit"
          blurOnSubmit={false}
          style={styles.search}
        />
        {!compact && lineTypes}
        <SegmentedControl
          label="View"
          segments={MODES}
          value={mode}
          onChange={setMode}
          iconsOnly={compact}
        />
      </View>
      {compact && <View style={styles.secondRow}>{lineTypes}</View>}
      <ShelfChips pad={pad} chosen={search === "" ? shelf : null} onChoose={choose} />
      {products.length > 0 ? (
        <ProductList
          pad={pad}
          products={products}
          listing={search === "" ? shelf : `search:${search}`}
          lineType={lineType}
          columns={mode === "grid" ? columns : null}
          compact={compact}
        />
      ) : search === "" ? (
        <EmptyState icon="basket-outline" title="Nothing here yet" action={showAll} />
      ) : (
        <EmptyState
          icon="search-outline"
          title={`No product matches “${search}”`}
          message="Try part of a name, a SKU or a category."
          action={showAll}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1, gap: 6 },
  tools: { flexDirection: "row", gap: space.sm },
  search: { flex: 1 },
  secondRow: { marginTop: 2 },
});
