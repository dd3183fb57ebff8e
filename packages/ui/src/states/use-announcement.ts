import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` through VoiceOver or TalkBack on mount and whenever it changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
