import type { Customer } from "@sales-crm/domain";
import { type Catalogue, type Engine, type Habits, messageOf } from "@sales-crm/offline";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { EmptyState, Header, Screen } from "@/components/ui";
import { useCatalogue } from "@/lib/catalogue";
import { useEngine } from "@/lib/engine";
import { useLeaveGuard } from "@/lib/leave-guard";
import { DraftStore, useDraft } from "@/stores/draft";
import { dismissToast, usePrompts } from "@/stores/prompts";

export interface OpenDraft {
  customer: Customer;
  store: DraftStore;
  /** As at opening, so that a sync never reorders Usual under the rep's finger. */
  habits: Habits;
}

interface DraftGateProps {
  title: string;
  children: (opened: OpenDraft, catalogue: Catalogue) => ReactNode;
}

async function open(engine: Engine, customerId: string, draftId?: string): Promise<OpenDraft> {
  const [customer, draft, habits] = await Promise.all([
    engine.customers.find(customerId),
    draftId ? engine.drafts.find(draftId) : engine.drafts.openFor(customerId),
    engine.orders.habits(customerId),
    engine.products.catalogue ?? engine.products.load(),
  ]);
  if (!customer) throw new Error("This customer is not on this tablet.");
  if (draft?.customerId !== customerId) throw new Error("This draft has been sent or discarded.");
  return { customer, habits, store: new DraftStore(engine, draft) };
}

/** Opens the draft that the route names, for the pad or the Presenter. It is read once, not cached. */
export function DraftGate({ title, children }: DraftGateProps): ReactNode {
  const { id, draft: draftId } = useLocalSearchParams<{ id: string; draft?: string }>();
  const engine = useEngine();
  const catalogue = useCatalogue();
  const [opened, setOpened] = useState<OpenDraft | { error: string } | null>(null);

  useEffect(() => {
    let wanted = true;
    void open(engine, id, draftId)
      .catch((error: unknown) => ({ error: messageOf(error) }))
      .then((result) => wanted && setOpened(result));
    return () => {
      wanted = false;
      // An Undo must not outlive its screen, or it would overwrite later edits.
      if (usePrompts.getState().toast?.action) dismissToast();
    };
  }, [engine, id, draftId]);

  if (opened && "store" in opened && catalogue) {
    return (
      <UnsavedGuard key={opened.store.draft.id} store={opened.store}>
        {children(opened, catalogue)}
      </UnsavedGuard>
    );
  }
  return (
    <Screen width="full" header={<Header back title={title} />}>
      {opened && "error" in opened && (
        <EmptyState icon="alert-circle-outline" tone="amber" title={opened.error} />
      )}
    </Screen>
  );
}

function UnsavedGuard({ store, children }: { store: DraftStore; children: ReactNode }): ReactNode {
  useLeaveGuard(useDraft(store, ({ storage, closed }) => storage === "failed" && !closed));
  return children;
}
