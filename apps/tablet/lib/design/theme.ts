import { createContext, useContext } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { LARGEST_TEXT_SCALE, type Palette, darkPalette, lightPalette } from "./tokens";

export const PaletteContext = createContext(lightPalette);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Makes both themes' sheets once and returns a hook that picks one, so a render builds no styles. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(lightPalette));
  const dark = StyleSheet.create(describe(darkPalette));
  return function useStyles() {
    return usePalette() === darkPalette ? dark : light;
  };
}

/** How much larger the system draws text, within what our text allows. */
export const textScale = (fontScale: number): number =>
  Math.min(LARGEST_TEXT_SCALE, Math.max(1, fontScale));

/** The window's width as text feels it: large text needs the room that a narrower window would. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / textScale(fontScale);
}

/** True in split view, on a phone, and with large text. */
export const useIsNarrow = (): boolean => useTextWidth() < 600;

/** True with large text in a narrow window, where no two pieces of text fit side by side. */
export const useIsCramped = (): boolean => useTextWidth() < 260;
