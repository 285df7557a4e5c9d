import type { ReactNode } from "react";

import { Picker } from "@/components/ui/Picker";
import { territories } from "@/lib/resources";
import { useUrlState } from "@/lib/url-state";

export function TerritoryFilter(): ReactNode {
  const { params, filter } = useUrlState();
  return (
    <Picker
      label="Territory"
      placeholder="All territories"
      resource={territories}
      value={params.territoryId}
      onChange={(territoryId) => filter({ territoryId })}
    />
  );
}
