import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { AppState } from "react-native";

import type { LifecycleService } from "./LifecycleService";

export function createExpoLifecycleService(): LifecycleService {
  preventAutoHideAsync().catch(console.warn);
  return {
    isActive: () => AppState.currentState === "active",
    onActiveChange(listener) {
      const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
      return () => subscription.remove();
    },
    hideSplashScreen: hide,
  };
}
