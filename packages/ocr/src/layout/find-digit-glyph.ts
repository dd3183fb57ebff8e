import { findMaximum } from "@berapa/core/price-selection/find-maximum";
import { type Bounds, containsX, expandBounds, getHeight } from "../image/bounds";
import type { LineCharacter } from "../recognition/line-character";

/** In glyph heights. The model can place a digit just outside its glyph. */
const POSITION_TOLERANCE = { x: 0.25, y: 0 };

/** The tallest of `glyphs` at the position of `digit`. Touching digits share one glyph. */
export function findDigitGlyph(
  glyphs: readonly Bounds[],
  digit: LineCharacter,
): Bounds | undefined {
  const glyphsAtDigit = glyphs.filter((glyph) => containsX(glyph, digit.x));
  const nearbyGlyphs = glyphs.filter((glyph) =>
    containsX(expandBounds(glyph, POSITION_TOLERANCE), digit.x),
  );
  return findMaximum(glyphsAtDigit.length > 0 ? glyphsAtDigit : nearbyGlyphs, getHeight);
}
