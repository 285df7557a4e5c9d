import { isBlank } from "@sales-crm/offline";
import { router } from "expo-router";
import { type ReactNode, memo } from "react";

import { askForNextCall } from "@/components/calls/ask-for-next-call";
import { Button, IconButton } from "@/components/ui";
import { haptics } from "@/lib/device/haptics";
import { useEngine } from "@/lib/engine";
import { goBack } from "@/lib/navigation";
import { type DraftStore, useDraft } from "@/stores/draft";
import { confirm, toast } from "@/stores/prompts";

export const SendButton = memo(function SendButton({
  store,
  blocked,
}: {
  store: DraftStore;
  blocked: boolean;
}): ReactNode {
  const engine = useEngine();
  const busy = useDraft(store, (state) => state.closed);
  async function send(): Promise<void> {
    if (!(await store.send())) return;
    haptics.success();
    router.replace(`/orders/${store.draft.id}`);
    void askForNextCall(engine, store.draft.customerId);
  }
  return (
    <Button large icon="paper-plane" label="Send" disabled={blocked} busy={busy} onPress={send} />
  );
});

const useIsBlank = (store: DraftStore): boolean => useDraft(store, ({ draft }) => isBlank(draft));

export const SaveButton = memo(function SaveButton({ store }: { store: DraftStore }): ReactNode {
  async function save(): Promise<void> {
    if (!(await store.leave())) return;
    goBack();
    toast("Draft saved on this tablet");
  }
  return (
    <Button large variant="quiet" label="Save draft" disabled={useIsBlank(store)} onPress={save} />
  );
});

export function DiscardButton({ store }: { store: DraftStore }): ReactNode {
  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: "Discard this draft?",
      message: "Its lines and its note are removed from this tablet. Head office gets nothing.",
      confirmLabel: "Discard",
      cancelLabel: "Keep it",
      destructive: true,
    });
    if (agreed && (await store.discard())) goBack();
  }
  if (useIsBlank(store)) return null;
  return <IconButton icon="trash-outline" label="Discard draft" onPress={discard} />;
}
