import {
  type Bounds,
  containsY,
  expandBounds,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getWidth,
  uniteBounds,
} from "../image/bounds";
import type { NumberLayout } from "./number-layout";

// In heights of the full-size digits.
const MIN_SUFFIX_HEIGHT = 0.2;
const MAX_SUFFIX_HEIGHT = 0.84;
const MIN_SUFFIX_WIDTH = 0.22;
const MAX_SUFFIX_GAP = 0.7;
const MAX_SUFFIX_OVERLAP = 0.2;
const MAX_GAP_BELOW = 0.5;
const MIN_FIRST_DIGIT_HEIGHT = 0.7;
const NUMBER_INSET = { x: -0.15, y: 0 };

// A comma is narrower, and a caption is longer.
const MIN_SUFFIX_ASPECT_RATIO = 0.6;
const MAX_SUFFIX_ASPECT_RATIO = 5;

// Between the glyphs of one suffix, in their own height.
const MAX_GLYPH_GAP = 0.6;
const MAX_GLYPH_MISALIGNMENT = 0.35;

/** The blank that the detector leaves around text. */
const REGION_INSET = { x: -0.05, y: -0.19 };
const MIN_COVERED_FRACTION = 0.7;
const MAX_SHORT_NUMBER_LENGTH = 3;

/**
 * Returns where smaller text directly follows the number's full-size digits: rows of glyphs, then
 * any of `neighborBounds`, the other detected regions, that those rows do not already cover.
 */
export function findSuffixBounds(
  layout: NumberLayout,
  neighborBounds: readonly Bounds[],
): Bounds[] {
  const glyphRows = findGlyphRows(layout);
  const neighbors = neighborBounds
    .map((bounds) => expandBounds(bounds, REGION_INSET))
    .filter((bounds) => isWordAfter(bounds, layout.bounds) || isWordBelow(bounds, layout))
    .filter((bounds) => !glyphRows.some((row) => isCoveredBy(bounds, row)));
  return [...glyphRows, ...neighbors];
}

/** Top row first. There are two when cents stand above a word. */
function findGlyphRows(layout: NumberLayout): Bounds[] {
  const lastDigit = findLastFullSizeGlyph(layout);
  if (lastDigit === undefined) {
    return [];
  }
  return groupIntoRows(layout.glyphs.filter((glyph) => isSmallerAndAfter(glyph, lastDigit)))
    .filter((row) => isWordAfter(row, lastDigit))
    .sort((first, second) => first.top - second.top);
}

/** Each glyph is compared with the one before it, because perspective shrinks digits gradually. */
function findLastFullSizeGlyph({ glyphs, bounds }: NumberLayout): Bounds | undefined {
  const innerBounds = expandBounds(bounds, NUMBER_INSET);
  let lastGlyph: Bounds | undefined;
  for (const glyph of glyphs.filter((other) => getHorizontalGap(other, innerBounds) < 0)) {
    const minHeight = lastGlyph
      ? MAX_SUFFIX_HEIGHT * getHeight(lastGlyph)
      : MIN_FIRST_DIGIT_HEIGHT * getHeight(bounds);
    if (getHeight(glyph) > minHeight) {
      lastGlyph = glyph;
    }
  }
  return lastGlyph;
}

function isSmaller(text: Bounds, digits: Bounds): boolean {
  const height = getHeight(text) / getHeight(digits);
  return height >= MIN_SUFFIX_HEIGHT && height <= MAX_SUFFIX_HEIGHT;
}

function isSmallerAndAfter(text: Bounds, digits: Bounds): boolean {
  return (
    isSmaller(text, digits) &&
    containsY(digits, getCenterY(text)) &&
    text.left > digits.right - MAX_SUFFIX_OVERLAP * getHeight(digits) &&
    text.right > digits.right
  );
}

function hasWordShape(text: Bounds): boolean {
  const aspectRatio = getWidth(text) / getHeight(text);
  return aspectRatio >= MIN_SUFFIX_ASPECT_RATIO && aspectRatio <= MAX_SUFFIX_ASPECT_RATIO;
}

function isWordAfter(text: Bounds, digits: Bounds): boolean {
  return (
    isSmallerAndAfter(text, digits) &&
    hasWordShape(text) &&
    getHorizontalGap(digits, text) <= MAX_SUFFIX_GAP * getHeight(digits) &&
    getWidth(text) >= MIN_SUFFIX_WIDTH * getHeight(digits)
  );
}

/** A short number may have its "RIBU" or "baht" underneath. */
function isWordBelow(text: Bounds, { bounds, characters }: NumberLayout): boolean {
  return (
    characters.length <= MAX_SHORT_NUMBER_LENGTH &&
    isSmaller(text, bounds) &&
    hasWordShape(text) &&
    getHorizontalGap(text, bounds) < 0 &&
    getCenterY(text) > bounds.bottom &&
    text.top - bounds.bottom < MAX_GAP_BELOW * getHeight(bounds)
  );
}

function isCoveredBy(text: Bounds, row: Bounds): boolean {
  const overlap = -getHorizontalGap(row, text);
  return overlap > MIN_COVERED_FRACTION * getWidth(text) && containsY(text, getCenterY(row));
}

function groupIntoRows(glyphs: readonly Bounds[]): Bounds[] {
  const rows: Bounds[][] = [];
  for (const glyph of glyphs) {
    const row = rows.find((rowGlyphs) => isNextInRow(uniteBounds(rowGlyphs), glyph));
    if (row) {
      row.push(glyph);
    } else {
      rows.push([glyph]);
    }
  }
  return rows.map(uniteBounds);
}

function isNextInRow(row: Bounds, glyph: Bounds): boolean {
  const height = Math.max(getHeight(row), getHeight(glyph));
  const misalignment = Math.max(Math.abs(row.top - glyph.top), Math.abs(row.bottom - glyph.bottom));
  return (
    getHorizontalGap(row, glyph) <= MAX_GLYPH_GAP * height &&
    misalignment <= MAX_GLYPH_MISALIGNMENT * height
  );
}
