import { type Customer, customerAddress } from "@sales-crm/domain";
import type { OutboxEntry } from "@sales-crm/offline";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui";
import { useEngine, useLocalQuery } from "@/lib/engine";
import { confirm, toast, toastError } from "@/stores/prompts";

interface CustomerRemediesProps {
  entry: OutboxEntry;
  hasWork: boolean;
}

/** A refused customer takes another code, or turns out to be a shop that head office has already. */
export function CustomerRemedies({ entry, hasWork }: CustomerRemediesProps): ReactNode {
  const { customers } = useEngine();
  const { recordId, customerName, refusal } = entry;
  const { data: existing } = useLocalQuery(["customers", "existing", recordId], ["customers"], () =>
    customers.findExisting(recordId),
  );

  async function moveTo(shop: Customer): Promise<void> {
    const known = [shop.name, customerAddress(shop)].filter(Boolean).join(", ");
    const agreed = await confirm({
      title: "Is it the same shop?",
      message: `Head office has ${shop.code} as ${known}. Everything that you entered for ${customerName} moves there, and the new customer is removed.`,
      confirmLabel: "Move",
    });
    if (!agreed) return;
    await customers.moveWork(recordId, shop.id);
    toast(`Moved to ${shop.name}`);
  }

  return (
    <>
      <Button
        icon="create-outline"
        label={refusal?.code === "code_in_use" ? "Change code" : "Edit"}
        onPress={() => router.push(`/customers/${recordId}/edit`)}
      />
      {existing && (
        <Button
          variant="tinted"
          icon="git-merge-outline"
          label={hasWork ? `Move orders to ${existing.name}` : `Use ${existing.name} instead`}
          style={styles.longLabel}
          onPress={() => moveTo(existing).catch(toastError)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ longLabel: { maxWidth: "100%" } });
