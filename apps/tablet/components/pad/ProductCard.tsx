import { type ReactNode, memo } from "react";
import { View } from "react-native";

import { NO_CHARGE, withSizeUnbroken } from "@/components/orders/wording";
import { ProductPicture } from "@/components/pictures/ProductPicture";
import { Text, Touchable } from "@/components/ui";
import { TOUCH_TARGET, radius, space, themedStyles, usePalette } from "@/lib/design";

import { LastQuantity, OtherLine } from "./CellBadges";
import { CARD_GAP, CARD_PICTURE_HEIGHT } from "./layout";
import { Stepper } from "./Stepper";
import { type ProductCellProps, useProductLine } from "./use-product-line";
import { packSize, shortQuantity } from "./wording";

export const ProductCard = memo(function ProductCard(props: ProductCellProps): ReactNode {
  const { pad, product, lineType } = props;
  const styles = useStyles();
  const palette = usePalette();
  const cell = useProductLine(props);
  const { line, terms, tone } = cell;
  const onSale = lineType === "sale";
  const each = onSale && terms.caseSize > 1 ? `${pad.money(terms.unitPrice)} each · ` : "";
  return (
    <View
      role="group"
      aria-label={`${product.name}, ${product.sku}`}
      style={[styles.card, line && { borderColor: palette[tone].fill }]}
    >
      <Touchable aria-label={`Show ${cell.spokenName}`} onPress={() => pad.showProduct(product)}>
        <ProductPicture imageUrl={product.imageUrl} size="thumbnail" style={styles.picture} />
      </Touchable>
      {cell.lastQuantity && (
        <LastQuantity
          productName={cell.spokenName}
          quantity={cell.lastQuantity}
          onPress={cell.takeLastQuantity}
          style={styles.last}
        />
      )}
      {cell.otherLine && (
        <View style={styles.other}>
          <OtherLine line={cell.otherLine} />
        </View>
      )}
      <Text variant="strong" numberOfLines={pad.cramped ? undefined : 3} style={styles.name}>
        {withSizeUnbroken(product.name)}
      </Text>
      <Text variant="caption" tone="secondary">
        <Text variant="section" tone={onSale ? "text" : "green"} style={styles.price}>
          {onSale ? pad.money(terms.casePrice) : NO_CHARGE}
        </Text>
        {` ${packSize(terms.caseSize)}\n${each}${product.sku}`}
      </Text>
      <Stepper
        productName={cell.spokenName}
        unit="case"
        count={cell.quantity.cases}
        figure={shortQuantity(cell.quantity)}
        active={line !== undefined}
        tone={tone}
        onStep={cell.step("cases")}
        onType={cell.type()}
        style={styles.stepper}
      />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  card: {
    flexGrow: 1,
    marginHorizontal: CARD_GAP / 2,
    marginBottom: CARD_GAP,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
    boxShadow: `0 0 0 1px ${palette.border}`,
  },
  picture: { height: CARD_PICTURE_HEIGHT },
  // At the picture's foot, since its top gives way to a keyboard.
  last: {
    position: "absolute",
    top: CARD_PICTURE_HEIGHT + 2 * space.sm - TOUCH_TARGET,
    left: 0,
    maxWidth: "100%",
    paddingHorizontal: space.md,
  },
  other: { position: "absolute", top: space.md, right: space.md, pointerEvents: "none" },
  name: { flexGrow: 1, minHeight: 36, marginTop: 6, fontSize: 14, lineHeight: 18 },
  price: { fontSize: 15, lineHeight: 18 },
  stepper: { marginTop: 6 },
}));
