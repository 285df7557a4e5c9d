import { type WeekSales, ZERO, money, shiftDay } from "@sales-crm/domain";
import type { ReactNode } from "react";
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from "recharts";

import { formatDay, useCompany } from "@/lib/company";

const AXIS = {
  tickLine: false,
  axisLine: false,
  tick: { fill: "var(--color-muted)", fontSize: 12 },
};

/** A week without orders is a gap in the chart, not a week left out. */
function withQuietWeeks(weeks: WeekSales[]): WeekSales[] {
  return weeks.flatMap((week, index) => {
    const run = [week];
    const next = weeks[index + 1]?.weekStart ?? "";
    for (let day = shiftDay(week.weekStart, 7); day < next; day = shiftDay(day, 7)) {
      run.push({ weekStart: day, orders: 0, total: ZERO });
    }
    return run;
  });
}

export function WeekChart({ weeks }: { weeks: WeekSales[] }): ReactNode {
  const { amount } = useCompany();
  return (
    <BarChart
      responsive
      data={withQuietWeeks(weeks)}
      title="Sales by week"
      className="h-72 w-full"
      margin={{ top: 12, right: 4 }}
    >
      <CartesianGrid vertical={false} stroke="var(--color-line)" />
      <XAxis
        {...AXIS}
        dataKey="weekStart"
        minTickGap={16}
        tickFormatter={(day) => formatDay(day).slice(0, -5)}
      />
      <YAxis
        {...AXIS}
        width="auto"
        allowDecimals={false}
        tickFormatter={(total) => amount(money(total)).replace(/\.00$/, "")}
      />
      <Tooltip
        cursor={{ fill: "var(--color-quiet)" }}
        contentStyle={{
          background: "var(--color-card)",
          borderColor: "var(--color-line)",
          borderRadius: 12,
        }}
        itemStyle={{ color: "var(--color-ink)", fontWeight: 600 }}
        separator=": "
        labelFormatter={(day) => `Week of ${formatDay(String(day))}`}
        formatter={(total) => amount(money(Number(total)))}
      />
      <Bar
        dataKey="total"
        name="Sales"
        fill="var(--color-brand)"
        radius={[6, 6, 0, 0]}
        maxBarSize={48}
        isAnimationActive={false}
      />
    </BarChart>
  );
}
