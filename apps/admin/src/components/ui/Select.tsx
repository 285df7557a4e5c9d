import { ChevronDown } from "lucide-react";
import type { ComponentProps, ReactNode } from "react";

interface SelectProps extends ComponentProps<"select"> {
  /** Pairs of value and label, in the order shown. */
  options: [string, string][];
}

export function Select({ options, ...select }: SelectProps): ReactNode {
  return (
    <div className="relative">
      <select className="control appearance-none truncate pr-9" {...select}>
        {options.map(([value, label], index) => (
          <option key={index} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown className="pointer-events-none absolute top-3.5 right-3 size-4 text-muted" />
    </div>
  );
}
