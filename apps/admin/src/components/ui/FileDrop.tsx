import type { LucideIcon } from "lucide-react";
import type { ReactNode } from "react";

interface FileDropProps {
  label: string;
  hint: string;
  icon: LucideIcon;
  accept: string;
  multiple?: boolean;
  disabled?: boolean;
  onChoose: (files: File[]) => void;
}

/** An unseen file input covers the area, so a click, the keyboard and a drop all reach it. */
export function FileDrop({
  label,
  hint,
  icon: Icon,
  onChoose,
  ...input
}: FileDropProps): ReactNode {
  return (
    <div className="relative flex min-w-0 flex-1 items-center gap-4 rounded-xl border border-dashed border-edge p-4 outline-blue hover:bg-quiet has-focus-visible:outline-2 has-disabled:opacity-60">
      <span className="grid size-11 shrink-0 place-items-center rounded-xl bg-blue-tint text-blue">
        <Icon className="size-5" />
      </span>
      <div className="min-w-0 wrap-anywhere">
        <p className="font-semibold text-blue">{label}</p>
        <p className="text-caption text-muted">{hint}</p>
      </div>
      <input
        type="file"
        aria-label={label}
        title=""
        className="absolute inset-0 size-full cursor-pointer opacity-0"
        onChange={({ target }) => {
          if (target.files?.length) onChoose([...target.files]);
          // So that the same file can be chosen again once it has been mended.
          target.value = "";
        }}
        {...input}
      />
    </div>
  );
}
