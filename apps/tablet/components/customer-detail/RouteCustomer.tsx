import type { CustomerView } from "@sales-crm/offline";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Button, EmptyState, Header, Screen } from "@/components/ui";
import { goBack } from "@/lib/navigation";
import { useScreenQuery } from "@/lib/screen-query";

/** Reads the customer that the route's `[id]` names. */
export function RouteCustomer({
  children,
}: {
  children: (customer: CustomerView) => ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const customer = useScreenQuery(
    ["route customer", id],
    ["customers", "orders", "calls"],
    (engine) => engine.customers.find(id),
  );
  if (customer === undefined) return <Screen>{null}</Screen>;
  return customer ? children(customer) : <MissingCustomer />;
}

export function MissingCustomer(): ReactNode {
  return (
    <Screen header={<Header back title="Customer" />}>
      <EmptyState
        icon="storefront-outline"
        title="This customer is not on this tablet"
        message="It may have been deleted, or moved to another territory."
        action={<Button label="Go back" onPress={goBack} />}
      />
    </Screen>
  );
}
