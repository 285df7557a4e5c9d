import { clsx } from "clsx";
import type { ReactNode } from "react";

interface ProgressProps {
  label: string;
  /** From 0 to 1; undefined until it is known. */
  share: number | undefined;
}

export function Progress({ label, share }: ProgressProps): ReactNode {
  const percent = share === undefined ? undefined : Math.round(share * 100);
  return (
    <div className="w-full space-y-2">
      <p className="font-medium tabular-nums">{label}</p>
      <div role="progressbar" aria-label={label} aria-valuenow={percent}>
        <Bar
          share={share ?? 1}
          className={clsx(share === undefined && "animate-pulse opacity-40")}
        />
      </div>
    </div>
  );
}

export function Bar({ share, className }: { share: number; className?: string }): ReactNode {
  return (
    <div className={clsx("h-2 rounded-full bg-line", className)}>
      <div
        className="h-full rounded-full bg-brand transition-[width]"
        style={{ width: `${share * 100}%` }}
      />
    </div>
  );
}
