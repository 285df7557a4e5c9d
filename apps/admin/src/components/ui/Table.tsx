import { clsx } from "clsx";
import type { ReactNode } from "react";

/** By the width of the table, not of the window, since the sidebar takes its share. */
const shownFrom = {
  small: "hidden @lg:table-cell",
  medium: "hidden @2xl:table-cell",
  large: "hidden @4xl:table-cell",
};

export interface Column<Row> {
  header: ReactNode;
  cell: (row: Row) => ReactNode;
  /** Figures are set to the right, on one line. */
  figure?: boolean;
  /** Leaves the column out of a narrower table. */
  from?: keyof typeof shownFrom;
  className?: string;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  keyOf?: (row: Row) => string;
  /** Makes the whole row a target. For the keyboard, one of its cells holds a `RowTitle`. */
  onOpen?: (row: Row) => void;
}

const cellClass = <Row,>({ figure, from, className }: Column<Row>): string =>
  clsx(
    "px-2 first:pl-4 last:pr-4 @lg:px-3 @lg:first:pl-5 @lg:last:pr-5",
    figure ? "text-right whitespace-nowrap tabular-nums" : "text-left",
    from && shownFrom[from],
    className,
  );

export function Table<Row>({ label, columns, rows, keyOf, onOpen }: TableProps<Row>): ReactNode {
  return (
    <div className="@container">
      <table aria-label={label} className="w-full">
        <thead>
          <tr>
            {columns.map((column, index) => (
              <th
                key={index}
                scope="col"
                className={clsx("overline-label h-11", cellClass(column))}
              >
                {column.header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, position) => (
            <tr
              key={keyOf?.(row) ?? position}
              onClick={onOpen && (() => onOpen(row))}
              className={clsx(
                "break-inside-avoid border-t border-line has-checked:bg-blue-tint/50",
                onOpen && "cursor-pointer hover:bg-quiet/60",
              )}
            >
              {columns.map((column, index) => (
                <td key={index} className={clsx("py-2.5", cellClass(column))}>
                  {column.cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

interface TwoLinesProps {
  children: ReactNode;
  detail?: ReactNode;
}

export function TwoLines({ children, detail }: TwoLinesProps): ReactNode {
  return (
    <div className="min-w-0 wrap-anywhere">
      <div className="font-medium">{children}</div>
      <div className="text-caption text-muted">{detail}</div>
    </div>
  );
}

/** The name of a row that opens. Its click rises to the row. */
export function RowTitle({ children, detail }: TwoLinesProps): ReactNode {
  return (
    <TwoLines detail={detail}>
      <button type="button" className="rounded-sm text-left font-semibold hover:text-blue">
        {children}
      </button>
    </TwoLines>
  );
}
