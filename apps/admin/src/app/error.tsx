"use client";

import type { ReactNode } from "react";

import { Failure } from "@/components/ui/Loaded";

export default function Crash({ error, reset }: { error: Error; reset: () => void }): ReactNode {
  return <Failure title="This page has stopped working" error={error} onRetry={reset} />;
}
