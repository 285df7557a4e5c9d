import { messageOf } from "@sales-crm/offline";
import { create } from "zustand";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface Prompts {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: (Toast & { key: number }) | null;
}

export const usePrompts = create<Prompts>(() => ({ question: null, toast: null }));

/** Asks in a dialog. Closing it counts as no. */
export function confirm(question: Question): Promise<boolean> {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      usePrompts.setState({ question: null });
      resolve(confirmed);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
}

let toastsShown = 0;

export function toast(message: string, action?: Toast["action"]): void {
  usePrompts.setState({ toast: { message, action, key: ++toastsShown } });
}

export const dismissToast = (): void => usePrompts.setState({ toast: null });

/** For the `catch` of an action that has no field to put its error beside. */
export const toastError = (error: unknown): void => toast(messageOf(error));
