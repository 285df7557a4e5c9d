import { orderReference } from "@sales-crm/domain";
import { type Engine, type OrderView, isSuperseded } from "@sales-crm/offline";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Button, ButtonRow, EmptyState, Header, Screen } from "@/components/ui";
import { useEngine, useLocalQuery, useMoney } from "@/lib/engine";
import { draftRoute, goBack } from "@/lib/navigation";
import { toastError } from "@/stores/prompts";

import { OrderLines } from "./OrderLines";
import { OrderTotal } from "./OrderTotal";

async function readOrder(engine: Engine, id: string) {
  const order = await engine.orders.find(id);
  return order && { order, customer: await engine.customers.find(order.customerId) };
}

/** The confirmation after Send, and the read-only view of any order from then on. */
export function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Not kept after leaving: a mended order keeps its id, and must not open as it was refused.
  const { data } = useLocalQuery(
    ["orders", id],
    ["orders", "outbox", "customers"],
    (engine) => readOrder(engine, id),
    { gcTime: 0 },
  );
  return (
    <Screen
      scroll={false}
      width="form"
      header={<Header back title={`Order ${orderReference(id)}`} subtitle={data?.customer?.name} />}
      footer={data && <Footer order={data.order} />}
    >
      {data && <OrderLines order={data.order} />}
      {data === null && (
        <EmptyState
          icon="receipt-outline"
          title="This order is not on this tablet"
          message="If you were mending it, its draft is in the Outbox."
        />
      )}
    </Screen>
  );
}

function Footer({ order }: { order: OrderView }): ReactNode {
  const { drafts } = useEngine();
  const money = useMoney();
  const editable = order.status === "failed" && !isSuperseded(order.outboxItem);

  async function edit(): Promise<void> {
    router.replace(draftRoute(await drafts.reopen(order.id)));
  }

  return (
    <>
      <OrderTotal lines={order.lines} money={money} />
      <ButtonRow>
        <Button large variant={editable ? "quiet" : "filled"} label="Done" onPress={goBack} />
        {editable && (
          <Button
            large
            icon="create-outline"
            label="Edit order"
            onPress={() => edit().catch(toastError)}
          />
        )}
      </ButtonRow>
    </>
  );
}
