import { type ComponentProps, type ReactNode, useId, useState } from "react";
import { useController } from "react-hook-form";

import { Picker } from "@/components/ui/Picker";
import { Select } from "@/components/ui/Select";
import { territories } from "@/lib/resources";
import { type Typing, plainText } from "@/lib/typing";

import { Field, type Labelling } from "./Field";

interface NamedField extends Labelling {
  name: string;
}

interface TextFieldProps
  extends
    NamedField,
    Pick<ComponentProps<"input">, "type" | "inputMode" | "autoComplete" | "placeholder"> {
  typing?: Typing<never>;
  /** Makes it a text area of this height. */
  rows?: number;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { name, label, hint, span, typing = plainText, rows, ...input } = props;
  const { field, fieldState } = useController({ name });
  // The form holds the wire's value; the control keeps the text just as it was typed.
  const [typed, setTyped] = useState(() => typing.show(field.value as never));
  const Control = rows ? "textarea" : "input";
  return (
    <Field label={label} hint={hint} span={span} error={fieldState.error}>
      {(control) => (
        <Control
          autoComplete="off"
          {...control}
          {...input}
          ref={field.ref}
          name={name}
          rows={rows}
          className={rows ? "control block py-2.5" : "control"}
          value={typed}
          onChange={({ target }) => {
            setTyped(target.value);
            field.onChange(typing.read(target.value));
          }}
        />
      )}
    </Field>
  );
}

interface SelectFieldProps extends NamedField {
  /** Value → label. */
  options: Record<string, string>;
  disabled?: boolean;
  onChange?: () => void;
}

export function SelectField({
  name,
  options,
  disabled,
  onChange,
  ...labelling
}: SelectFieldProps): ReactNode {
  const { field, fieldState } = useController({ name, rules: { onChange } });
  return (
    <Field {...labelling} error={fieldState.error}>
      {(control) => (
        <Select {...control} {...field} options={Object.entries(options)} disabled={disabled} />
      )}
    </Field>
  );
}

export function CheckField({ name, label, hint }: Omit<NamedField, "span">): ReactNode {
  const { field, fieldState } = useController({ name });
  const noteId = useId();
  return (
    <div className="col-span-full">
      <label className="flex w-fit cursor-pointer items-center gap-3 py-1 font-medium">
        <input
          type="checkbox"
          ref={field.ref}
          aria-describedby={noteId}
          checked={field.value}
          onChange={field.onChange}
        />
        {label}
      </label>
      <p id={noteId} className="pl-7.5 text-caption text-muted">
        {fieldState.error ? (
          <span role="alert" className="font-medium text-red">
            {fieldState.error.message}
          </span>
        ) : (
          hint
        )}
      </p>
    </div>
  );
}

export function TerritoryField(labelling: Omit<Labelling, "label">): ReactNode {
  const { field, fieldState } = useController({ name: "territoryId" });
  return (
    <Field label="Territory" {...labelling} error={fieldState.error}>
      {(control) => (
        <Picker
          label="Territory"
          placeholder="Choose a territory"
          resource={territories}
          value={field.value ?? undefined}
          onChange={(id) => field.onChange(id ?? null)}
          input={{ ...control, ref: field.ref }}
        />
      )}
    </Field>
  );
}
