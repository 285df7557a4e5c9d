"use client";

import { customerAddress, dayInZone } from "@sales-crm/domain";
import { FileUp, Store } from "lucide-react";
import type { ReactNode } from "react";

import { RecordsPage } from "@/components/records/RecordsPage";
import { ButtonLink } from "@/components/ui/Button";
import { RowTitle } from "@/components/ui/Table";
import { formatDay, useCompany } from "@/lib/company";
import { useOnlyTerritoryId } from "@/lib/queries";

import { customerEditor } from "./customer-editor";

const IMPORT = "/customers/import/";

export function CustomersPage(): ReactNode {
  const { timeZone } = useCompany().settings;
  return (
    <RecordsPage
      title="Customers"
      subtitle="The shops that your reps call on."
      editor={customerEditor}
      byTerritory
      preset={{ territoryId: useOnlyTerritoryId() ?? null }}
      actions={
        <ButtonLink href={IMPORT} icon={FileUp}>
          Import
        </ButtonLink>
      }
      empty={{
        icon: Store,
        text: "Bring them in from a spreadsheet, or add them one at a time. Reps can add their own too.",
        action: (
          <ButtonLink href={IMPORT} look="tinted">
            Import customers
          </ButtonLink>
        ),
      }}
      columns={[
        { header: "Customer", cell: ({ name, code }) => <RowTitle detail={code}>{name}</RowTitle> },
        { header: "Address", from: "medium", className: "wrap-anywhere", cell: customerAddress },
        { header: "Territory", cell: ({ territoryName }) => territoryName },
        {
          header: "Last visit",
          from: "large",
          figure: true,
          cell: ({ lastVisitAt }) =>
            lastVisitAt ? formatDay(dayInZone(lastVisitAt, timeZone)) : "–",
        },
      ]}
    />
  );
}
