import { type ClassRun, isInRun } from "./find-class-runs";
import { isDigit, type LineCharacter, type Reading } from "./line-character";

const MIN_UNREAD_PROBABILITY = 0.9;
const MIN_UNREAD_STEP_COUNT = 2;
/** In time steps, from a full-size digit to the small digits after it. */
const MAX_SMALL_DIGIT_DISTANCE = 6;

/** Applies the time steps that the glyph classifier labelled "smallDigit" to `reading`. */
export function markSmallDigits(
  reading: Reading,
  smallDigitRuns: readonly ClassRun<string>[],
): Reading {
  const digits = reading.filter(isDigit);
  const unreadRuns = smallDigitRuns.filter(
    (run) =>
      run.probability >= MIN_UNREAD_PROBABILITY &&
      run.endStep - run.startStep >= MIN_UNREAD_STEP_COUNT &&
      !digits.some(({ x }) => isInRun(x, run)),
  );

  return reading.map((character, index): LineCharacter => {
    if (!isDigit(character)) {
      return character;
    }
    const next = reading[index + 1];
    const isLastDigit = next === undefined || !isDigit(next);
    const precedesUnreadRun = unreadRuns.some(
      ({ startStep }) =>
        character.x < startStep && character.x > startStep - MAX_SMALL_DIGIT_DISTANCE,
    );
    return {
      ...character,
      isSmall: smallDigitRuns.some((run) => isInRun(character.x, run)),
      defect: isLastDigit && precedesUnreadRun ? "partlyRead" : null,
    };
  });
}
