import { type OrderLine, countOf } from "@sales-crm/domain";
import { repeatOrder } from "@sales-crm/offline";

import { confirm, toast } from "@/stores/prompts";

import type { Pad } from "./pad";

const MOST_NAMED = 8;

function nameLines(lines: readonly OrderLine[]): string {
  const names = lines.slice(0, MOST_NAMED).map((line) => line.name);
  const more = lines.length - names.length;
  return more > 0 ? `${names.join(", ")} and ${more} more` : names.join(", ");
}

/** Resolves to a note of what was left out, which has to stay on the screen until it is read. */
export async function repeatLastOrder(pad: Pad, newId: () => string): Promise<string | null> {
  const { store, catalogue, habits } = pad;
  if (!habits.lastOrder) return null;
  const { draft, repeated, changed, noLongerSold } = repeatOrder(
    store.draft,
    habits.lastOrder,
    catalogue,
    newId,
  );
  const agreed =
    changed.length === 0 ||
    (await confirm({
      title: `Change ${countOf(changed.length, "line")} already entered?`,
      message: `${nameLines(changed)} will take the last order’s quantity at today’s price. Your other lines stay.`,
      confirmLabel: "Change",
    }));
  if (!agreed) return null;
  store.edit(() => draft);
  if (noLongerSold.length > 0) return `No longer sold, so left out: ${nameLines(noLongerSold)}`;
  toast(`Repeated ${countOf(repeated, "line")} at today’s prices`);
  return null;
}
