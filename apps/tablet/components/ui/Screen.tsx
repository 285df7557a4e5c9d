import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space, themedStyles, usePalette } from "@/lib/design";

const MAX_WIDTHS = { form: 680, readable: 920, full: undefined };

interface ScreenProps {
  /** Stays above what scrolls. */
  header?: ReactNode;
  /** Stays below what scrolls, and above the keyboard. */
  footer?: ReactNode;
  /** Turn it off when the content scrolls by itself, as a FlashList does. */
  scroll?: boolean;
  width?: keyof typeof MAX_WIDTHS;
  children: ReactNode;
}

/** A page. The layouts above it make room for the banner, the tab bar and the keyboard. */
export function Screen({
  header,
  footer,
  scroll = true,
  width = "readable",
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  return (
    <View style={[styles.page, insets]}>
      <LinearGradient colors={[palette.wash, palette.page]} style={styles.wash} />
      {header && <View style={[column, styles.header]}>{header}</View>}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.scrolled]}
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fixed]}>{children}</View>
      )}
      {footer && <View style={[column, styles.footer]}>{footer}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  wash: { position: "absolute", top: 0, left: 0, right: 0, height: 220 },
  column: { width: "100%", alignSelf: "center", paddingHorizontal: space.lg, gap: space.md },
  header: { paddingVertical: space.md },
  scrolled: { flexGrow: 1, paddingBottom: space.lg },
  fixed: { flex: 1 },
  footer: { paddingVertical: space.md },
}));
