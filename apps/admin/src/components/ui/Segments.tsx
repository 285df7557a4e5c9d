import { type ReactNode, useId } from "react";

interface SegmentsProps {
  label: string;
  /** Value → label. */
  options: Record<string, string>;
  value: string | undefined;
  onChange: (value: string) => void;
}

export function Segments({ label, options, value, onChange }: SegmentsProps): ReactNode {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className="flex rounded-xl bg-line p-1 max-sm:w-full">
      {Object.entries(options).map(([option, text]) => (
        <label
          key={option}
          className="relative grid min-h-9 flex-auto place-items-center rounded-lg px-2 font-semibold whitespace-nowrap text-muted outline-blue has-checked:bg-card has-checked:text-blue has-checked:shadow-card has-focus-visible:outline-2 sm:px-3.5"
        >
          <input
            type="radio"
            name={name}
            checked={option === value}
            onChange={() => onChange(option)}
            className="absolute inset-x-0 -inset-y-1 cursor-pointer appearance-none outline-none"
          />
          {text}
        </label>
      ))}
    </div>
  );
}
