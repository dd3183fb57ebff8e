import { expandBounds, getHeight, isInside } from "../image/bounds";
import type { NumberLayout } from "../layout/number-layout";
import { getText, type Reading } from "../recognition/line-character";

/** One digit that no word or sign follows. */
const LONE_DIGIT = /^\D*\d(?! ?[A-Za-zบ\p{Sc}])\D*$/u;
const TOLERANCE = { x: 0.05, y: 0.05 };

/** True for a line of one digit that matches no separate shape: part of other text, or clutter. */
export function isStrayDigit(
  line: Reading,
  { glyphs, bounds, digitHeight }: NumberLayout,
): boolean {
  const hasOwnGlyph = glyphs.some(
    (glyph) => isInside(glyph, expandBounds(bounds, TOLERANCE)) && getHeight(glyph) >= digitHeight,
  );
  return LONE_DIGIT.test(getText(line)) && !hasOwnGlyph;
}
