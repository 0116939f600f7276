export interface HapticsService {
  playFeedback(kind: "success" | "error"): void;
}
