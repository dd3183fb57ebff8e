import { findMaximum } from "@berapa/core/price-selection/find-maximum";
import { type Bounds, containsX, getHeight } from "../image/bounds";
import type { LineCharacter } from "../recognition/line-character";

/** The tallest of `glyphs` at the position of `digit`. Touching digits share one glyph. */
export function findDigitGlyph(
  glyphs: readonly Bounds[],
  digit: LineCharacter,
): Bounds | undefined {
  const glyphsAtDigit = glyphs.filter((glyph) => containsX(glyph, digit.x));
  return findMaximum(glyphsAtDigit, getHeight);
}
