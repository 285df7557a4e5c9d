import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Customer,
  callDetailsSchema,
  callOutcomeLabels,
  callOutcomeSchema,
} from "@sales-crm/domain";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";

import { CustomerFormScreen } from "@/components/customer-detail/CustomerFormScreen";
import { RouteCustomer } from "@/components/customer-detail/RouteCustomer";
import { Card, Field, SegmentedControl, TextField } from "@/components/ui";
import { useEngine } from "@/lib/engine";

import { askForNextCall } from "./ask-for-next-call";
import { outcomeLooks } from "./outcome-looks";

const OUTCOMES = callOutcomeSchema.options.map((value) => ({
  value,
  label: callOutcomeLabels[value],
  tone: outcomeLooks[value].tone,
}));

export function RecordCallScreen(): ReactNode {
  return <RouteCustomer>{(customer) => <CallForm customer={customer} />}</RouteCustomer>;
}

function CallForm({ customer }: { customer: Customer }): ReactNode {
  const engine = useEngine();
  const form = useForm({
    resolver: zodResolver(callDetailsSchema),
    defaultValues: { outcome: "visited", notes: "" },
  });
  return (
    <CustomerFormScreen
      title="Record Call"
      customer={customer}
      form={form}
      save={async (details) => {
        const call = await engine.calls.record(customer.id, details);
        await askForNextCall(engine, customer.id, call.id);
      }}
    >
      <Card>
        <Controller
          control={form.control}
          name="outcome"
          render={({ field }) => (
            <Field label="Outcome">
              <SegmentedControl
                label="Outcome"
                segments={OUTCOMES}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <TextField control={form.control} name="notes" label="Notes" multiline />
      </Card>
    </CustomerFormScreen>
  );
}
