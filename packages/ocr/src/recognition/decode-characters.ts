import { type GlyphClass, SIGN_CLASSES } from "../glyphs/glyph-classes";
import { type ClassRun, findClassRuns, isInRun, type Prediction } from "./find-class-runs";
import type { LineCharacter, Reading } from "./line-character";
import { markSmallDigits } from "./mark-small-digits";

const MIN_SIGN_PROBABILITY = 0.7;

/**
 * Greedy CTC decoding, corrected by the glyph classifier: a currency sign replaces whatever was
 * read in its place, and small digits are marked. Each `x` of the result is in time steps.
 */
export function decodeCharacters(
  textPredictions: readonly Prediction<string>[],
  glyphPredictions: readonly Prediction<GlyphClass>[],
): Reading {
  const glyphRuns = findClassRuns(glyphPredictions);
  const signRuns = findSignRuns(glyphRuns);
  const characters = findClassRuns(textPredictions)
    .flatMap(createCharacters)
    .filter(({ x }) => !signRuns.some((run) => isInRun(x, run)))
    .concat(signRuns.flatMap(createCharacters))
    .sort((first, second) => first.x - second.x);
  return markSmallDigits(
    characters,
    glyphRuns.filter((run) => run.className === "smallDigit"),
  );
}

/** Two weak signs side by side are one sign that the classifier cannot name: ₱ or ₽. */
function findSignRuns(glyphRuns: readonly ClassRun<GlyphClass>[]): ClassRun<GlyphClass>[] {
  const signRuns = glyphRuns.filter(({ className }) =>
    SIGN_CLASSES.some((sign) => sign === className),
  );
  const weakRuns = signRuns.filter(({ probability }) => probability < MIN_SIGN_PROBABILITY);
  return signRuns.filter(
    (run) => !weakRuns.includes(run) || weakRuns.some(({ startStep }) => startStep === run.endStep),
  );
}

/** A class of several letters, such as บาท, is spread evenly over its run. */
function createCharacters({
  className,
  probability,
  startStep,
  endStep,
}: ClassRun<string>): LineCharacter[] {
  const stepsPerCharacter = (endStep - startStep) / className.length;
  return className.split("").map((text, index) => ({
    text,
    confidence: probability,
    x: startStep + (index + 0.5) * stepsPerCharacter,
    isSmall: false,
    defect: null,
  }));
}
