import {
  type OfficeOrderSummary,
  acceptManyResultSchema,
  countOf,
  formatCount,
  sumMoney,
} from "@sales-crm/domain";
import { useMutation } from "@tanstack/react-query";
import { CheckCheck, X } from "lucide-react";
import type { ReactNode } from "react";
import { toast } from "sonner";

import { Button, IconButton } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/Notice";
import { http, refresh } from "@/lib/api";
import { useCompany } from "@/lib/company";
import { orders } from "@/lib/resources";

const leftOut = (count: number): string =>
  `${countOf(count, "flagged order is", "flagged orders are")} left out, to be opened and checked.`;

interface ConfirmBarProps {
  selected: OfficeOrderSummary[];
  onDone: () => void;
}

export function ConfirmBar({ selected, onDone }: ConfirmBarProps): ReactNode {
  const { amount } = useCompany();
  const clean = selected.filter(({ flags }) => flags.length === 0);
  const flaggedCount = selected.length - clean.length;

  const confirming = useMutation({
    async mutationFn() {
      const reply = await http.post(`${orders.path}/accept`, { ids: selected.map(({ id }) => id) });
      return acceptManyResultSchema.parse(reply.data);
    },
    async onSuccess({ accepted, flagged }) {
      await refresh();
      onDone();
      toast.success(`Confirmed ${countOf(accepted.length, "order")}`, {
        description: flagged.length > 0 && leftOut(flagged.length),
      });
    },
  });

  return (
    <section
      aria-label="Selected orders"
      className="card sticky bottom-4 z-10 space-y-2 border-edge p-2 shadow-2xl"
    >
      <ErrorNotice error={confirming.error} />
      <div className="flex flex-wrap items-center justify-end gap-2">
        <IconButton label="Clear the selection" icon={X} onClick={onDone} />
        <div className="min-w-0 flex-1 basis-56">
          <p className="font-semibold">
            {formatCount(selected.length)} selected ·{" "}
            {amount(sumMoney(selected.map(({ total }) => total)))}
          </p>
          {flaggedCount > 0 && (
            <p className="text-caption font-medium text-amber">{leftOut(flaggedCount)}</p>
          )}
        </div>
        <Button
          look="primary"
          icon={CheckCheck}
          className="max-sm:w-full"
          disabled={clean.length === 0}
          busy={confirming.isPending}
          onClick={() => confirming.mutate()}
        >
          Confirm {countOf(clean.length, "order")}
        </Button>
      </div>
    </section>
  );
}
