import type { Customer } from "@sales-crm/domain";
import { messageOf } from "@sales-crm/offline";
import type { ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { Button, Header, Notice, Screen } from "@/components/ui";
import { useLeaveGuard } from "@/lib/leave-guard";
import { goBack } from "@/lib/navigation";

interface CustomerFormScreenProps<Values extends FieldValues, Output> {
  title: string;
  customer: Customer;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel?: string;
  save: (values: Output) => Promise<void>;
  children: ReactNode;
}

/** A form about a customer. It closes once saved; after a failure it says why and keeps the input. */
export function CustomerFormScreen<Values extends FieldValues, Output>({
  title,
  customer,
  form,
  saveLabel = "Save",
  save,
  children,
}: CustomerFormScreenProps<Values, Output>): ReactNode {
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState(form);
  const release = useLeaveGuard(isDirty);
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
      release();
      goBack();
    } catch (error) {
      form.setError("root", { message: messageOf(error) });
    }
  });
  // The field at fault may be scrolled out of sight.
  const problem = errors.root?.message ?? "Something above needs another look.";
  return (
    <Screen
      width="form"
      header={<Header back title={title} subtitle={customer.name} />}
      footer={
        <>
          {Object.keys(errors).length > 0 && <Notice message={problem} />}
          <Button
            large
            label={saveLabel}
            busy={isSubmitting || isSubmitSuccessful}
            onPress={submit}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
