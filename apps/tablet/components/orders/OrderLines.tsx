import type { OrderLine } from "@sales-crm/domain";
import { LINE_REFUSED, type OrderView, wasRefused } from "@sales-crm/offline";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { List, Notice } from "@/components/ui";
import { useCatalogue } from "@/lib/catalogue";
import { space, themedStyles } from "@/lib/design";
import { useMoney } from "@/lib/engine";

import { DistributionHeading } from "./DistributionHeading";
import { LineSummary } from "./LineSummary";
import { DISTRIBUTION_HEADING, inSections, rowType } from "./sections";
import { StandingCard } from "./StandingCard";

/** A sent order from top to bottom, as one list, since it may have a thousand lines. */
export function OrderLines({ order }: { order: OrderView }): ReactNode {
  const styles = useStyles();
  const money = useMoney();
  const catalogue = useCatalogue();
  const rows = useMemo(() => inSections(order.lines), [order.lines]);

  const renderLine = (line: OrderLine): ReactNode => (
    <View role="group" aria-label={`${line.name}, ${line.lineType} line`} style={styles.line}>
      <LineSummary
        showSku
        line={line}
        imageUrl={catalogue?.find(line.productId)?.imageUrl ?? null}
        money={money}
      />
      {wasRefused(line, order.outboxItem?.refusal ?? null) && <Notice message={LINE_REFUSED} />}
    </View>
  );
  return (
    <List
      tabIndex={0}
      data={rows}
      getItemType={rowType}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {item === DISTRIBUTION_HEADING ? (
            <DistributionHeading lines={order.lines} />
          ) : (
            renderLine(item)
          )}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <StandingCard order={order} />
          {order.note && <Notice tone="neutral" icon="create-outline" message={order.note} />}
        </View>
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  header: { gap: space.sm, paddingBottom: space.sm },
  row: { paddingHorizontal: space.lg },
  line: { borderBottomWidth: 1, borderBottomColor: palette.border },
}));
