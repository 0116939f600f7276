import { AccessibilityInfo } from "react-native";

import { useServices } from "../../../runtime/useRuntime";

/** Returns a function that reports the outcome of a scan without sight: by vibration and to the screen reader. */
export function useScanFeedback(): (kind: "success" | "error", announcement: string) => void {
  const { haptics } = useServices();
  return (kind, announcement) => {
    haptics.playFeedback(kind);
    AccessibilityInfo.announceForAccessibility(announcement);
  };
}
