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
  const signRuns = glyphRuns.filter(isSignRun);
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

function isSignRun({ className, probability }: ClassRun<GlyphClass>): boolean {
  return probability >= MIN_SIGN_PROBABILITY && SIGN_CLASSES.some((sign) => sign === className);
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
