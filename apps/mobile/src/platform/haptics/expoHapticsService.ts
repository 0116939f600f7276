import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import type { HapticsService } from "./HapticsService";

const FEEDBACK_TYPES = { success: NotificationFeedbackType.Success, error: NotificationFeedbackType.Error };

export const expoHapticsService: HapticsService = {
  playFeedback(kind) {
    notificationAsync(FEEDBACK_TYPES[kind]).catch(console.warn);
  },
};
