import { ConsumedInset, ScreenFocusContext } from "@luxkontor/ui";
import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren } from "react";

import { ErrorBoundary } from "../components/ErrorBoundary";

interface ScreenBoundaryProps {
  /** The edge at which the navigator's header or tab bar covers the safe area inset. */
  consumedEdge: "top" | "bottom" | null;
}

/** Wraps each screen of a navigator. */
export function ScreenBoundary({ consumedEdge, children }: PropsWithChildren<ScreenBoundaryProps>) {
  return (
    <ScreenFocusContext value={useIsFocused()}>
      <ConsumedInset edge={consumedEdge}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </ConsumedInset>
    </ScreenFocusContext>
  );
}
