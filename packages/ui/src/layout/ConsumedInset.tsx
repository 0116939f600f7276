import { type PropsWithChildren, useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

/** Tells its children that a header, a tab bar or the keyboard already covers the safe area inset at edge. */
export function ConsumedInset({ edge, children }: PropsWithChildren<{ edge: "top" | "bottom" | null }>) {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => (edge ? { ...insets, [edge]: 0 } : insets), [insets, edge]);
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
