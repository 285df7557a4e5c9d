import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { create } from "zustand";

import { useDialogKeys } from "@/lib/device/dialog-keys";

const useOpenDialogs = create(() => 0);

interface DialogProps extends ViewProps {
  "aria-label": string;
  onClose: () => void;
}

/** What makes a sheet modal for a keyboard and a screen reader. */
export function Dialog({ onClose, style, ...props }: DialogProps): ReactNode {
  const ref = useRef<View>(null);
  useDialogKeys(ref, onClose);
  useEffect(() => {
    useOpenDialogs.setState((open) => open + 1);
    return () => useOpenDialogs.setState((open) => open - 1);
  }, []);
  return (
    <View
      ref={ref}
      role="dialog"
      aria-modal
      tabIndex={-1}
      style={[styles.noRing, style]}
      {...props}
    />
  );
}

/** Android knows no modal views, so TalkBack has to be kept from what lies behind one. */
export function BehindDialogs({ children }: { children: ReactNode }): ReactNode {
  const covered = useOpenDialogs((open) => open > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={covered ? "no-hide-descendants" : "auto"}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  noRing: { outlineStyle: "solid", outlineWidth: 0 },
  fill: { flex: 1 },
});
