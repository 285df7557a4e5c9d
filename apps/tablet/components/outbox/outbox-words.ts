import { type Instant, countOf, orderReference } from "@sales-crm/domain";
import type { OutboxEntry, OutboxKind } from "@sales-crm/offline";

import type { IconName } from "@/components/ui";
import { formatDay, timeAgo } from "@/lib/dates";
import { joinFacts } from "@/lib/facts";

export const KINDS: Record<OutboxKind, { noun: string; icon: IconName }> = {
  order: { noun: "Order", icon: "receipt-outline" },
  customer: { noun: "Customer details", icon: "storefront-outline" },
  call: { noun: "Call", icon: "call-outline" },
  survey: { noun: "Survey", icon: "clipboard-outline" },
  profile: { noun: "Profile answer", icon: "list-outline" },
  journey: { noun: "Journey plan", icon: "map-outline" },
};

export function titleOf({ kind, recordId, customerName }: OutboxEntry): string {
  if (kind === "journey") return formatDay(recordId, "EEEE d MMMM");
  return customerName ?? "A customer no longer on this tablet";
}

export function nounOf({ kind, recordId, customerCode }: OutboxEntry): string {
  if (kind === "order") return `Order ${orderReference(recordId)}`;
  return kind === "customer" && customerCode ? `Customer ${customerCode}` : KINDS[kind].noun;
}

/** "Order 3F2A-91C4 · 5 min ago · 2 attempts". */
export const detailsOf = (entry: OutboxEntry, now: Instant): string =>
  joinFacts(
    nounOf(entry),
    timeAgo(entry.queuedAt, now),
    entry.attempts > 0 && countOf(entry.attempts, "attempt"),
  );

/** Why an item that has not failed is still here. */
export function reasonForWaiting(entry: OutboxEntry, offline: boolean): string {
  if (entry.heldBack) return "Goes as soon as head office has this new customer.";
  if (entry.lastError) return `${entry.lastError} The tablet keeps trying.`;
  return offline ? "Goes by itself when there is a connection." : "On its way.";
}
