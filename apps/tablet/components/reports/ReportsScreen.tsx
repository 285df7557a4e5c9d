import type { Engine, Period, Topic } from "@sales-crm/offline";
import type { ReactNode } from "react";

import { SalesChart } from "@/components/charts/SalesChart";
import { Header, Screen, Skeleton, Text } from "@/components/ui";
import { Columns } from "@/components/ui/Columns";
import { formatDay, useToday } from "@/lib/dates";
import { useScreenQuery } from "@/lib/screen-query";

import { CustomerRanking, ProductRanking } from "./Rankings";
import { SurveyResults } from "./SurveyResults";

const WEEKS = 12;
const TOPICS: Topic[] = [
  "orders",
  "customers",
  "products",
  "surveys",
  "surveyResponses",
  "settings",
];

async function readReports({ reports }: Engine) {
  const period = await reports.lastWeeks(WEEKS);
  const [weeks, customers, surveys] = await Promise.all([
    reports.salesByWeek(period),
    reports.ordersPerCustomer(period),
    reports.surveyResults(period),
  ]);
  return { period, weeks, customers, surveys };
}

const describePeriod = ({ from, to }: Period): string =>
  `${formatDay(from, "d MMM yyyy")} to ${formatDay(to, "d MMM yyyy")}`;

export function ReportsScreen(): ReactNode {
  const today = useToday();
  const report = useScreenQuery(["reports", today], TOPICS, readReports);
  // Apart from the rest, since once a week it has to add up every line again.
  const products = useScreenQuery(["product report", today], TOPICS, async ({ reports }) =>
    reports.salesByProduct(await reports.lastWeeks(WEEKS)),
  );
  const subtitle = `Last ${WEEKS} weeks${report ? ` · ${describePeriod(report.period)}` : ""}`;
  return (
    <Screen width="full" header={<Header title="Reports" subtitle={subtitle} />}>
      {report ? (
        <>
          <SalesChart
            title="Sales by week"
            periodAxis="Week starting"
            empty="No sales in these weeks. An order counts once head office has received it."
            periods={report.weeks.map(({ weekStart, ...sales }) => ({
              ...sales,
              label: formatDay(weekStart, "d MMM"),
              name: `Week of ${formatDay(weekStart, "d MMMM")}`,
            }))}
          />
          <Columns>
            {products ? <ProductRanking products={products} /> : <Skeleton rows={5} />}
            <CustomerRanking customers={report.customers} />
          </Columns>
          <SurveyResults surveys={report.surveys} />
          <Text variant="caption" tone="secondary">
            Sales count the orders that head office has received, without tax. Distribution is
            placed at no charge.
          </Text>
        </>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
