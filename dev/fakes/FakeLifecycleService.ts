import type { LifecycleService } from "../../apps/mobile/src/platform/lifecycle/LifecycleService";
import { Listeners } from "./Listeners";

export class FakeLifecycleService implements LifecycleService {
  isSplashScreenVisible = true;
  private isInForeground = true;
  private readonly listeners = new Listeners<boolean>();

  isActive = (): boolean => this.isInForeground;
  onActiveChange = this.listeners.addListener;

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setActive(isActive: boolean): void {
    this.isInForeground = isActive;
    this.listeners.emitValue(isActive);
  }
}
