import { type PropsWithChildren, useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

/** Tells its children that a header or a tab bar already covers the safe area inset at edge. */
export function ConsumedInset({ edge, children }: PropsWithChildren<{ edge: "top" | "bottom" }>) {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => ({ ...insets, [edge]: 0 }), [insets, edge]);
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
