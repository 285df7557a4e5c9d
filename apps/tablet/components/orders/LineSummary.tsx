import type { Money, OrderLine } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ProductPicture } from "@/components/pictures/ProductPicture";
import { Pill, Text } from "@/components/ui";
import { space, useIsCramped } from "@/lib/design";

import { NO_CHARGE, lineDetail, withSizeUnbroken } from "./wording";

interface LineSummaryProps {
  line: OrderLine;
  imageUrl: string | null;
  showSku: boolean;
  money: (amount: Money) => string;
}

/** A line as it reads in a draft and in a sent order. */
export function LineSummary({ line, imageUrl, showSku, money }: LineSummaryProps): ReactNode {
  const cramped = useIsCramped();
  return (
    <View style={cramped ? styles.stacked : styles.line}>
      {!cramped && <ProductPicture imageUrl={imageUrl} size="thumbnail" style={styles.picture} />}
      <View style={!cramped && styles.words}>
        <Text variant="strong" style={styles.name}>
          {withSizeUnbroken(line.name)}
        </Text>
        <Text variant="caption" tone="secondary">
          {lineDetail(line, showSku, money)}
        </Text>
      </View>
      {line.lineType === "sale" ? (
        <Text variant="strong">{money(line.lineTotal)}</Text>
      ) : (
        <Pill label={NO_CHARGE} tone="green" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: space.sm },
  stacked: { paddingVertical: space.sm },
  picture: { width: 42, height: 42 },
  words: { flex: 1 },
  name: { fontSize: 14, lineHeight: 19 },
});
