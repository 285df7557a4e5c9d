import { useWindowDimensions } from "react-native";

import { space, textScale } from "@/lib/design";

export const CARD_GAP = space.md;
export const CARD_PICTURE_HEIGHT = 104;

const NARROWEST_CARD = 164;
/** Below this, a row's columns and the toolbar's single line no longer fit. */
const ROOMY_WIDTH = 680;

export interface PadLayout {
  /** The width of the order beside the catalogue; null when the order is a sheet. */
  orderWidth: number | null;
  columns: number;
  compact: boolean;
}

/** Large system text needs the room that a narrower window would, so widths are divided by it. */
export function padLayout(window: { width: number; height: number; fontScale: number }): PadLayout {
  const scale = textScale(window.fontScale);
  const beside = window.width > window.height && window.width / scale >= 860;
  const orderWidth = beside ? Math.round(Math.min(380, window.width * 0.29) * scale) : null;
  const width = (window.width - 2 * space.lg - (orderWidth ? orderWidth + space.lg : 0)) / scale;
  return {
    orderWidth,
    columns: Math.max(1, Math.floor((width + CARD_GAP) / (NARROWEST_CARD + CARD_GAP))),
    compact: width < ROOMY_WIDTH,
  };
}

export const usePadLayout = (): PadLayout => padLayout(useWindowDimensions());
