import { type Money, countOf, sumMoney } from "@sales-crm/domain";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Text } from "@/components/ui";
import { useMoney, useSettings } from "@/lib/engine";

import { ColumnChart } from "./ColumnChart";

interface PeriodSales {
  /** Under its bar: "Jan". */
  label: string;
  /** In full: "January 2027". */
  name: string;
  orders: number;
  total: Money;
}

interface SalesChartProps {
  title: string;
  periodAxis: string;
  empty: string;
  periods: PeriodSales[];
}

/** 250000 minor units as "2.5k". Ticks are round, so nothing is lost. */
function shortAmount(minorUnits: number): string {
  const amount = minorUnits / 100;
  if (amount >= 1e6) return `${amount / 1e6}m`;
  return amount >= 1e3 ? `${amount / 1e3}k` : String(amount);
}

/** The whole span's sales, or those of the bar that was tapped, above a bar for each period. */
export function SalesChart({ title, periodAxis, empty, periods }: SalesChartProps): ReactNode {
  const money = useMoney();
  const { currency } = useSettings();
  const [chosen, setChosen] = useState<number | null>(null);
  const whole = {
    name: "In all",
    orders: periods.reduce((sum, { orders }) => sum + orders, 0),
    total: sumMoney(periods.map(({ total }) => total)),
  };
  const shown = (chosen !== null && periods[chosen]) || whole;
  return (
    <Card role="region" aria-label={title} title={title}>
      {whole.orders === 0 ? (
        <Text tone="secondary">{empty}</Text>
      ) : (
        <>
          <View style={styles.figure}>
            <Text variant="title">{money(shown.total)}</Text>
            <Text variant="caption" tone="secondary">
              {shown.name} · {countOf(shown.orders, "order")}
            </Text>
          </View>
          <ColumnChart
            valueAxis={`Sales (${currency})`}
            labelAxis={periodAxis}
            formatTick={shortAmount}
            chosen={chosen}
            onChoose={setChosen}
            columns={periods.map(({ label, name, orders, total }) => ({
              label,
              value: total,
              description: `${name}: ${money(total)}, ${countOf(orders, "order")}`,
            }))}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 10 },
});
