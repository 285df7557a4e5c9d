import type { OfficeOrder } from "@sales-crm/domain";
import { useMutation } from "@tanstack/react-query";
import { Check, Printer } from "lucide-react";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Modal, ModalFooter } from "@/components/ui/Modal";
import { ErrorNotice } from "@/components/ui/Notice";
import { TwoLines } from "@/components/ui/Table";
import { http, refresh } from "@/lib/api";
import { useCompany } from "@/lib/company";
import { orders } from "@/lib/resources";

import { OrderBadges } from "./OrderBadges";
import { OrderFlags } from "./OrderFlags";
import { OrderLines } from "./OrderLines";

interface FactProps {
  label: string;
  detail?: ReactNode;
  className?: string;
  children: ReactNode;
}

function Fact({ label, detail, className, children }: FactProps): ReactNode {
  return (
    <div className={className}>
      <dt className="overline-label mb-1">{label}</dt>
      <dd className="whitespace-pre-line">
        <TwoLines detail={detail}>{children}</TwoLines>
      </dd>
    </div>
  );
}

export function OrderModal({
  order,
  onClose,
}: {
  order: OfficeOrder;
  onClose: () => void;
}): ReactNode {
  const { time, settings } = useCompany();
  const confirming = useMutation({
    mutationFn: () => http.post(`${orders.path}/${order.id}/accept`),
    onSuccess: refresh,
  });

  return (
    <Modal
      title={`Order ${order.reference}`}
      badges={<OrderBadges order={order} />}
      width="wide"
      onClose={onClose}
    >
      <div className="space-y-4 px-5 pb-4">
        <dl className="grid grid-cols-2 gap-x-6 gap-y-4 sm:grid-cols-[2fr_1fr_auto_auto]">
          <Fact
            label="Customer"
            className="max-sm:col-span-2"
            detail={[order.customerCode, order.customerAddress].filter(Boolean).join(" · ")}
          >
            {order.customerName}
          </Fact>
          <Fact label="Rep" className="max-sm:col-span-2">
            {order.userName}
          </Fact>
          <Fact label="Taken" detail={settings.timeZone}>
            {time(order.queuedAt)}
          </Fact>
          <Fact label="Received">{time(order.sentAt)}</Fact>
          {order.acceptedAt && (
            <Fact label="Confirmed by" className="col-span-full" detail={time(order.acceptedAt)}>
              {order.acceptedByName}
            </Fact>
          )}
          {order.note && (
            <Fact label="Note from the rep" className="col-span-full rounded-xl bg-quiet px-4 py-3">
              {order.note}
            </Fact>
          )}
        </dl>
        {order.flags.length > 0 && <OrderFlags order={order} />}
      </div>
      <OrderLines order={order} />
      <ModalFooter>
        <div className="w-full empty:hidden">
          <ErrorNotice error={confirming.error} />
        </div>
        <Button icon={Printer} onClick={() => print()}>
          Print
        </Button>
        {order.status === "sent" ? (
          <Button
            look="primary"
            icon={Check}
            busy={confirming.isPending}
            onClick={() => confirming.mutate()}
          >
            Confirm
          </Button>
        ) : (
          <Button onClick={onClose}>Done</Button>
        )}
      </ModalFooter>
    </Modal>
  );
}
