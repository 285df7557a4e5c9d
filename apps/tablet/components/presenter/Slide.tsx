import type { Money, Product } from "@sales-crm/domain";
import { type ReactNode, memo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { withSizeUnbroken } from "@/components/orders/wording";
import { packSize } from "@/components/pad/wording";
import { ProductPicture } from "@/components/pictures/ProductPicture";
import { Card, Text } from "@/components/ui";
import { radius, space } from "@/lib/design";
import { type DraftStore, useLine } from "@/stores/draft";

interface SlideProps {
  store: DraftStore;
  product: Product;
  money: (amount: Money) => string;
  /** The words go beside the picture rather than below it. */
  wide: boolean;
}

export const Slide = memo(function Slide({ store, product, money, wide }: SlideProps): ReactNode {
  const terms = useLine(store, product.id, "sale") ?? product;
  return (
    <Card style={[styles.slide, wide && styles.wide]}>
      <ProductPicture imageUrl={product.imageUrl} size="slide" style={styles.picture} />
      <View style={wide ? styles.beside : styles.below}>
        <ScrollView contentContainerStyle={styles.words}>
          <Text variant="overline" tone="blue">
            {[product.category, product.sku].filter(Boolean).join(" · ")}
          </Text>
          <Text role="heading" aria-level={2} variant="page" style={wide && styles.large}>
            {withSizeUnbroken(product.name)}
          </Text>
          {product.description !== "" && (
            <Text tone="secondary" style={styles.prose}>
              {product.description}
            </Text>
          )}
          <View style={styles.prices}>
            <Text variant="page" style={wide && styles.large}>
              {money(terms.casePrice)}
            </Text>
            <Text tone="secondary" style={styles.prose}>
              {packSize(terms.caseSize)}
              {terms.caseSize > 1 && ` · ${money(terms.unitPrice)} each`}
            </Text>
          </View>
        </ScrollView>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  slide: { flex: 1, marginHorizontal: space.lg, gap: space.lg, borderRadius: radius.sheet },
  wide: { flexDirection: "row", gap: space.xxxl, padding: space.xxl },
  picture: { flex: 1.2 },
  beside: { flex: 1 },
  below: { maxHeight: "60%" },
  words: { flexGrow: 1, justifyContent: "center", gap: space.sm },
  large: { fontSize: 36, lineHeight: 44 },
  prose: { fontSize: 17, lineHeight: 26 },
  prices: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: space.md,
    marginTop: space.sm,
  },
});
