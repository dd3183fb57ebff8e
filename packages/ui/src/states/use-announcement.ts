import { use, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { IsScreenFocusedContext } from "./is-screen-focused-context";

/** Speaks `message` through VoiceOver or TalkBack when it comes into view or changes. */
export function useAnnouncement(message: string | null): void {
  const isScreenFocused = use(IsScreenFocusedContext);
  useEffect(() => {
    if (message && isScreenFocused) {
      // Without `queue`, VoiceOver cuts off a limit warning for the confirmation that follows it.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message, isScreenFocused]);
}
