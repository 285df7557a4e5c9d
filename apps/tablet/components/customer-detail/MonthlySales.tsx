import type { MonthSales } from "@sales-crm/offline";
import type { ReactNode } from "react";

import { SalesChart } from "@/components/charts/SalesChart";
import { formatDay } from "@/lib/dates";

export function MonthlySales({ months }: { months: MonthSales[] }): ReactNode {
  return (
    <SalesChart
      title="Sales over 12 months"
      periodAxis="Month"
      empty="Head office has received no orders from this customer in the last 12 months."
      periods={months.map(({ monthStart, ...sales }) => ({
        ...sales,
        label: formatDay(monthStart, "MMM"),
        name: formatDay(monthStart, "MMMM yyyy"),
      }))}
    />
  );
}
