import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import {
  type FieldValues,
  FormProvider,
  type UseFormReturn,
  get,
  useForm,
  useFormState,
} from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/Notice";
import { Refusal } from "@/lib/api";

/** A form's values have the shape of the wire, so the schema that the server uses checks them. */
export function useWireForm(schema: z.ZodObject, initial: FieldValues): UseFormReturn {
  const check = zodResolver(schema);
  return useForm({
    defaultValues: initial,
    async resolver(...input) {
      const result = await check(...input);
      if (Object.keys(result.errors).length > 0) return result;
      return { errors: {}, values: z.encode(schema, result.values) };
    },
  });
}

/** A PATCH carries only these, so that it never undoes what someone else changed meanwhile. */
export const changedValues = (before: FieldValues, after: FieldValues): FieldValues =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );

interface FormProps {
  form: UseFormReturn;
  onSubmit: (values: FieldValues) => Promise<unknown>;
  /** The field at fault, for each code of a refusal that does not name one itself. */
  blame?: Record<string, string>;
  children: ReactNode;
}

export function Form({ form, onSubmit, blame = {}, children }: FormProps): ReactNode {
  function showRefusal(error: Error): void {
    const blamed = error instanceof Refusal && blame[error.code];
    const named = error instanceof Refusal ? error.details.fields : undefined;
    const faults = Object.entries(named ?? (blamed ? { [blamed]: error.message } : {})).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, message] of faults) form.setError(name, { message }, { shouldFocus: true });
    if (faults.length === 0) form.setError("root", { message: error.message });
  }

  return (
    <FormProvider {...form}>
      <form
        noValidate
        onSubmit={form.handleSubmit((values) => onSubmit(values).catch(showRefusal))}
      >
        {children}
      </form>
    </FormProvider>
  );
}

export function FieldGrid({ children }: { children: ReactNode }): ReactNode {
  return <div className="grid grid-cols-6 gap-4 px-5 pb-5">{children}</div>;
}

/** A failure that belongs to no one field. */
export function FormError(): ReactNode {
  return <ErrorNotice error={useFormState().errors.root} />;
}

export function Submit({
  children,
  className,
}: {
  children: string;
  className?: string;
}): ReactNode {
  return (
    <Button type="submit" look="primary" busy={useFormState().isSubmitting} className={className}>
      {children}
    </Button>
  );
}
