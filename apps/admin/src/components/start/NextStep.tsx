import { ArrowRight } from "lucide-react";
import Link from "next/link";
import { usePathname } from "next/navigation";
import type { ReactNode } from "react";

import { useSteps } from "./steps";

/** Leads a new company on from wherever it has just finished a step. */
export function NextStep(): ReactNode {
  const path = usePathname();
  const next = useSteps().find(({ done }) => !done);
  if (!next || path === "/" || path === "/start/" || next.href.startsWith(path)) return null;
  return (
    <Link
      href={next.href}
      className="mb-4 flex min-h-11 items-center justify-between gap-3 rounded-xl bg-blue-tint px-4 py-2 text-blue hover:bg-blue/15"
    >
      <span>
        Next step: <strong className="font-semibold">{next.title}</strong>
      </span>
      <ArrowRight className="size-4 shrink-0" />
    </Link>
  );
}
