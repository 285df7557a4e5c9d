import type { Customer } from "@sales-crm/domain";
import { type ReactNode, useState } from "react";

import { CustomerList } from "@/components/customers/CustomerList";
import { SearchField, Sheet } from "@/components/ui";

interface CustomerPickerProps {
  title: string;
  subtitle: string;
  onPick: (customer: Customer) => void;
  onClose: () => void;
}

export function CustomerPicker({ onPick, ...sheet }: CustomerPickerProps): ReactNode {
  return (
    <Sheet fill maxWidth={600} {...sheet}>
      <Search
        onChoose={(customer) => {
          onPick(customer);
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}

function Search({ onChoose }: { onChoose: (customer: Customer) => void }): ReactNode {
  const [query, setQuery] = useState("");
  return (
    <>
      <SearchField label="Find a customer" value={query} onChangeText={setQuery} />
      <CustomerList query={query} onChoose={onChoose} />
    </>
  );
}
