import { clsx } from "clsx";
import { CircleAlert, CircleCheck, Info, TriangleAlert } from "lucide-react";
import type { ReactNode } from "react";

import { tones } from "./Badge";

const icons = { blue: Info, green: CircleCheck, amber: TriangleAlert, red: CircleAlert };

interface NoticeProps {
  tone: keyof typeof icons;
  children: ReactNode;
}

export function Notice({ tone, children }: NoticeProps): ReactNode {
  const Icon = icons[tone];
  return (
    <div
      role={tone === "red" ? "alert" : "status"}
      className={clsx("col-span-full flex gap-2.5 rounded-xl px-4 py-3 font-medium", tones[tone])}
    >
      <Icon className="mt-0.5 size-4 shrink-0" />
      <div className="min-w-0 flex-1 wrap-anywhere">{children}</div>
    </div>
  );
}

export function ErrorNotice({ error }: { error?: { message?: string } | null }): ReactNode {
  return error && <Notice tone="red">{error.message}</Notice>;
}
