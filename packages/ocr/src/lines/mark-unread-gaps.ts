import { findDigitAfterUnreadGap } from "../layout/find-unread-gap";
import type { NumberLayout } from "../layout/number-layout";
import { getText, type LineCharacter, type Reading } from "../recognition/line-character";

const THOUSANDS_GROUP = /^\d{3}(?!\d)/;

/**
 * Restores a skipped space before three digits, where the parser can tell "1 299" from two numbers.
 * Any other skipped gap may be a decimal mark or a space, so its number is unreliable.
 */
export function markUnreadGaps(reading: Reading, layouts: readonly NumberLayout[]): Reading {
  const digitsAfterGaps = layouts.map(findDigitAfterUnreadGap);
  return reading.flatMap((character, index): LineCharacter[] => {
    if (!digitsAfterGaps.includes(character)) {
      return [character];
    }
    const remainder = reading.slice(index).filter(({ isSmall }) => !isSmall);
    return THOUSANDS_GROUP.test(getText(remainder))
      ? [{ ...character, text: " " }, character]
      : [{ ...character, defect: "partlyRead" }];
  });
}
