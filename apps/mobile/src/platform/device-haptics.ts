import type { HapticEvent, Haptics } from "@berapa/client/device/device-services";
import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";

const FEEDBACK_BY_EVENT: Record<HapticEvent, () => Promise<void>> = {
  shutter: () => impactAsync(ImpactFeedbackStyle.Medium),
  entryAdded: () => notificationAsync(NotificationFeedbackType.Success),
  scanRejected: () => notificationAsync(NotificationFeedbackType.Error),
  limitCrossed: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  playFeedback(event) {
    void FEEDBACK_BY_EVENT[event]();
  },
};
