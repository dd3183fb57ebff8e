import { findMaximum } from "@berapa/core/price-selection/find-maximum";
import { type Bounds, containsX, getHeight } from "../image/bounds";
import type { NumberLayout } from "../layout/number-layout";
import { getFullSizeDigits } from "../recognition/line-character";

// Fractions of the height of the first digit. A glyph below the minimum is a fragment.
const MIN_CENTS_HEIGHT = 0.3;
const MAX_CENTS_HEIGHT = 0.84;
const MIN_CENTS_RAISE = 0.15;

const MIN_DIGIT_COUNT = 3;

/** True when raised cents were read as the last two digits of an integer: 22⁹⁰ as 2290. */
export function hasUndersizedDigit({ characters, glyphs }: NumberLayout): boolean {
  if (
    characters.length < MIN_DIGIT_COUNT ||
    getFullSizeDigits(characters).length < characters.length
  ) {
    return false;
  }
  const digitGlyphs = characters.map(({ x }) =>
    findMaximum(
      glyphs.filter((glyph) => containsX(glyph, x)),
      getHeight,
    ),
  );
  const [firstGlyph] = digitGlyphs;
  return digitGlyphs
    .slice(-2)
    .some((glyph) => glyph && firstGlyph && isRaisedAndSmaller(glyph, firstGlyph));
}

function isRaisedAndSmaller(glyph: Bounds, reference: Bounds): boolean {
  const height = getHeight(glyph) / getHeight(reference);
  const raise = (reference.bottom - glyph.bottom) / getHeight(reference);
  return height >= MIN_CENTS_HEIGHT && height <= MAX_CENTS_HEIGHT && raise >= MIN_CENTS_RAISE;
}
