import type { ReactNode } from "react";

interface FiguresProps {
  /** Label → figure. */
  figures: Record<string, string>;
  /** The ground behind each figure. */
  className: string;
}

export function Figures({ figures, className }: FiguresProps): ReactNode {
  return (
    <dl className="flex flex-wrap gap-3">
      {Object.entries(figures).map(([label, figure]) => (
        <div key={label} className={`flex-1 basis-32 px-5 py-3.5 ${className}`}>
          <dt className="text-caption font-medium whitespace-nowrap text-muted">{label}</dt>
          <dd className="text-2xl font-bold tracking-tight whitespace-nowrap tabular-nums">
            {figure}
          </dd>
        </div>
      ))}
    </dl>
  );
}
