import { GLYPH_CLASSES, type GlyphClass } from "@berapa/ocr/glyphs/glyph-classes";

export type Outcome = "found" | "missed" | "falsePositive" | "absent";

/** The confidence below which the app rejects a reading. */
const MIN_PROBABILITY = 0.8;

/** Compares the head's output, of shape [T, classes], with the labels of its T steps. */
export function scoreLine(
  probabilities: Float32Array,
  labels: readonly number[],
  glyphClass: GlyphClass,
): Outcome {
  const classIndex = GLYPH_CLASSES.indexOf(glyphClass);
  const labelsOfPredictedSteps = labels.filter(
    (_, step) => (probabilities[step * GLYPH_CLASSES.length + classIndex] ?? 0) >= MIN_PROBABILITY,
  );
  if (labels.includes(classIndex)) {
    return labelsOfPredictedSteps.includes(classIndex) ? "found" : "missed";
  }
  return labelsOfPredictedSteps.length > 0 ? "falsePositive" : "absent";
}
