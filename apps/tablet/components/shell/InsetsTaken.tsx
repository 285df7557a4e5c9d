import { type ReactNode, useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

interface InsetsTakenProps {
  edge: "top" | "bottom" | null;
  children: ReactNode;
}

/** Tells the screens inside that a bar of ours already keeps them clear of this edge. */
export function InsetsTaken({ edge, children }: InsetsTakenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const left = useMemo(() => (edge ? { ...insets, [edge]: 0 } : insets), [edge, insets]);
  return <SafeAreaInsetsContext value={left}>{children}</SafeAreaInsetsContext>;
}
