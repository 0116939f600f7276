import type { Unsubscribe } from "../Unsubscribe";

export interface LifecycleService {
  /** Returns true while the app is in the foreground. */
  isActive: () => boolean;
  onActiveChange: (listener: (isActive: boolean) => void) => Unsubscribe;
  hideSplashScreen(): void;
}
