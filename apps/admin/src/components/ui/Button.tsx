import { clsx } from "clsx";
import { Download, LoaderCircle, type LucideIcon } from "lucide-react";
import Link from "next/link";
import type { ComponentProps, ReactNode } from "react";

const looks = {
  primary: "bg-brand text-white hover:brightness-90",
  tinted: "bg-blue-tint text-blue hover:bg-blue/15",
  plain: "border border-edge bg-card hover:bg-quiet",
  quiet: "text-blue hover:bg-blue-tint",
  danger: "bg-danger text-white hover:brightness-90",
  quietDanger: "text-red hover:bg-red-tint",
};

interface Appearance {
  look?: keyof typeof looks;
  icon?: LucideIcon;
}

const PRESSABLE =
  "inline-flex min-h-11 shrink-0 items-center justify-center gap-2 rounded-xl font-semibold whitespace-nowrap transition active:scale-97 disabled:pointer-events-none disabled:opacity-50";

export const buttonClass = (look: keyof typeof looks): string =>
  clsx(PRESSABLE, "px-4", looks[look]);

export function Button({
  look = "plain",
  icon: Icon,
  busy = false,
  disabled,
  className,
  children,
  ...button
}: Appearance & { busy?: boolean } & ComponentProps<"button">): ReactNode {
  return (
    <button
      type="button"
      disabled={disabled || busy}
      className={clsx(buttonClass(look), className)}
      {...button}
    >
      {busy ? (
        <LoaderCircle className="size-4 animate-spin" />
      ) : (
        Icon && <Icon className="size-4" />
      )}
      {children}
    </button>
  );
}

export function IconButton({
  label,
  icon: Icon,
  className,
  ...button
}: { label: string; icon: LucideIcon } & ComponentProps<"button">): ReactNode {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(PRESSABLE, "w-11 text-muted hover:bg-quiet hover:text-ink", className)}
      {...button}
    >
      <Icon className="size-5" />
    </button>
  );
}

interface LinkProps {
  href: string;
  children: ReactNode;
}

export function ButtonLink({
  look = "plain",
  icon: Icon,
  href,
  children,
}: Appearance & LinkProps): ReactNode {
  return (
    <Link href={href} className={buttonClass(look)}>
      {Icon && <Icon className="size-4" />}
      {children}
    </Link>
  );
}

/** The browser saves the file itself, so an export of any size never passes through the page. */
export function DownloadLink({ href, children }: LinkProps): ReactNode {
  return (
    <a href={href} download className={buttonClass("plain")}>
      <Download className="size-4" />
      {children}
    </a>
  );
}
