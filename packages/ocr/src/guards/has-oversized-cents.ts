import { containsX, getHeight } from "../image/bounds";
import { findDigitGlyph } from "../layout/find-digit-glyph";
import type { NumberLayout } from "../layout/number-layout";
import { getFullSizeDigits, type LineCharacter } from "../recognition/line-character";

/** In digit heights. */
const MIN_FULL_HEIGHT = 0.92;

/** True when digits that were read as small are as tall as the others: 146 as 1⁴⁶. */
export function hasOversizedCents({ characters, glyphs, digitHeight }: NumberLayout): boolean {
  const fullSizeDigits = getFullSizeDigits(characters);
  const smallDigits = characters.filter(({ isSmall }) => isSmall);

  function hasFullHeight(digit: LineCharacter): boolean {
    const glyph = findDigitGlyph(glyphs, digit);
    if (glyph === undefined || fullSizeDigits.some(({ x }) => containsX(glyph, x))) {
      return false;
    }
    return getHeight(glyph) >= MIN_FULL_HEIGHT * digitHeight;
  }

  return smallDigits.length > 0 && smallDigits.every(hasFullHeight);
}
