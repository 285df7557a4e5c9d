"use client";

import { Map } from "lucide-react";
import type { ReactNode } from "react";

import { RecordsPage } from "@/components/records/RecordsPage";
import { RowTitle } from "@/components/ui/Table";

import { territoryEditor } from "./territory-editor";

export function TerritoriesPage(): ReactNode {
  return (
    <RecordsPage
      title="Territories"
      subtitle="A rep's tablet holds the customers of their territory."
      editor={territoryEditor}
      empty={{
        icon: Map,
        text: "Every customer and every rep belongs to one. A small company needs only one.",
      }}
      columns={[{ header: "Territory", cell: ({ name }) => <RowTitle>{name}</RowTitle> }]}
    />
  );
}
