import type { Size } from "@berapa/core/recognition/geometry";
import { type Bounds, expandBounds, getHorizontalGap } from "../image/bounds";
import { createSubregion, getCorners, type Region } from "../image/region";
import { findAdjoiningGlyphs } from "../layout/find-adjoining-glyphs";
import type { NumberLayout } from "../layout/number-layout";
import { getText } from "../recognition/line-character";

// The blank that must lie between the text and a side of the frame, in digit heights. It is about
// as wide as the gap before a further glyph.
const DIGIT_CLEARANCE = 0.15;
const SEPARATOR_CLEARANCE = 0.2;
const NEIGHBOR_CLEARANCE = 0.03;
const DETACHED_CENTS_CLEARANCE = 1.2;

// Digits have empty corners, which must not count when the line is tilted.
const VERTICAL_TEST_MARGINS = { x: -0.2, y: 0.03 };
const HORIZONTAL_TEST_MARGINS = { x: 0, y: -0.15 };

// In digit heights.
const MAX_NEIGHBOR_GAP = 0.6;
const MAX_DIGIT_OVERHANG = 0.12;
const SMALL_DIGIT_PITCH = 0.4;
const MAX_SEPARATOR_GAP = 0.3;
const MAX_SEPARATOR_RISE = 0.35;

/** A fraction of the frame's height. Taller digits leave no room for a larger number beside them. */
const MAX_CENTS_HEIGHT = 0.28;

/** True when the number, or a glyph beside it, may continue beyond the edge of the frame. */
export function isCutOff(frameSize: Size, region: Region, layout: NumberLayout): boolean {
  const { bounds, digitHeight } = layout;

  function lacksClearance(text: Bounds, leftClearance: number, rightClearance: number): boolean {
    const corners = getCorners(
      createSubregion(region, expandBounds(text, HORIZONTAL_TEST_MARGINS)),
    );
    const minX = 1 + leftClearance * digitHeight;
    const maxX = frameSize.width - 1 - rightClearance * digitHeight;
    return corners.some(({ x }) => x < minX || x > maxX);
  }

  function isNeighborCutOff(glyph: Bounds): boolean {
    const clearance = isSeparator(glyph, layout) ? SEPARATOR_CLEARANCE : NEIGHBOR_CLEARANCE;
    return lacksClearance(glyph, clearance, clearance);
  }

  const corners = getCorners(createSubregion(region, expandBounds(bounds, VERTICAL_TEST_MARGINS)));
  const leftClearance = mayBeCents(layout, frameSize) ? DETACHED_CENTS_CLEARANCE : DIGIT_CLEARANCE;
  return (
    corners.some(({ y }) => y < 1 || y > frameSize.height - 1) ||
    lacksClearance(bounds, leftClearance, DIGIT_CLEARANCE) ||
    findAdjoiningGlyphs(layout)
      .filter((glyph) => mayContinueNumber(glyph, layout))
      .some(isNeighborCutOff)
  );
}

/** True for a glyph that stands where a further digit or separator would. */
function mayContinueNumber(glyph: Bounds, layout: NumberLayout): boolean {
  const { bounds, characters, digitHeight } = layout;
  const overhang = Math.max(bounds.top - glyph.top, glyph.bottom - bounds.bottom);
  const isAligned = overhang < MAX_DIGIT_OVERHANG * digitHeight || isSeparator(glyph, layout);
  const nextSmallDigitX = (characters.at(-1)?.x ?? 0) + SMALL_DIGIT_PITCH * digitHeight;
  const isNear =
    getHorizontalGap(glyph, bounds) < MAX_NEIGHBOR_GAP * digitHeight ||
    (glyph.left > bounds.left && glyph.left < nextSmallDigitX);
  return isAligned && isNear;
}

function isSeparator(glyph: Bounds, { bounds, digitHeight }: NumberLayout): boolean {
  return (
    bounds.bottom - glyph.top < MAX_SEPARATOR_RISE * digitHeight &&
    getHorizontalGap(glyph, bounds) < MAX_SEPARATOR_GAP * digitHeight
  );
}

function mayBeCents({ characters, digitHeight }: NumberLayout, frameSize: Size): boolean {
  return /^\d{2,3}$/.test(getText(characters)) && digitHeight < MAX_CENTS_HEIGHT * frameSize.height;
}
