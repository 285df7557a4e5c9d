import type { OfficeOrderSummary } from "@sales-crm/domain";
import { type ComponentProps, type ReactNode, useState } from "react";

import type { Column } from "@/components/ui/Table";

interface Selection {
  selected: OfficeOrderSummary[];
  clear: () => void;
  column: Column<OfficeOrderSummary>;
}

function Tick({ label, ...input }: { label: string } & ComponentProps<"input">): ReactNode {
  return (
    <label
      className="-m-3 flex w-fit cursor-pointer p-3"
      onClick={(event) => event.stopPropagation()}
    >
      <input type="checkbox" aria-label={label} {...input} />
    </label>
  );
}

/**
 * The orders ticked among those shown. They are held by id, so an order that arrives after "select
 * all" is not confirmed unseen, and one that someone else confirms drops out.
 */
export function useSelection(shown: readonly OfficeOrderSummary[]): Selection {
  const [ids, setIds] = useState<string[]>([]);
  const waiting = shown.filter(({ status }) => status === "sent");
  const selected = waiting.filter(({ id }) => ids.includes(id));
  return {
    selected,
    clear: () => setIds([]),
    column: {
      className: "w-0",
      header: (
        <Tick
          label="Select all on this page"
          disabled={waiting.length === 0}
          checked={selected.length > 0 && selected.length === waiting.length}
          onChange={({ target }) => setIds(target.checked ? waiting.map(({ id }) => id) : [])}
        />
      ),
      cell: ({ id, reference, status }) =>
        status === "sent" && (
          <Tick
            label={`Select ${reference}`}
            checked={ids.includes(id)}
            onChange={({ target }) =>
              setIds(target.checked ? [...ids, id] : ids.filter((other) => other !== id))
            }
          />
        ),
    },
  };
}
