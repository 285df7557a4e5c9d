import type { ReactNode } from "react";

import { DayFilter } from "@/components/ui/DayFilter";
import { Picker } from "@/components/ui/Picker";
import { SearchField } from "@/components/ui/SearchField";
import { Segments } from "@/components/ui/Segments";
import { customers, users } from "@/lib/resources";
import { useUrlState } from "@/lib/url-state";

const STATUSES = { "": "All", sent: "To confirm", accepted: "Confirmed" };

export function OrderFilters(): ReactNode {
  const { params, filter } = useUrlState();
  return (
    <div role="search" className="space-y-2 *:flex *:flex-wrap *:gap-2">
      <div>
        <Segments
          label="Status"
          options={STATUSES}
          value={params.status ?? ""}
          onChange={(status) => filter({ status })}
        />
        <SearchField
          label="Search orders"
          placeholder="Search by reference or customer"
          value={params.search}
          onChange={(search) => filter({ search })}
        />
      </div>
      <div>
        <Picker
          label="Rep"
          placeholder="All reps"
          resource={users}
          params={{ role: "rep" }}
          value={params.userId}
          onChange={(userId) => filter({ userId })}
        />
        <Picker
          label="Customer"
          placeholder="All customers"
          resource={customers}
          value={params.customerId}
          onChange={(customerId) => filter({ customerId })}
        />
        <DayFilter label="From" value={params.from} onChange={(from) => filter({ from })} />
        <DayFilter label="To" value={params.to} onChange={(to) => filter({ to })} />
      </div>
    </div>
  );
}
