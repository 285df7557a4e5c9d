import { MD3DarkTheme, MD3LightTheme, type MD3Theme, configureFonts } from "react-native-paper";

import { type Palette, darkPalette, font, radius } from "./tokens";

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette === darkPalette ? MD3DarkTheme : MD3LightTheme;
  const { card } = palette;
  return {
    ...base,
    roundness: radius.control / 3,
    fonts: configureFonts({ config: { fontFamily: font.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: palette.blue.text,
      onPrimary: card,
      primaryContainer: palette.blue.tint,
      onPrimaryContainer: palette.blue.text,
      secondaryContainer: palette.blue.tint,
      onSecondaryContainer: palette.blue.text,
      background: palette.page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.quiet,
      // The date picker fades its month's name, which the secondary colour could not bear.
      onSurfaceVariant: palette.text,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.red.text,
      inverseSurface: "#1e293b",
      inverseOnSurface: darkPalette.text,
      inversePrimary: darkPalette.blue.text,
      backdrop: palette.backdrop,
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
