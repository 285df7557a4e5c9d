import { clsx } from "clsx";
import { X } from "lucide-react";
import { type ReactNode, useId } from "react";

import { IconButton } from "./Button";
import { Dialog } from "./Dialog";

const widths = { narrow: "max-w-md", medium: "max-w-2xl", wide: "max-w-4xl" };
export type ModalWidth = keyof typeof widths;

interface ModalProps {
  title: string;
  badges?: ReactNode;
  width?: ModalWidth;
  onClose: () => void;
  children: ReactNode;
}

export function Modal({
  title,
  badges,
  width = "medium",
  onClose,
  children,
}: ModalProps): ReactNode {
  const titleId = useId();
  return (
    <Dialog aria-labelledby={titleId} onDismiss={onClose} className="scroll-pb-24">
      <div
        className={clsx(
          "mx-auto my-2 w-[calc(100%-1rem)] rounded-[20px] border border-line bg-card shadow-2xl sm:my-12",
          "print:m-0 print:w-full print:max-w-none print:border-0 print:shadow-none",
          widths[width],
        )}
      >
        <header className="flex items-start gap-3 py-3 pr-3 pl-5">
          <div className="flex min-h-11 min-w-0 flex-1 flex-wrap items-center gap-x-3 gap-y-1">
            <h2 id={titleId} className="text-[1.375rem]/7 font-bold tracking-tight wrap-anywhere">
              {title}
            </h2>
            {badges}
          </div>
          <IconButton label="Close" icon={X} onClick={onClose} className="print:hidden" />
        </header>
        {children}
      </div>
    </Dialog>
  );
}

/** Stays in view while a long record scrolls. */
export function ModalFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <footer className="sticky bottom-0 flex flex-wrap items-center justify-end gap-2 rounded-b-[20px] border-t border-line bg-card px-5 py-3 print:hidden">
      {children}
    </footer>
  );
}
