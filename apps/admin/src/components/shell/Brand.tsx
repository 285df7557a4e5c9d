import type { ReactNode } from "react";

export function Brand(): ReactNode {
  return (
    <span className="flex items-center gap-2.5 text-base font-bold tracking-tight">
      <img src="/admin/icon.svg" alt="" className="size-8" />
      Sales CRM
    </span>
  );
}
