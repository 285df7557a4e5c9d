import type { DraftSummary, Engine, OutboxEntry } from "@sales-crm/offline";

export type OutboxRow =
  | { type: "heading"; key: string; title: string; count: number }
  | { type: "failed"; key: string; entry: OutboxEntry; dependants: number }
  | { type: "waiting"; key: string; entry: OutboxEntry }
  | { type: "draft"; key: string; draft: DraftSummary };

const section = (title: string, rows: OutboxRow[]): OutboxRow[] =>
  rows.length === 0 ? [] : [{ type: "heading", key: title, title, count: rows.length }, ...rows];

/** What the rep must act on comes first; what goes by itself comes last. */
export async function readOutboxRows(engine: Engine): Promise<OutboxRow[]> {
  const [entries, drafts] = await Promise.all([engine.outbox.list(), engine.drafts.list()]);

  /** The work that would be lost with a new customer that head office refused. */
  const dependantsOf = ({ kind, recordId, editedFields }: OutboxEntry): number =>
    kind === "customer" && editedFields === null
      ? [...entries.filter((entry) => entry.heldBack), ...drafts].filter(
          ({ customerId }) => customerId === recordId,
        ).length
      : 0;

  const failed: OutboxRow[] = [];
  const waiting: OutboxRow[] = [];
  for (const entry of entries) {
    const key = String(entry.id);
    if (entry.refusal) failed.push({ type: "failed", key, entry, dependants: dependantsOf(entry) });
    else waiting.push({ type: "waiting", key, entry });
  }
  return [
    ...section("Needs your attention", failed),
    ...section(
      "Drafts, not sent yet",
      drafts.map((draft) => ({ type: "draft", key: draft.id, draft })),
    ),
    ...section("Waiting to send", waiting),
  ];
}
