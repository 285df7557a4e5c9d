import type { UseQueryResult } from "@tanstack/react-query";
import { CloudOff, RotateCw } from "lucide-react";
import type { ReactNode } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface FailureProps {
  title: string;
  error: Error;
  onRetry: () => void;
}

export function Failure({ title, error, onRetry }: FailureProps): ReactNode {
  return (
    <div role="alert">
      <EmptyState icon={CloudOff} title={title} text={error.message}>
        <Button icon={RotateCw} onClick={onRetry}>
          Try again
        </Button>
      </EmptyState>
    </div>
  );
}

export function Skeleton(): ReactNode {
  return (
    <div role="progressbar" aria-label="Loading" className="animate-pulse space-y-3 p-5">
      {["w-2/5", "w-full", "w-full", "w-3/4"].map((width, row) => (
        <div key={row} className={`h-8 rounded-lg bg-quiet ${width}`} />
      ))}
    </div>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** What was read once stays on screen when a later reading fails. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton />;
  return (
    <Failure title="This could not be loaded" error={query.error} onRetry={() => query.refetch()} />
  );
}
