import type { ReactNode } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { Field } from "./Field";
import { Input, type InputProps } from "./Input";

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  InputProps,
  "aria-label" | "value" | "onChangeText" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  ...props
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <Input
        {...props}
        ref={field.ref}
        aria-label={label}
        invalid={fieldState.invalid}
        value={field.value ?? ""}
        onChangeText={field.onChange}
        onBlur={(event) => {
          field.onBlur();
          props.onBlur?.(event);
        }}
      />
    </Field>
  );
}
