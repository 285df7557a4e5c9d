import type { CustomerView } from "@sales-crm/offline";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Button, EmptyState, Header, Screen, Skeleton } from "@/components/ui";
import { useEngine, useLocalQuery } from "@/lib/engine";
import { goBack } from "@/lib/navigation";
import { confirm, toast, toastError } from "@/stores/prompts";

import { CustomerForm } from "./CustomerForm";

export function EditCustomerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { customers } = useEngine();
  const { data: customer, isPending } = useLocalQuery(
    ["customers", "edit", id],
    ["customers", "orders", "drafts"],
    () => customers.find(id),
  );
  if (!customer) {
    return (
      <Screen width="form" header={<Header back title="Edit customer" />}>
        {isPending ? (
          <Skeleton />
        ) : (
          <EmptyState icon="storefront-outline" title="This customer is no longer on this tablet" />
        )}
      </Screen>
    );
  }
  return (
    <CustomerForm
      customer={customer}
      save={async (details) => {
        await customers.update(id, details);
        return goBack;
      }}
      action={(release) =>
        customer.listed && <RemoveButton customer={customer} onRemoved={release} />
      }
    />
  );
}

const REMOVALS = {
  delete: {
    verb: "Delete",
    done: "deleted",
    icon: "trash-outline",
    message: "It has no orders. It is deleted at head office too, and its code can be used again.",
  },
  hide: {
    verb: "Hide",
    done: "hidden",
    icon: "eye-off-outline",
    message:
      "It has orders, so it cannot be deleted. It leaves your lists, its history stays in reports, and waiting orders are still sent.",
  },
} as const;

function RemoveButton({ customer, onRemoved }: { customer: CustomerView; onRemoved: () => void }) {
  const { customers } = useEngine();
  const { verb, done, icon, message } = REMOVALS[customer.hasOrders ? "hide" : "delete"];

  async function remove(): Promise<void> {
    const title = `${verb} ${customer.name}?`;
    if (!(await confirm({ title, message, confirmLabel: verb, destructive: true }))) return;
    await customers.remove(customer.id);
    onRemoved();
    router.dismissTo("/customers");
    toast(`${customer.name} is ${done}`);
  }

  return (
    <Button
      variant="tinted"
      tone="red"
      icon={icon}
      label={verb}
      onPress={() => remove().catch(toastError)}
    />
  );
}
