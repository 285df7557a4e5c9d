import {
  type OfficeOrder,
  type OrderLine,
  countOf,
  describeQuantity,
  formatCount,
} from "@sales-crm/domain";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { Table, TwoLines } from "@/components/ui/Table";
import { useCompany } from "@/lib/company";

const isSale = ({ lineType }: OrderLine): boolean => lineType === "sale";

const quantityOf = (lines: OrderLine[]): string =>
  describeQuantity({
    cases: lines.reduce((sum, { cases }) => sum + cases, 0),
    splits: lines.reduce((sum, { splits }) => sum + splits, 0),
  });

const countOrDash = (count: number): string => (count > 0 ? formatCount(count) : "–");

export function OrderLines({ order }: { order: OfficeOrder }): ReactNode {
  const { amount } = useCompany();
  const sales = order.lines.filter(isSale);
  const distribution = order.lines.filter((line) => !isSale(line));

  return (
    <div className="border-t border-line">
      <Table
        label="Lines"
        rows={[...sales, ...distribution]}
        columns={[
          {
            header: "Product",
            cell: (line) => (
              <TwoLines
                detail={`${line.sku} · case of ${formatCount(line.caseSize)}${isSale(line) ? "" : " · Distribution"}`}
              >
                {line.name}
              </TwoLines>
            ),
          },
          { header: "Cases", figure: true, cell: ({ cases }) => countOrDash(cases) },
          { header: "Splits", figure: true, cell: ({ splits }) => countOrDash(splits) },
          {
            header: "Case price",
            figure: true,
            from: "small",
            cell: (line) => (isSale(line) ? amount(line.casePrice) : "–"),
          },
          {
            header: "Unit price",
            figure: true,
            from: "small",
            cell: (line) => (isSale(line) ? amount(line.unitPrice) : "–"),
          },
          {
            header: "Total",
            figure: true,
            className: "font-semibold",
            cell: (line) =>
              isSale(line) ? amount(line.lineTotal) : <Badge tone="green">No charge</Badge>,
          },
        ]}
      />
      <div className="flex break-inside-avoid items-center justify-between gap-4 border-t border-line px-5 py-4">
        <div className="text-caption text-muted">
          <p>
            {countOf(order.lines.length, "line")}
            {sales.length > 0 && ` · ${quantityOf(sales)} sold`}
          </p>
          {distribution.length > 0 && <p>{quantityOf(distribution)} for distribution</p>}
        </div>
        <p className="text-right">
          <span className="block text-caption text-muted">Total before tax</span>
          <strong className="text-2xl font-bold tracking-tight tabular-nums">
            {amount(order.total)}
          </strong>
        </p>
      </div>
    </div>
  );
}
