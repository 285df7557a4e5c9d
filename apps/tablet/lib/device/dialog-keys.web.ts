import { type RefObject, useEffect, useEffectEvent } from "react";

const FOCUSABLE = ":is(input, textarea, select, button, [tabindex='0']):not(:disabled)";

/** Brings the focus into a dialog and keeps it there, and closes the uppermost one on Escape. */
export function useDialogKeys(ref: RefObject<HTMLElement | null>, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const dialog = ref.current;
    if (!dialog) return;
    const opener = document.activeElement as HTMLElement | null;
    if (!dialog.contains(opener)) dialog.focus();

    const onKey = (event: KeyboardEvent): void => {
      if ([...document.querySelectorAll("[aria-modal]")].at(-1) !== dialog) return;
      if (event.key === "Escape") close();
      if (event.key !== "Tab") return;
      const stops = [...dialog.querySelectorAll<HTMLElement>(FOCUSABLE)];
      if (event.shiftKey) stops.reverse();
      const current = stops.indexOf(document.activeElement as HTMLElement);
      stops[(current + 1) % stops.length]?.focus();
      event.preventDefault();
    };
    // While capturing, because a text box stops its keys from bubbling.
    document.addEventListener("keydown", onKey, true);
    return () => {
      document.removeEventListener("keydown", onKey, true);
      // Never back into a text box, which would raise the keyboard.
      if (document.activeElement === document.body && !opener?.matches("input")) opener?.focus();
    };
  }, [ref]);
}
