import { type Bounds, getHeight, getHorizontalGap, getWidth, uniteBounds } from "../image/bounds";
import type { NumberLayout } from "./number-layout";

// In digit heights.
const MAX_OVERHANG = 0.35;
const MAX_SMALL_GLYPH_GAP = 0.35;
const MAX_WORD_GAP = 0.9;
const MAX_PUNCTUATION_DISTANCE = 0.6;
const MIN_LETTER_HEIGHT = 0.4;

const MAX_GLYPH_ASPECT_RATIO = 6;

/** The glyphs of the number and those that continue its line: signs, punctuation and words. */
export function findAdjoiningGlyphs(layout: NumberLayout): Bounds[] {
  const { bounds, digitHeight } = layout;
  const nearestFirst = layout.glyphs
    .filter((glyph) => isPartOfLine(glyph, layout))
    .sort((first, second) => getHorizontalGap(bounds, first) - getHorizontalGap(bounds, second));

  const adjoiningGlyphs: Bounds[] = [];
  let lineBounds = bounds;
  for (const glyph of nearestFirst) {
    // Only a full-size glyph may be a whole word space away.
    const relativeHeight = Math.min(1, getHeight(glyph) / digitHeight);
    const maxGap = Math.max(MAX_SMALL_GLYPH_GAP, MAX_WORD_GAP * relativeHeight ** 2);
    if (getHorizontalGap(lineBounds, glyph) <= maxGap * digitHeight) {
      adjoiningGlyphs.push(glyph);
      lineBounds = uniteBounds([lineBounds, glyph]);
    }
  }
  return adjoiningGlyphs;
}

/** Excludes rules, the label's border, and small print or a barcode beside the number. */
function isPartOfLine(glyph: Bounds, { bounds, digitHeight }: NumberLayout): boolean {
  const overhang = Math.max(bounds.top - glyph.top, glyph.bottom - bounds.bottom) / digitHeight;
  const isRule = getWidth(glyph) > Math.max(digitHeight, MAX_GLYPH_ASPECT_RATIO * getHeight(glyph));
  if (overhang > MAX_OVERHANG || isRule) {
    return false;
  }
  const distance = getHorizontalGap(bounds, glyph) / digitHeight;
  const isLetter = getHeight(glyph) >= MIN_LETTER_HEIGHT * digitHeight;
  if (glyph.left > bounds.left) {
    return isLetter || distance <= MAX_PUNCTUATION_DISTANCE;
  }
  const isOnBaseline = bounds.bottom - glyph.bottom <= MAX_OVERHANG * digitHeight;
  return (isLetter && isOnBaseline) || distance <= MAX_SMALL_GLYPH_GAP;
}
