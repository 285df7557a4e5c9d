import {
  type Money,
  REPORT_ROWS,
  customerOrdersSchema,
  describeQuantity,
  formatCount,
  isNothing,
  productSalesSchema,
  sumMoney,
  weekSalesSchema,
} from "@sales-crm/domain";
import type { ReactNode } from "react";

import { Figures } from "@/components/ui/Figures";
import { type Column, TwoLines } from "@/components/ui/Table";
import { formatDay, useCompany } from "@/lib/company";

import { ReportCard, ReportTable } from "./ReportCard";
import { WeekChart } from "./WeekChart";
import { type ReportProps, useReport } from "./use-report";

const ordersColumn: Column<{ orders: number }> = {
  header: "Orders",
  figure: true,
  cell: ({ orders }) => formatCount(orders),
};

function useSalesColumn(): Column<{ total: Money }> {
  const { amount } = useCompany();
  return {
    header: "Sales",
    figure: true,
    className: "font-semibold",
    cell: ({ total }) => amount(total),
  };
}

export function SalesByWeek({ scope }: ReportProps): ReactNode {
  const { amount } = useCompany();
  const query = useReport("sales-by-week", weekSalesSchema, scope);
  const salesColumn = useSalesColumn();
  const { data } = query;
  return (
    <>
      <Figures
        className="card"
        figures={{
          "Sales before tax": data ? amount(sumMoney(data.map(({ total }) => total))) : "–",
          "Orders received": data
            ? formatCount(data.reduce((sum, { orders }) => sum + orders, 0))
            : "–",
        }}
      />
      <ReportCard title="Sales by week" subtitle="Weeks start on Monday." query={query}>
        {(weeks) => (
          <div className="grid xl:grid-cols-[1fr_22rem]">
            <div className="min-w-0 px-5 pb-4">
              <WeekChart weeks={weeks} />
            </div>
            <div>
              <ReportTable
                label="Sales by week"
                rows={weeks.toReversed()}
                columns={[
                  { header: "Week of", cell: ({ weekStart }) => formatDay(weekStart) },
                  ordersColumn,
                  salesColumn,
                ]}
              />
            </div>
          </div>
        )}
      </ReportCard>
    </>
  );
}

const quantity = (cases: number, splits: number): string =>
  isNothing({ cases, splits }) ? "–" : describeQuantity({ cases, splits });

export function SalesByProduct({ scope }: ReportProps): ReactNode {
  const query = useReport("sales-by-product", productSalesSchema, scope);
  const salesColumn = useSalesColumn();
  return (
    <ReportCard
      title="Sales by product"
      subtitle={`The top ${REPORT_ROWS}. Distribution is not charged, and is counted apart.`}
      query={query}
    >
      {(rows) => (
        <ReportTable
          label="Sales by product"
          rows={rows}
          columns={[
            {
              header: "Product",
              cell: ({ sku, name }) => <TwoLines detail={sku}>{name}</TwoLines>,
            },
            {
              header: "Sold",
              figure: true,
              from: "small",
              cell: ({ cases, splits }) => quantity(cases, splits),
            },
            {
              header: "Distribution",
              figure: true,
              from: "medium",
              cell: (row) => quantity(row.distributionCases, row.distributionSplits),
            },
            salesColumn,
          ]}
        />
      )}
    </ReportCard>
  );
}

export function OrdersPerCustomer({ scope }: ReportProps): ReactNode {
  const query = useReport("orders-per-customer", customerOrdersSchema, scope);
  const salesColumn = useSalesColumn();
  return (
    <ReportCard
      title="Orders per customer"
      subtitle={`The ${REPORT_ROWS} who order most often.`}
      query={query}
    >
      {(rows) => (
        <ReportTable
          label="Orders per customer"
          rows={rows}
          columns={[
            {
              header: "Customer",
              cell: ({ code, name }) => <TwoLines detail={code}>{name}</TwoLines>,
            },
            ordersColumn,
            salesColumn,
          ]}
        />
      )}
    </ReportCard>
  );
}
