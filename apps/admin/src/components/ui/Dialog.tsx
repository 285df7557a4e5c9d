import { clsx } from "clsx";
import { type ComponentProps, type ReactNode, useLayoutEffect, useRef } from "react";
import { createPortal } from "react-dom";

interface DialogProps extends ComponentProps<"dialog"> {
  /** Called on Escape and on a press outside. The dialog is open for as long as it is rendered. */
  onDismiss: () => void;
}

/** The browser's modal dialog, which holds the focus and gives it back, over the whole window. */
export function Dialog({ onDismiss, className, ...props }: DialogProps): ReactNode {
  const ref = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return createPortal(
    <dialog
      ref={ref}
      className={clsx(
        "size-full max-h-none max-w-none overflow-y-auto bg-transparent text-ink outline-none backdrop:bg-scrim",
        "print:absolute print:h-auto print:overflow-visible print:p-0 print:backdrop:hidden",
        className,
      )}
      onKeyDown={(event) => {
        // Left to itself, the browser closes on a second Escape without letting us ask first.
        if (event.key !== "Escape" || event.defaultPrevented) return;
        event.preventDefault();
        onDismiss();
      }}
      onCancel={(event) => {
        if (event.target !== ref.current) return;
        event.preventDefault();
        onDismiss();
      }}
      onMouseDown={(event) => {
        const onScrollbar = event.clientX >= event.currentTarget.clientWidth;
        if (event.target === ref.current && !onScrollbar) onDismiss();
      }}
      {...props}
    />,
    document.body,
  );
}
