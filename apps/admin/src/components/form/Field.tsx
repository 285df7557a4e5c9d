import { clsx } from "clsx";
import { type ReactNode, useId } from "react";

const spans = {
  full: "col-span-6",
  twoThirds: "col-span-6 sm:col-span-4",
  half: "col-span-6 sm:col-span-3",
  third: "col-span-6 sm:col-span-2",
};

export interface Labelling {
  label: string;
  hint?: ReactNode;
  /** Its share of a row of the form. */
  span?: keyof typeof spans;
}

interface ControlProps {
  id: string;
  "aria-invalid": boolean;
  "aria-describedby": string;
}

interface FieldProps extends Labelling {
  error?: object;
  children: (control: ControlProps) => ReactNode;
}

/** The error of a list is nested under the item at fault. */
function messageOf(error: object | undefined): string | undefined {
  if (!error) return undefined;
  return "message" in error ? String(error.message) : messageOf(Object.values(error).find(Boolean));
}

/** A control with its label above it, and its hint or error below. */
export function Field({ label, hint, span = "full", error, children }: FieldProps): ReactNode {
  const id = useId();
  const noteId = `${id}-note`;
  const message = messageOf(error);
  return (
    <div className={clsx("min-w-0", spans[span])}>
      <label htmlFor={id} className="mb-1.5 block font-medium">
        {label}
      </label>
      {children({ id, "aria-invalid": Boolean(message), "aria-describedby": noteId })}
      <p
        id={noteId}
        role={message ? "alert" : undefined}
        className={clsx(
          "mt-1.5 text-caption wrap-anywhere empty:hidden",
          message ? "font-medium text-red" : "text-muted",
        )}
      >
        {message ?? hint}
      </p>
    </div>
  );
}
