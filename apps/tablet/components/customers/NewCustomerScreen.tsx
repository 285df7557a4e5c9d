import { router } from "expo-router";
import type { ReactNode } from "react";

import { useEngine } from "@/lib/engine";

import { CustomerForm } from "./CustomerForm";

export function NewCustomerScreen(): ReactNode {
  const { customers } = useEngine();
  return (
    <CustomerForm
      save={async (details) => {
        const { id } = await customers.create(details);
        // A rep adds a shop while standing in it, so its order pad is one tap away.
        return () => router.replace(`/customers/${id}`);
      }}
    />
  );
}
