"use client";

import { Users } from "lucide-react";
import type { ReactNode } from "react";

import { RecordsPage } from "@/components/records/RecordsPage";
import { Badge } from "@/components/ui/Badge";
import { RowTitle } from "@/components/ui/Table";
import { useOnlyTerritoryId } from "@/lib/queries";

import { LastSync } from "./LastSync";
import { TabletAddress } from "./TabletAddress";
import { roleLabels, userEditor } from "./user-editor";

export function UsersPage(): ReactNode {
  return (
    <RecordsPage
      title="Users"
      subtitle={<TabletAddress />}
      editor={userEditor}
      byTerritory
      preset={{ territoryId: useOnlyTerritoryId() ?? null }}
      empty={{ icon: Users, text: "Each rep needs a user of their own." }}
      columns={[
        { header: "User", cell: ({ name, email }) => <RowTitle detail={email}>{name}</RowTitle> },
        {
          header: "Role",
          cell: ({ role, disabled }) =>
            disabled ? (
              <Badge tone="red">Disabled</Badge>
            ) : (
              <Badge tone={role === "admin" ? "blue" : "grey"}>{roleLabels[role]}</Badge>
            ),
        },
        { header: "Territory", from: "small", cell: ({ territoryName }) => territoryName ?? "–" },
        {
          header: "Last sync",
          from: "small",
          figure: true,
          cell: ({ role, lastSyncAt }) =>
            role === "rep" || lastSyncAt ? <LastSync at={lastSyncAt} /> : "–",
        },
      ]}
    />
  );
}
