import { type RefObject, useEffect, useRef, useState } from "react";
import { AccessibilityInfo, type View } from "react-native";
import { useAnnouncement } from "../states/use-announcement";
import { MOTION } from "../theme/tokens";

/**
 * Moves the screen reader focus to the view that takes the returned ref, once its overlay has
 * animated in. `announcement` waits for that, because a focus change interrupts speech.
 */
export function useScreenReaderFocus(announcement: string | null = null): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const [hasMovedFocus, setHasMovedFocus] = useState(false);
  useAnnouncement(hasMovedFocus ? announcement : null);

  useEffect(() => {
    function moveFocus(): void {
      if (viewRef.current !== null) {
        AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
      }
      setHasMovedFocus(true);
    }
    const timerId = setTimeout(moveFocus, MOTION.transitionDurationMs);
    return () => clearTimeout(timerId);
  }, []);

  return viewRef;
}
