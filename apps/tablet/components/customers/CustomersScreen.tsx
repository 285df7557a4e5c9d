import { countOf } from "@sales-crm/domain";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button, Header, Screen, SearchField } from "@/components/ui";
import { useIsNarrow } from "@/lib/design";
import { useLocalQuery } from "@/lib/engine";

import { CustomerList } from "./CustomerList";

export function CustomersScreen(): ReactNode {
  const [query, setQuery] = useState("");
  const { data: count } = useLocalQuery(["customers", "count"], ["customers"], (engine) =>
    engine.customers.count(),
  );
  const newCustomer = (
    <Button
      variant="tinted"
      icon="add"
      iconOnly={useIsNarrow()}
      label="New customer"
      onPress={() => router.push("/customers/new")}
    />
  );
  return (
    <Screen
      scroll={false}
      header={
        <>
          <Header
            title="Customers"
            subtitle={count === undefined ? " " : `${countOf(count, "customer")} on this tablet`}
            action={newCustomer}
          />
          <SearchField label="Search customers" value={query} onChangeText={setQuery} />
        </>
      }
    >
      <CustomerList query={query} onChoose={({ id }) => router.push(`/customers/${id}`)} />
    </Screen>
  );
}
