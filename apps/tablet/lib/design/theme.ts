import { createContext, useContext } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { type Palette, darkPalette, lightPalette } from "./tokens";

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

/** True in split view and on a phone. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < 600;
