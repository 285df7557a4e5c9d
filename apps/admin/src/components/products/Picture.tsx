import { clsx } from "clsx";
import { Package } from "lucide-react";
import type { ReactNode } from "react";

export const PICTURE_TYPES = "image/jpeg,image/png,image/webp";

interface PictureProps {
  src: string | null;
  alt?: string;
  className: string;
}

export function Picture({ src, alt = "", className }: PictureProps): ReactNode {
  const frame = clsx("shrink-0 rounded-xl", className);
  return src ? (
    <img
      src={src}
      alt={alt}
      loading="lazy"
      className={clsx(frame, "border border-line bg-white object-contain p-0.5")}
    />
  ) : (
    <span className={clsx(frame, "grid place-items-center bg-quiet text-edge")}>
      <Package className="size-2/5" />
    </span>
  );
}
