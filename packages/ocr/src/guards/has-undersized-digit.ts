import { type Bounds, getHeight } from "../image/bounds";
import { findDigitGlyph } from "../layout/find-digit-glyph";
import type { NumberLayout } from "../layout/number-layout";
import { getFullSizeDigits } from "../recognition/line-character";

// Fractions of the height of a full-size digit. A glyph below the minimum is a fragment.
const MIN_GLYPH_HEIGHT = 0.3;
const MAX_LEADING_GLYPH_HEIGHT = 0.72;
const MAX_CENTS_HEIGHT = 0.84;
const MIN_CENTS_RAISE = 0.15;

const CENTS_DIGIT_COUNT = 2;

/**
 * True when smaller text was read as full-size digits: a sign or another number at the start, or
 * raised cents at the end of an integer (22⁹⁰ as 2290).
 */
export function hasUndersizedDigit({ characters, glyphs }: NumberLayout): boolean {
  const digits = getFullSizeDigits(characters);
  const digitGlyphs = digits.map((digit) => findDigitGlyph(glyphs, digit));
  const [first, last] = [digitGlyphs[0], digitGlyphs.at(-1)];
  if (first && last && isSmaller(first, last, MAX_LEADING_GLYPH_HEIGHT)) {
    return true;
  }
  if (digits.length < characters.length || digits.length <= CENTS_DIGIT_COUNT) {
    return false;
  }
  // A first digit that has no glyph, unlike the last ones, may be too tall for the measured rows.
  return digitGlyphs
    .slice(-CENTS_DIGIT_COUNT)
    .some((glyph) => glyph && (first === undefined || isRaisedCents(glyph, first)));
}

function isSmaller(glyph: Bounds, reference: Bounds, maxHeight: number): boolean {
  const height = getHeight(glyph) / getHeight(reference);
  return height >= MIN_GLYPH_HEIGHT && height <= maxHeight;
}

function isRaisedCents(glyph: Bounds, reference: Bounds): boolean {
  const raise = (reference.bottom - glyph.bottom) / getHeight(reference);
  return raise >= MIN_CENTS_RAISE && isSmaller(glyph, reference, MAX_CENTS_HEIGHT);
}
