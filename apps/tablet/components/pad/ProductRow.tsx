import { type Quantity, countOf, formatCount } from "@sales-crm/domain";
import { type ReactNode, memo } from "react";
import { View } from "react-native";

import { NO_CHARGE, describeTerms } from "@/components/orders/wording";
import { Text, Touchable } from "@/components/ui";
import { TOUCH_TARGET, space, themedStyles } from "@/lib/design";

import { LastQuantity, OtherLine } from "./CellBadges";
import { Stepper } from "./Stepper";
import { type ProductCellProps, useProductLine } from "./use-product-line";
import { otherLineLabel, packSize } from "./wording";

interface ProductRowProps extends ProductCellProps {
  /** Too narrow for columns: the steppers go below the name. */
  stacked: boolean;
}

export const ProductRow = memo(function ProductRow(props: ProductRowProps): ReactNode {
  const { pad, product, lineType, stacked } = props;
  const styles = useStyles();
  const cell = useProductLine(props);
  const { line, terms, quantity } = cell;
  const onSale = lineType === "sale";
  const hasSplits = terms.caseSize > 1;
  const detail = stacked && onSale ? describeTerms(terms, pad.money) : packSize(terms.caseSize);

  const stepper = (unit: keyof Quantity, one: "case" | "split"): ReactNode => (
    <Stepper
      productName={cell.spokenName}
      unit={one}
      count={quantity[unit]}
      figure={stacked ? countOf(quantity[unit], one) : formatCount(quantity[unit])}
      active={quantity[unit] > 0}
      tone={cell.tone}
      onStep={cell.step(unit)}
      onType={cell.type(unit)}
      style={pad.cramped ? styles.fullWidth : styles.half}
    />
  );
  const steppers = (
    <View style={[styles.steppers, stacked && styles.stackedSteppers]}>
      {stepper("cases", "case")}
      {hasSplits || quantity.splits > 0 ? stepper("splits", "split") : <View style={styles.half} />}
    </View>
  );
  return (
    <View
      role="group"
      aria-label={`${product.name}, ${product.sku}`}
      style={[styles.row, stacked && styles.stacked, line && styles.ordered]}
    >
      <Touchable
        aria-label={`Show ${product.name}, ${product.sku} · ${detail} ${cell.otherLine ? otherLineLabel(cell.otherLine) : ""}`.trim()}
        onPress={() => pad.showProduct(product)}
        style={pad.cramped ? styles.fullWidth : styles.product}
      >
        <Text variant="strong" style={styles.name}>
          {product.name}
        </Text>
        <View style={styles.detail}>
          <Text variant="caption" tone="secondary" style={styles.shrinks}>
            {`${product.sku} · ${detail}`}
          </Text>
          {cell.otherLine && <OtherLine line={cell.otherLine} />}
        </View>
      </Touchable>
      {!stacked && (
        <View style={styles.prices}>
          <Text variant="strong" tone={onSale ? "text" : "green"} style={styles.name}>
            {onSale ? pad.money(terms.casePrice) : NO_CHARGE}
          </Text>
          {onSale && hasSplits && (
            <Text variant="caption" tone="secondary">
              {pad.money(terms.unitPrice)}
            </Text>
          )}
        </View>
      )}
      {!stacked && steppers}
      <View style={styles.total}>
        {line ? (
          <Text variant="strong" tone={onSale ? "text" : "green"} style={styles.name}>
            {onSale ? pad.money(line.lineTotal) : NO_CHARGE}
          </Text>
        ) : (
          cell.lastQuantity && (
            <LastQuantity
              productName={cell.spokenName}
              quantity={cell.lastQuantity}
              onPress={cell.takeLastQuantity}
            />
          )
        )}
      </View>
      {stacked && steppers}
    </View>
  );
});

export function ProductColumns(): ReactNode {
  const styles = useStyles();
  const heading = (label: string): ReactNode => (
    <Text variant="overline" tone="secondary">
      {label}
    </Text>
  );
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      <View style={styles.half}>{heading("Product")}</View>
      {heading("Case · each")}
      <View style={styles.steppers}>
        <View style={styles.centred}>{heading("Cases")}</View>
        <View style={styles.centred}>{heading("Splits")}</View>
      </View>
      <View style={styles.total}>{heading("Total")}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  stacked: { flexWrap: "wrap", rowGap: space.xs, paddingHorizontal: space.sm, paddingBottom: 10 },
  ordered: { backgroundColor: `${palette.blue.fill}0a` },
  headings: { paddingVertical: 9 },
  product: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: "center" },
  name: { fontSize: 14, lineHeight: 19 },
  detail: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  shrinks: { flexShrink: 1 },
  prices: { alignItems: "flex-end" },
  steppers: { width: 276, flexDirection: "row", gap: space.sm },
  stackedSteppers: { width: "100%", flexWrap: "wrap", gap: 6 },
  fullWidth: { width: "100%" },
  half: { flex: 1 },
  centred: { flex: 1, alignItems: "center" },
  total: { minWidth: 100, alignItems: "flex-end" },
}));
