import {
  type CustomerOrders,
  type ProductSales,
  describeQuantity,
  formatCount,
  isNothing,
} from "@sales-crm/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RankedBar } from "@/components/charts/RankedBar";
import { Text } from "@/components/ui";
import { ListCard } from "@/components/ui/ListCard";
import { space } from "@/lib/design";
import { useMoney } from "@/lib/engine";

function quantities(product: ProductSales): string {
  const placed = { cases: product.distributionCases, splits: product.distributionSplits };
  return [
    product.sku,
    !isNothing(product) && `${describeQuantity(product)} sold`,
    !isNothing(placed) && `${describeQuantity(placed)} distribution`,
  ]
    .filter(Boolean)
    .join(" · ");
}

export function ProductRanking({ products }: { products: ProductSales[] }): ReactNode {
  const money = useMoney();
  return (
    <ListCard
      title="Sales by product"
      items={products}
      empty="No products sold in these weeks."
      head={<Axes names="Product" figures="Sales" />}
    >
      {(product) => (
        <View key={product.productId} style={styles.inset}>
          <RankedBar
            name={product.name}
            detail={quantities(product)}
            figure={money(product.total)}
            value={product.total}
            largest={products[0]!.total}
          />
        </View>
      )}
    </ListCard>
  );
}

export function CustomerRanking({ customers }: { customers: CustomerOrders[] }): ReactNode {
  const money = useMoney();
  return (
    <ListCard
      title="Orders per customer"
      items={customers}
      empty="No customer has ordered in these weeks."
      head={<Axes names="Customer" figures="Orders" />}
    >
      {(customer) => (
        <View key={customer.customerId} style={styles.inset}>
          <RankedBar
            name={customer.name}
            detail={`${customer.code} · ${money(customer.total)}`}
            figure={formatCount(customer.orders)}
            value={customer.orders}
            largest={customers[0]!.orders}
          />
        </View>
      )}
    </ListCard>
  );
}

function Axes({ names, figures }: { names: string; figures: string }): ReactNode {
  return (
    <View style={[styles.inset, styles.axes]}>
      {[names, figures].map((label) => (
        <Text key={label} variant="overline" tone="secondary">
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
  axes: { flexDirection: "row", justifyContent: "space-between", paddingBottom: space.sm },
});
