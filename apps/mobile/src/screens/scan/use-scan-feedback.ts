import type { ScanFeedback } from "@berapa/ui/scan/scan-feedback";
import { useEffect, useState } from "react";

const FEEDBACK_DURATION_MS = 6000;

type ScanFeedbackState = {
  feedback: ScanFeedback | null;
  setFeedback(feedback: ScanFeedback | null): void;
};

/** Feedback clears itself after FEEDBACK_DURATION_MS, and when `isFocused` becomes false. */
export function useScanFeedback(isFocused: boolean): ScanFeedbackState {
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);

  useEffect(() => {
    if (feedback === null || !isFocused) {
      setFeedback(null);
      return;
    }
    const timerId = setTimeout(() => setFeedback(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [feedback, isFocused]);

  return { feedback, setFeedback };
}
