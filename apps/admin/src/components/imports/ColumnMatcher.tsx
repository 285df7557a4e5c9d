import {
  type ColumnMapping,
  type ImportColumns,
  type ImportField,
  type ImportKind,
  importFields,
} from "@sales-crm/domain";
import type { ReactNode } from "react";

import { Field } from "@/components/form/Field";
import { FieldGrid } from "@/components/form/Form";
import { Select } from "@/components/ui/Select";

interface ColumnMatcherProps {
  kind: ImportKind;
  found: ImportColumns;
  columns: ColumnMapping;
  onChange: (columns: ColumnMapping) => void;
}

export function ColumnMatcher({ kind, found, columns, onChange }: ColumnMatcherProps): ReactNode {
  const options = found.headers.filter(Boolean).map((header): [string, string] => [header, header]);

  function match(field: string, header: string): void {
    const { [field]: _before, ...others } = columns;
    onChange(header ? { ...others, [field]: header } : others);
  }

  function hintFor(header: string | undefined, { required }: ImportField): ReactNode {
    if (!header)
      return required && <span className="font-medium text-amber">New {kind} need this.</span>;
    const cells = found.sample.map((row) => row[found.headers.indexOf(header)]).filter(Boolean);
    return (
      <span className="block truncate">
        {cells.slice(0, 3).join(" · ") || "Empty in the first rows"}
      </span>
    );
  }

  return (
    <FieldGrid>
      {Object.entries<ImportField>(importFields[kind]).map(([name, field]) => (
        <Field key={name} label={field.label} span="third" hint={hintFor(columns[name], field)}>
          {(control) => (
            <Select
              {...control}
              options={[["", "No column"], ...options]}
              value={columns[name] ?? ""}
              onChange={({ target }) => match(name, target.value)}
            />
          )}
        </Field>
      ))}
    </FieldGrid>
  );
}
