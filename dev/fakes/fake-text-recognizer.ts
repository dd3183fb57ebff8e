import type { TextRecognizer } from "@berapa/core/recognition/text-recognizer";
import { waitForever } from "./wait";

/** `unavailable` rejects `loadModels` too; `failing` and `pending` affect only `recognizeLines`. */
export type RecognizerBehavior = "succeeds" | "failing" | "pending" | "unavailable";

export type FakeTextRecognizer = TextRecognizer & {
  setBehavior(behavior: RecognizerBehavior): void;
};

/** Adds fault injection to `baseRecognizer`. */
export function createFakeTextRecognizer(baseRecognizer: TextRecognizer): FakeTextRecognizer {
  let currentBehavior: RecognizerBehavior = "succeeds";

  return {
    async loadModels() {
      if (currentBehavior === "unavailable") {
        throw new Error('loadModels failed: behavior is "unavailable"');
      }
      await baseRecognizer.loadModels();
    },
    async recognizeLines(frame) {
      if (currentBehavior === "pending") {
        return waitForever();
      }
      if (currentBehavior !== "succeeds") {
        throw new Error(`recognizeLines failed: behavior is "${currentBehavior}"`);
      }
      return baseRecognizer.recognizeLines(frame);
    },
    setBehavior(behavior) {
      currentBehavior = behavior;
    },
  };
}
