import type { Instant } from "@sales-crm/domain";
import { differenceInHours } from "date-fns/differenceInHours";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { useCompany } from "@/lib/company";

const MINUTE = 60_000;

/** Amber after a day, since orders may be waiting on that tablet. */
export function LastSync({
  at,
  now = Date.now(),
}: {
  at: Instant | null;
  now?: number;
}): ReactNode {
  const { time } = useCompany();
  if (!at) return <Badge tone="grey">Never</Badge>;
  const isRecent = now - Date.parse(at) < MINUTE;
  return (
    <time dateTime={at} title={time(at)}>
      <Badge tone={differenceInHours(now, at) < 24 ? "green" : "amber"}>
        {isRecent ? "Just now" : formatDistanceStrict(at, now, { addSuffix: true })}
      </Badge>
    </time>
  );
}
