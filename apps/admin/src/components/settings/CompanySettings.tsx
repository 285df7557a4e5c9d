import { settingsInputSchema } from "@sales-crm/domain";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { toast } from "sonner";

import { CheckField, SelectField, TextField } from "@/components/form/fields";
import {
  FieldGrid,
  Form,
  FormError,
  Submit,
  changedValues,
  useWireForm,
} from "@/components/form/Form";
import { useLeaveGuard } from "@/components/form/use-leave-guard";
import { Section } from "@/components/ui/Page";
import { http, refresh } from "@/lib/api";
import { SETTINGS_PATH, useCompany } from "@/lib/company";
import { useCount } from "@/lib/queries";
import { orders } from "@/lib/resources";

const currencyNames = new Intl.DisplayNames("en", { type: "currency" });

/** What the browser knows, and the stored value even if it does not know that. */
const optionsOf = (
  known: string[],
  stored: string,
  label: (value: string) => string,
): Record<string, string> =>
  Object.fromEntries([...known, stored].sort().map((value) => [value, label(value)]));

export function CompanySettings(): ReactNode {
  const { settings } = useCompany();
  const hasOrders = Boolean(useCount(orders));
  const form = useWireForm(settingsInputSchema, settings);
  useLeaveGuard(form.formState.isDirty);

  async function save(values: FieldValues): Promise<void> {
    await http.patch(SETTINGS_PATH, changedValues(form.formState.defaultValues ?? {}, values));
    form.reset(values);
    await refresh();
    toast.success("Settings saved");
  }

  return (
    <Section title="Company" subtitle="Tablets take these up with their next sync.">
      <Form form={form} onSubmit={save}>
        <FieldGrid>
          <SelectField
            name="currency"
            label="Currency"
            span="half"
            disabled={hasOrders}
            options={optionsOf(
              Intl.supportedValuesOf("currency"),
              settings.currency,
              (code) => `${code} – ${currencyNames.of(code)}`,
            )}
            hint={
              hasOrders
                ? "Fixed, now that there are orders."
                : "It cannot be changed after the first order."
            }
          />
          <SelectField
            name="timeZone"
            label="Time zone"
            span="half"
            options={optionsOf(
              [...Intl.supportedValuesOf("timeZone"), "UTC"],
              settings.timeZone,
              (zone) => zone.replaceAll("_", " "),
            )}
            hint="Decides which day and week an order counts in."
          />
          <TextField
            name="hqEmail"
            label="Head office's email"
            type="email"
            hint="Shown to reps, so that they know whom to ask."
          />
          <CheckField
            name="io69CalendarEnabled"
            label="Calendar (IO69)"
            hint="Reps can add calendar events for a customer, and build the day's plan from their diary."
          />
          <CheckField
            name="io83NextCallPrompt"
            label="Next call prompt (IO83)"
            hint="After an order or a call, reps are asked when they will call again."
          />
          <FormError />
          <Submit className="col-span-full justify-self-end">Save settings</Submit>
        </FieldGrid>
      </Form>
    </Section>
  );
}
