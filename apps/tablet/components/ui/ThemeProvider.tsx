import { type ComponentProps, type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { darkPalette, lightPalette } from "@/lib/design";
import { paperTheme } from "@/lib/design/paper-theme";
import { PaletteContext } from "@/lib/design/theme";

import { Icon, type IconName } from "./Icon";

/** The icons that Paper and its date pickers ask for by their Material names. */
const PAPER_ICONS: Record<string, IconName> = {
  "calendar-blank": "calendar-outline",
  "chevron-left": "chevron-back",
  "chevron-right": "chevron-forward",
  "clock-outline": "time-outline",
  "keyboard-outline": "keypad-outline",
  "menu-down": "caret-down",
  "menu-up": "caret-up",
};

const paperSettings: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, size, color }) => (
    <Icon name={PAPER_ICONS[name] ?? (name as IconName)} size={size} color={color} />
  ),
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const palette = useColorScheme() === "dark" ? darkPalette : lightPalette;
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={theme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}
