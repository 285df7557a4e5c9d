import type { Customer } from "@sales-crm/domain";
import { type ReactNode, memo, useState } from "react";

import { Button, Header, IconButton, Notice } from "@/components/ui";
import { describeDayOf, useToday } from "@/lib/dates";
import { useIsNarrow } from "@/lib/design";
import { useEngine } from "@/lib/engine";
import { toastError } from "@/stores/prompts";

import type { Pad } from "./pad";
import { repeatLastOrder } from "./repeat-last-order";

export const PadHeader = memo(function PadHeader({
  pad,
  customer,
}: {
  pad: Pad;
  customer: Customer;
}): ReactNode {
  const { newId } = useEngine();
  const narrow = useIsNarrow();
  const today = useToday();
  const [leftOut, setLeftOut] = useState<string | null>(null);
  const { lastOrder } = pad.habits;
  const last =
    lastOrder &&
    `Last order: ${describeDayOf(lastOrder.queuedAt, today)}, ${pad.money(lastOrder.total)}`;
  return (
    <>
      <Header
        back
        title={customer.name}
        subtitle={[customer.code, !narrow && customer.town, last].filter(Boolean).join(" · ")}
        action={
          lastOrder && (
            <Button
              variant="tinted"
              icon="repeat"
              iconOnly={narrow}
              label="Repeat last order"
              onPress={() => repeatLastOrder(pad, newId).then(setLeftOut, toastError)}
            />
          )
        }
      />
      {leftOut && (
        <Notice
          tone="amber"
          message={leftOut}
          action={<IconButton icon="close" label="Dismiss" onPress={() => setLeftOut(null)} />}
        />
      )}
    </>
  );
});
