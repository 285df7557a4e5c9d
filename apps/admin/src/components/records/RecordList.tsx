import { type Page, formatCount } from "@sales-crm/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { clsx } from "clsx";
import { ChevronLeft, ChevronRight, SearchX } from "lucide-react";
import { type ReactNode, useEffect } from "react";

import { Button, IconButton } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Loaded } from "@/components/ui/Loaded";
import { type Column, Table } from "@/components/ui/Table";
import type { Params } from "@/lib/api";
import { PAGE_SIZE } from "@/lib/queries";
import type { Identified, Resource } from "@/lib/resources";
import { useUrlState } from "@/lib/url-state";

interface RecordListProps<Item extends Identified> {
  resource: Resource<Item>;
  query: UseQueryResult<Page<Item>>;
  filter: Params;
  columns: Column<Item>[];
  /** Shown when there are no records at all. */
  empty: ReactNode;
}

/** One page of records in a card. A row opens its record. */
export function RecordList<Item extends Identified>(props: RecordListProps<Item>): ReactNode {
  const { resource, query, filter, columns, empty } = props;
  const url = useUrlState();
  const total = query.isPlaceholderData ? undefined : query.data?.total;
  const lastPage = total === undefined ? Infinity : Math.max(1, Math.ceil(total / PAGE_SIZE));

  // Deleting or confirming can empty the page that is open.
  useEffect(() => {
    if (url.page > lastPage) url.turnTo(lastPage);
  }, [url, lastPage]);

  const noMatch = (
    <EmptyState
      icon={SearchX}
      title={`No ${resource.many} match`}
      text="Try other words, or fewer filters."
    >
      <Button
        onClick={() =>
          url.filter(Object.fromEntries(Object.keys(filter).map((name) => [name, ""])))
        }
      >
        Show all {resource.many}
      </Button>
    </EmptyState>
  );

  return (
    <div
      aria-busy={query.isPlaceholderData}
      className={clsx("card transition-opacity", query.isPlaceholderData && "opacity-60 delay-200")}
    >
      <Loaded query={query}>
        {({ items, total }) => {
          if (total === 0) return Object.values(filter).some(Boolean) ? noMatch : empty;
          return (
            <>
              <Table
                label={resource.many}
                columns={columns}
                rows={items}
                keyOf={({ id }) => id}
                onOpen={({ id }) => url.open(id)}
              />
              <Pager total={total} />
            </>
          );
        }}
      </Loaded>
    </div>
  );
}

function Pager({ total }: { total: number }): ReactNode {
  const { page, turnTo } = useUrlState();
  const last = Math.min(page * PAGE_SIZE, total);

  function turn(by: number): void {
    turnTo(page + by);
    scrollTo({ top: 0 });
  }

  return (
    <nav aria-label="Pages" className="flex items-center border-t border-line py-1 pr-2 pl-5">
      <p className="flex-1 text-caption text-muted tabular-nums">
        {formatCount((page - 1) * PAGE_SIZE + 1)}–{formatCount(last)} of {formatCount(total)}
      </p>
      <IconButton
        label="Previous page"
        icon={ChevronLeft}
        disabled={page === 1}
        onClick={() => turn(-1)}
      />
      <IconButton
        label="Next page"
        icon={ChevronRight}
        disabled={last === total}
        onClick={() => turn(1)}
      />
    </nav>
  );
}
