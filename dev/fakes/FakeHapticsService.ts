import type { HapticsService } from "../../apps/mobile/src/platform/haptics/HapticsService";

export class FakeHapticsService implements HapticsService {
  readonly playedFeedback: string[] = [];

  playFeedback(kind: string): void {
    this.playedFeedback.push(kind);
  }
}
