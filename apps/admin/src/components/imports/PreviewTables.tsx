import {
  type ImportField,
  type ImportKind,
  type ImportResult,
  formatCount,
  importFields,
} from "@sales-crm/domain";
import { type ReactNode, useState } from "react";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { type Column, Table, TwoLines } from "@/components/ui/Table";

const PROBLEMS_AT_ONCE = 100;

const rowNumber: Column<{ row: number }> = {
  header: "Row",
  className: "w-0 tabular-nums text-muted",
  cell: ({ row }) => row,
};

function Part({
  title,
  shown,
  total,
  children,
}: {
  title: string;
  shown: number;
  total: number;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="border-t border-line">
      <h3 className="px-5 pt-4 font-bold">
        {title}{" "}
        {shown < total && (
          <span className="font-normal text-muted">
            (the first {formatCount(shown)} of {formatCount(total)})
          </span>
        )}
      </h3>
      {children}
    </div>
  );
}

export function ProblemsTable({ problems }: Pick<ImportResult, "problems">): ReactNode {
  const [shown, setShown] = useState(PROBLEMS_AT_ONCE);
  return (
    <Part title="Problems" shown={shown} total={problems.length}>
      <Table
        label="Problems"
        rows={problems.slice(0, shown)}
        columns={[
          rowNumber,
          { header: "Problem", className: "wrap-anywhere", cell: ({ message }) => message },
        ]}
      />
      {shown < problems.length && (
        <Button className="mx-5 my-3" onClick={() => setShown(shown + PROBLEMS_AT_ONCE)}>
          Show more problems
        </Button>
      )}
    </Part>
  );
}

interface ChangesTableProps extends Pick<ImportResult, "preview"> {
  kind: ImportKind;
  total: number;
}

export function ChangesTable({ kind, preview, total }: ChangesTableProps): ReactNode {
  const fields: Record<string, ImportField> = importFields[kind];
  return (
    <Part title="Changes" shown={preview.length} total={total}>
      <Table
        label="Changes"
        rows={preview}
        columns={[
          rowNumber,
          { header: "Record", cell: ({ code, name }) => <TwoLines detail={code}>{name}</TwoLines> },
          {
            header: "Change",
            className: "wrap-anywhere",
            cell: ({ action, changes }) =>
              action === "create" ? (
                <Badge tone="green">New</Badge>
              ) : (
                changes.map(({ field, from, to }) => (
                  <p key={field}>
                    <span className="text-muted">
                      {fields[field]?.label}: {from || "blank"} →
                    </span>{" "}
                    <strong className="font-semibold">{to || "blank"}</strong>
                  </p>
                ))
              ),
          },
        ]}
      />
    </Part>
  );
}
