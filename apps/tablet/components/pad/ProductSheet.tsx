import type { Product } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { describeTerms } from "@/components/orders/wording";
import { ProductPicture } from "@/components/pictures/ProductPicture";
import { Sheet, Text } from "@/components/ui";

import type { Pad } from "./pad";

interface ProductSheetProps {
  pad: Pad;
  product: Product;
  onClose: () => void;
}

/** The picture, large enough to show to the buyer. */
export function ProductSheet({ pad, product, onClose }: ProductSheetProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Sheet
      title={product.name}
      subtitle={[product.sku, product.category].filter(Boolean).join(" · ")}
      maxWidth={600}
      onClose={onClose}
    >
      <ProductPicture
        imageUrl={product.imageUrl}
        size="slide"
        style={{ height: height * (product.imageUrl ? 0.5 : 0.2) }}
      />
      <Text variant="section">{describeTerms(product, pad.money)}</Text>
      {product.description !== "" && <Text tone="secondary">{product.description}</Text>}
    </Sheet>
  );
}
