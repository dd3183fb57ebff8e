import { findMaximum } from "@berapa/core/price-selection/find-maximum";
import { type Bounds, getHeight, getHorizontalGap, getWidth } from "../image/bounds";
import { findDigitGlyph } from "../layout/find-digit-glyph";
import type { NumberLayout } from "../layout/number-layout";
import { getFullSizeDigits, type Reading } from "../recognition/line-character";

// In digit heights. A narrower shape is usually a rule, a barcode bar or a fragment.
const MIN_DIGIT_WIDTH = 0.3;
const MAX_DIGIT_GAP = 0.5;
const ALIGNMENT_TOLERANCE = 0.1;
const MAX_PUNCTUATION_HEIGHT = 0.35;

const PUNCTUATION = /[ .,，]/;

/**
 * True when a digit-sized glyph stands next to a digit and no character of `reading` accounts for
 * it. The model tends to skip a 1: 71 as 7, or 1,111 as 1,11.
 */
export function hasSkippedDigit(
  reading: Reading,
  { characters, glyphs, digitHeight }: NumberLayout,
): boolean {
  const letterSizedGlyphs = glyphs.filter(
    (glyph) => getHeight(glyph) > MAX_PUNCTUATION_HEIGHT * digitHeight,
  );
  const digitGlyphs = getFullSizeDigits(characters).flatMap(
    (digit) => findDigitGlyph(glyphs, digit) ?? [],
  );

  function hasDigitHeight(glyph: Bounds): boolean {
    return Math.abs(getHeight(glyph) - digitHeight) <= ALIGNMENT_TOLERANCE * digitHeight;
  }

  function isBesideDigit(glyph: Bounds): boolean {
    return digitGlyphs
      .filter(hasDigitHeight)
      .some(
        (digitGlyph) =>
          getHorizontalGap(glyph, digitGlyph) <= MAX_DIGIT_GAP * digitHeight &&
          Math.abs(glyph.bottom - digitGlyph.bottom) <= ALIGNMENT_TOLERANCE * digitHeight,
      );
  }

  return findUnreadGlyphs(reading, letterSizedGlyphs)
    .filter((glyph) => hasDigitHeight(glyph) && getWidth(glyph) >= MIN_DIGIT_WIDTH * digitHeight)
    .some(isBesideDigit);
}

/** A character's `x` is approximate, so it accounts for its nearest glyph and any that overlap it. */
function findUnreadGlyphs(reading: Reading, glyphs: Bounds[]): Bounds[] {
  const readGlyphs = reading
    .filter(({ text }) => !PUNCTUATION.test(text))
    .flatMap(
      ({ x }) => findMaximum(glyphs, ({ left, right }) => Math.min(x - left, right - x)) ?? [],
    );
  return glyphs.filter((glyph) =>
    readGlyphs.every((readGlyph) => getHorizontalGap(glyph, readGlyph) >= 0),
  );
}
