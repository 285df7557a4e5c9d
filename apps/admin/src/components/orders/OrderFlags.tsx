import { type OfficeOrder, type OrderFlag, formatCount } from "@sales-crm/domain";
import { TriangleAlert } from "lucide-react";
import type { ReactNode } from "react";

import { Table, TwoLines } from "@/components/ui/Table";
import { useCompany } from "@/lib/company";

/** What was noticed when the order arrived. The order itself stands as it was quoted. */
export function OrderFlags({ order }: { order: OfficeOrder }): ReactNode {
  const { amount } = useCompany();
  const aboutOrder = order.flags.filter(({ quoted }) => !quoted);
  // A line whose price and case size both differ has two flags, and one row.
  const aboutLines = order.lines.flatMap((line) => {
    const flag = order.flags.find(({ lineId, quoted }) => quoted && lineId === line.id);
    return flag ? [{ line, flag }] : [];
  });

  const terms = (given: OrderFlag["quoted"]): ReactNode =>
    given && (
      <TwoLines detail={`${amount(given.unitPrice)} each`}>
        {amount(given.casePrice)}{" "}
        <span className="font-normal @max-lg:block">for {formatCount(given.caseSize)}</span>
      </TwoLines>
    );

  return (
    <section
      aria-label="Flags"
      className="break-inside-avoid rounded-2xl border border-amber/30 bg-amber-tint/60"
    >
      <div className="space-y-1 px-4 py-3 sm:px-5">
        <h3 className="flex items-center gap-2 font-bold text-amber">
          <TriangleAlert className="size-4" />
          {order.status === "sent" ? "Check before you confirm" : "Flagged on arrival"}
        </h3>
        {aboutOrder.map(({ message }, index) => (
          <p key={index}>{message}</p>
        ))}
        {aboutLines.length > 0 && (
          <p>
            The rep quoted terms that differed from your list when the order arrived. The order
            keeps the quoted ones.
          </p>
        )}
      </div>
      {aboutLines.length > 0 && (
        <Table
          label="Quoted and list prices"
          rows={aboutLines}
          columns={[
            {
              header: "Product",
              cell: ({ line }) => <TwoLines detail={line.sku}>{line.name}</TwoLines>,
            },
            { header: "Quoted", figure: true, cell: ({ flag }) => terms(flag.quoted) },
            { header: "List", figure: true, cell: ({ flag }) => terms(flag.list) },
            {
              header: "At list price",
              figure: true,
              from: "small",
              className: "font-semibold",
              cell: ({ flag: { difference } }) =>
                difference ? `${difference > 0 ? "+" : ""}${amount(difference)}` : "–",
            },
          ]}
        />
      )}
    </section>
  );
}
