import { ChevronLeft } from "lucide-react";
import Link from "next/link";
import { type ReactNode, useId } from "react";

interface HeadingProps {
  title: string;
  subtitle?: ReactNode;
  children: ReactNode;
}

interface PageProps extends HeadingProps {
  actions?: ReactNode;
  parent?: { title: string; href: string };
}

export function Page({ title, subtitle, actions, parent, children }: PageProps): ReactNode {
  return (
    <div className="space-y-4">
      <header className="flex flex-wrap items-end justify-between gap-x-6 gap-y-3 pb-1">
        <div className="min-w-0 flex-1 basis-64">
          {parent && (
            <Link
              href={parent.href}
              className="-ml-1 inline-flex items-center py-1 font-medium text-blue"
            >
              <ChevronLeft className="size-4" />
              Back to {parent.title}
            </Link>
          )}
          <h1 className="text-[1.75rem]/9 font-bold tracking-tight">{title}</h1>
          <p className="text-muted">{subtitle}</p>
        </div>
        {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
      </header>
      {children}
    </div>
  );
}

/** A titled card. */
export function Section({ title, subtitle, children }: HeadingProps): ReactNode {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} className="card min-w-0">
      <header className="px-5 pt-4 pb-3">
        <h2 id={titleId} className="text-base font-bold">
          {title}
        </h2>
        <p className="text-caption text-muted">{subtitle}</p>
      </header>
      {children}
    </section>
  );
}
