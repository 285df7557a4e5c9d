import { type Instant, countOf } from "@sales-crm/domain";
import { useEffect, useState } from "react";

import { useEngine } from "./engine";

const MINUTE_MS = 60_000;

export function timeAgo(then: Instant, now: Instant): string {
  const minutes = Math.floor((Date.parse(now) - Date.parse(then)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return "just now";
  if (hours < 1) return `${minutes} min ago`;
  return `${hours < 24 ? countOf(hours, "hour") : countOf(Math.floor(hours / 24), "day")} ago`;
}

/** The engine's time, kept fresh enough for `timeAgo`. */
export function useNow(): Instant {
  const { clock } = useEngine();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), MINUTE_MS / 2);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
