import type { Size } from "@berapa/core/recognition/geometry";
import {
  type Bounds,
  containsX,
  expandBounds,
  getHeight,
  getHorizontalGap,
  getWidth,
  uniteBounds,
} from "../image/bounds";
import { createSubregion, getCorners, type Region } from "../image/region";
import { hasForeground } from "../layout/extract-foreground";
import type { NumberLayout, NumberPatch } from "../layout/number-layout";
import { getText } from "../recognition/line-character";

// The blank that must lie between the text and a side of the frame, in digit heights. It is about
// as wide as the gap before a further glyph.
const DIGIT_CLEARANCE = 0.15;
const SEPARATOR_CLEARANCE = 0.25;
const UNREAD_GLYPH_CLEARANCE = 0.1;
const SMALL_DIGIT_CLEARANCE = 0.02;
const DETACHED_CENTS_CLEARANCE = 1.2;
const LEADING_SEPARATOR_CLEARANCE = 2;

// Digits have empty corners, which must not count when the line is tilted.
const VERTICAL_TEST_MARGINS = { x: -0.2, y: 0.03 };
const HORIZONTAL_TEST_MARGINS = { x: 0, y: -0.15 };

// In digit heights.
const MAX_NEIGHBOR_GAP = 0.55;
const MAX_DIGIT_OVERHANG = 0.12;
/** The tilt of a short number is not measured, so its next digit can be shifted up or down. */
const MAX_DIGIT_SHIFT = 0.25;
const SMALL_DIGIT_PITCH = 0.4;
const MAX_SEPARATOR_GAP = 0.45;
const MAX_SEPARATOR_SIZE = 0.35;

const MAX_SHORT_NUMBER_LENGTH = 2;

/** A fraction of the frame's height. Taller digits leave no room for a larger number beside them. */
const MAX_CENTS_HEIGHT = 0.45;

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
    const clearance = getNeighborClearance(glyph, layout);
    return lacksClearance(glyph, clearance, clearance);
  }

  const corners = getCorners(createSubregion(region, expandBounds(bounds, VERTICAL_TEST_MARGINS)));
  return (
    corners.some(({ y }) => y < 1 || y > frameSize.height - 1) ||
    lacksClearance(bounds, getLeftClearance(layout, frameSize), DIGIT_CLEARANCE) ||
    findNeighbors(layout).some(isNeighborCutOff)
  );
}

/** The glyphs that stand where a further separator or digit would. */
function findNeighbors(layout: NumberLayout): Bounds[] {
  const { bounds, characters, digitHeight, glyphs } = layout;
  const separators = glyphs.filter((glyph) => isSeparator(glyph, layout));
  const punctuatedBounds = uniteBounds([bounds, ...separators]);
  const nextSmallDigitX = (characters.at(-1)?.x ?? 0) + SMALL_DIGIT_PITCH * digitHeight;
  const isNear = (glyph: Bounds): boolean =>
    getHorizontalGap(glyph, punctuatedBounds) < MAX_NEIGHBOR_GAP * digitHeight ||
    (glyph.left > bounds.left && glyph.left < nextSmallDigitX);
  return [...separators, ...glyphs.filter((glyph) => isNear(glyph) && mayBeDigit(glyph, layout))];
}

function getNeighborClearance(glyph: Bounds, layout: NumberLayout): number {
  if (isSeparator(glyph, layout)) {
    return SEPARATOR_CLEARANCE;
  }
  const isRead = layout.characters.some(({ x }) => containsX(glyph, x));
  return isRead ? SMALL_DIGIT_CLEARANCE : UNREAD_GLYPH_CLEARANCE;
}

function mayBeDigit(glyph: Bounds, { bounds, characters, digitHeight }: NumberLayout): boolean {
  const overhang = Math.max(bounds.top - glyph.top, glyph.bottom - bounds.bottom);
  const isDigitSized = Math.abs(getHeight(glyph) - digitHeight) < MAX_DIGIT_OVERHANG * digitHeight;
  const mayBeShifted = isDigitSized && characters.length <= MAX_SHORT_NUMBER_LENGTH;
  return overhang < (mayBeShifted ? MAX_DIGIT_SHIFT : MAX_DIGIT_OVERHANG) * digitHeight;
}

function isSeparator(glyph: Bounds, { bounds, digitHeight }: NumberLayout): boolean {
  return (
    bounds.bottom - glyph.top < MAX_SEPARATOR_SIZE * digitHeight &&
    getWidth(glyph) < MAX_SEPARATOR_SIZE * digitHeight &&
    getHorizontalGap(glyph, bounds) < MAX_SEPARATOR_GAP * digitHeight
  );
}

function getLeftClearance(layout: NumberLayout, frameSize: Size): number {
  if (/^\D/.test(getText(layout.characters))) {
    return LEADING_SEPARATOR_CLEARANCE;
  }
  return mayBeCents(layout, frameSize) ? DETACHED_CENTS_CLEARANCE : DIGIT_CLEARANCE;
}

/** True for a short number that some shape precedes, which may be part of a taller digit. */
function mayBeCents({ characters, digitHeight, patch }: NumberLayout, frameSize: Size): boolean {
  const isShort = /^\d{2,3}$/.test(getText(characters));
  return isShort && digitHeight < MAX_CENTS_HEIGHT * frameSize.height && hasGlyphBefore(patch);
}

/** A shape that reaches both the first and the last row is the border of the label. */
function hasGlyphBefore(patch: NumberPatch): boolean {
  const { digitBounds, height } = patch;
  const hasShapeInRows = (top: number, bottom: number): boolean =>
    hasForeground(patch, { left: 0, top, right: digitBounds.left - 1, bottom });
  const isBorder = hasShapeInRows(0, 1) && hasShapeInRows(height - 1, height);
  return hasShapeInRows(digitBounds.top, digitBounds.bottom) && !isBorder;
}
