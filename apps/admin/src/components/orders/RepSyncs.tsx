import { formatCount, limits } from "@sales-crm/domain";
import Link from "next/link";
import type { ReactNode } from "react";

import { LastSync } from "@/components/users/LastSync";
import { LIVE, useList } from "@/lib/queries";
import { users } from "@/lib/resources";

const SHOWN = 6;

/** An order can be no newer than its tablet's last sync. The longest silent come first. */
export function RepSyncs(): ReactNode {
  const { data, dataUpdatedAt } = useList(users, { role: "rep", pageSize: limits.pageSize }, LIVE);
  const reps = (data?.items ?? [])
    .filter(({ disabled }) => !disabled)
    .toSorted((a, b) => (a.lastSyncAt ?? "").localeCompare(b.lastSyncAt ?? ""));
  if (reps.length === 0) return null;

  return (
    <section
      aria-label="Last sync"
      className="flex flex-wrap items-center gap-x-5 gap-y-1.5 text-caption"
    >
      <h2 className="overline-label">Last sync</h2>
      {reps.slice(0, SHOWN).map(({ id, name, lastSyncAt }) => (
        <p key={id} className="flex items-center gap-2 font-medium">
          {name} <LastSync at={lastSyncAt} now={dataUpdatedAt} />
        </p>
      ))}
      {reps.length > SHOWN && (
        <Link href="/users/" className="link">
          {formatCount(reps.length - SHOWN)} more
        </Link>
      )}
    </section>
  );
}
