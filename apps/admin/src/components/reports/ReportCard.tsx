import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Loaded } from "@/components/ui/Loaded";
import { Section } from "@/components/ui/Page";
import { type Column, Table } from "@/components/ui/Table";

const ROWS_AT_FIRST = 8;

interface ReportCardProps<Row> {
  title: string;
  subtitle: string;
  query: UseQueryResult<Row[]>;
  /** What is missing when there are no rows. */
  lacking?: string;
  children: (rows: Row[]) => ReactNode;
}

export function ReportCard<Row>({
  query,
  lacking = "orders",
  children,
  ...heading
}: ReportCardProps<Row>): ReactNode {
  const nothing = (
    <p className="px-5 pt-6 pb-10 text-center text-muted">
      No {lacking} in these dates. Try a longer period.
    </p>
  );
  return (
    <Section {...heading}>
      <Loaded query={query}>{(rows) => (rows.length > 0 ? children(rows) : nothing)}</Loaded>
    </Section>
  );
}

interface ReportTableProps<Row> {
  label: string;
  rows: Row[];
  columns: Column<Row>[];
}

/** Starts short, so that all four reports are within a scroll or two. */
export function ReportTable<Row>({ label, rows, columns }: ReportTableProps<Row>): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <>
      <Table
        label={label}
        rows={showsAll ? rows : rows.slice(0, ROWS_AT_FIRST)}
        columns={columns}
      />
      {rows.length > ROWS_AT_FIRST && (
        <div className="border-t border-line p-2 text-center">
          <Button look="quiet" onClick={() => setShowsAll(!showsAll)}>
            {showsAll ? "Show fewer" : `Show all ${rows.length}`}
          </Button>
        </div>
      )}
    </>
  );
}
