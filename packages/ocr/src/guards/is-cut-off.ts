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
const HORIZONTAL_TEST_INSET = -0.15;

// In digit heights.
const MAX_NEIGHBOR_GAP = 0.6;
const SMALL_DIGIT_PITCH = 0.4;
const MAX_SEPARATOR_GAP = 0.3;
const MAX_SEPARATOR_RISE = 0.35;

/** A fraction of the frame's height. Taller digits leave no room for a larger number beside them. */
const MAX_CENTS_HEIGHT = 0.3;

/** True when the number, or a glyph beside it, may continue beyond the edge of the frame. */
export function isCutOff(frameSize: Size, region: Region, layout: NumberLayout): boolean {
  const { bounds, digitHeight } = layout;

  /** In digit heights. */
  function getSideDistances(glyph: Bounds): { left: number; right: number } {
    const inset = expandBounds(glyph, { x: 0, y: HORIZONTAL_TEST_INSET });
    const xs = getCorners(createSubregion(region, inset)).map(({ x }) => x);
    return {
      left: (Math.min(...xs) - 1) / digitHeight,
      right: (frameSize.width - 1 - Math.max(...xs)) / digitHeight,
    };
  }

  function lacksClearance(glyph: Bounds, clearance: number): boolean {
    const { left, right } = getSideDistances(glyph);
    return Math.min(left, right) < clearance;
  }

  const corners = getCorners(createSubregion(region, expandBounds(bounds, VERTICAL_TEST_MARGINS)));
  return (
    corners.some(({ y }) => y < 1 || y > frameSize.height - 1) ||
    lacksClearance(bounds, DIGIT_CLEARANCE) ||
    findNeighbors(layout).some((glyph) =>
      lacksClearance(glyph, isSeparator(glyph, layout) ? SEPARATOR_CLEARANCE : NEIGHBOR_CLEARANCE),
    ) ||
    (mayBeCents(layout, frameSize) && getSideDistances(bounds).left < DETACHED_CENTS_CLEARANCE)
  );
}

/** The glyphs as near as a further digit would be, also after any small digits. */
function findNeighbors(layout: NumberLayout): Bounds[] {
  const { bounds, characters, digitHeight } = layout;
  const nextSmallDigitX = (characters.at(-1)?.x ?? 0) + SMALL_DIGIT_PITCH * digitHeight;
  return findAdjoiningGlyphs(layout)
    .filter(
      (glyph) =>
        glyph.top > bounds.top - 0.12 * digitHeight &&
        (glyph.bottom < bounds.bottom + 0.12 * digitHeight || isSeparator(glyph, layout)),
    )
    .filter(
      (glyph) =>
        getHorizontalGap(glyph, bounds) < MAX_NEIGHBOR_GAP * digitHeight ||
        (glyph.left > bounds.left && glyph.left < nextSmallDigitX),
    );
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
