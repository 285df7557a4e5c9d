import type { ReactNode } from "react";
import { ScrollView, View, useWindowDimensions } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, space, textScale, themedStyles, useIsCramped, useIsNarrow } from "@/lib/design";

import { Dialog } from "./Dialog";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays below what scrolls. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to the content, as a FlashList needs. */
  fill?: boolean;
  /** Rises from the bottom edge at any width; otherwise it does so only in a narrow window. */
  docked?: boolean;
  maxWidth?: number;
  children: ReactNode;
}

/**
 * Open for as long as it is rendered. It is drawn in a portal, out of reach of its route's hooks,
 * and a text box in it should keep its state in it too.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  fill = false,
  docked = false,
  maxWidth = 520,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const atBottom = useIsNarrow() || docked;
  const cramped = useIsCramped();
  const scale = textScale(useWindowDimensions().fontScale);
  const { bottom } = useSafeAreaInsets();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={atBottom ? styles.bottomPlace : styles.centrePlace}
        contentContainerStyle={[styles.frame, fill && styles.fill, { maxWidth: maxWidth * scale }]}
      >
        <Dialog
          onClose={onClose}
          aria-label={title}
          style={[
            styles.sheet,
            fill && styles.fill,
            atBottom && [styles.docked, { paddingBottom: space.xl + bottom }],
          ]}
        >
          <View style={styles.header}>
            <View style={styles.fill}>
              <Text role="heading" aria-level={2} variant={cramped ? "section" : "title"}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" tone="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {fill ? (
            <View style={[styles.body, styles.fill]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.body}>{footer}</View>}
        </Dialog>
      </Modal>
    </Portal>
  );
}

const useStyles = themedStyles((palette) => ({
  centrePlace: { alignItems: "center", padding: space.xxl },
  bottomPlace: {
    alignItems: "center",
    justifyContent: "flex-end",
    paddingTop: space.xxxl,
    marginBottom: 0,
  },
  frame: { width: "100%", maxHeight: "100%", borderRadius: radius.sheet },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    gap: space.md,
    paddingTop: space.md,
    paddingBottom: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
    boxShadow: palette.raisedShadow,
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  body: { paddingHorizontal: space.xl, gap: space.md },
}));
