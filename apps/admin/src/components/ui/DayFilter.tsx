import { type Day, dayField } from "@sales-crm/domain";
import { type ReactNode, useState } from "react";

interface DayFilterProps {
  label: string;
  value: Day | undefined;
  onChange: (day: Day | undefined) => void;
}

export function DayFilter({ label, value, onChange }: DayFilterProps): ReactNode {
  // A year passes through 0002, 0020 and 0202 as it is typed; those are shown but not asked for.
  const [typed, setTyped] = useState<string>();
  return (
    <label className="control flex flex-1 basis-44 items-center gap-2 outline-blue has-focus-visible:outline-2">
      <span className="text-muted">{label}</span>
      <input
        type="date"
        max="2999-12-31"
        className="min-w-0 flex-1 self-stretch outline-none"
        value={typed ?? value ?? ""}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.value === "") onChange(undefined);
          else if (dayField.safeParse(target.value).success) onChange(target.value);
        }}
        onBlur={() => setTyped(undefined)}
      />
    </label>
  );
}
