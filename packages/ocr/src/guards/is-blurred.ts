import { type Bounds, getHeight, getHorizontalGap, getWidth } from "../image/bounds";
import { getMedian } from "../image/statistics";
import type { NumberLayout, NumberPatch } from "../layout/number-layout";
import { isDigit } from "../recognition/line-character";
import { hasMergedCents } from "./has-merged-cents";

// The width of an edge, in digit heights. Blur erases small signs and cents first, then separators,
// then digits, so the limit depends on the smallest detail that was or must be legible.
const MAX_EDGE_WIDTH_WITH_MERGED_CENTS = 0.095;
const MAX_EDGE_WIDTH_AT_HIGH_RESOLUTION = 0.12;
const MAX_EDGE_WIDTH_BESIDE_SMALL_GLYPH = 0.14;
const MAX_EDGE_WIDTH = 0.165;
const MAX_EDGE_WIDTH_WITH_SEPARATOR = 0.22;

// In digit heights.
const MAX_SMALL_GLYPH_HEIGHT = 0.95;
const MAX_SMALL_GLYPH_GAP = 0.4;

/** In frame pixels. Below it, a wide edge comes partly from the resolution and not from blur. */
const HIGH_RESOLUTION_DIGIT_HEIGHT = 40;

// Sensor noise would pass for sharp edges, so rows are summed and gradients span two pixels.
const ROWS_PER_BAND = 3;
const GRADIENT_SPAN = 2;

/** True when the edges of the digits are wide relative to their height, whatever the contrast. */
export function isBlurred(layout: NumberLayout): boolean {
  const { patch } = layout;
  const { digitBounds } = patch;
  const bandCount = Math.floor(getHeight(digitBounds) / ROWS_PER_BAND);
  const edgeWidths = Array.from({ length: bandCount }, (_, index) =>
    measureSharpestEdge(patch, digitBounds.top + index * ROWS_PER_BAND),
  );
  const edgeWidth = getMedian(edgeWidths) / getHeight(digitBounds);
  return edgeWidth > getMaxEdgeWidth(layout);
}

function getMaxEdgeWidth(layout: NumberLayout): number {
  if (hasMergedCents(layout)) {
    return MAX_EDGE_WIDTH_WITH_MERGED_CENTS;
  }
  const hasSmallNeighbor = layout.glyphs.some((glyph) => mayBeSmallNeighbor(glyph, layout));
  if (!hasSmallNeighbor && !layout.characters.every(isDigit)) {
    return MAX_EDGE_WIDTH_WITH_SEPARATOR;
  }
  if (layout.digitHeight >= HIGH_RESOLUTION_DIGIT_HEIGHT) {
    return MAX_EDGE_WIDTH_AT_HIGH_RESOLUTION;
  }
  return hasSmallNeighbor ? MAX_EDGE_WIDTH_BESIDE_SMALL_GLYPH : MAX_EDGE_WIDTH;
}

/** True for a small glyph beside the digits, and for a shape in which one has merged with them. */
function mayBeSmallNeighbor(glyph: Bounds, { bounds, digitHeight }: NumberLayout): boolean {
  if (glyph.left >= bounds.left && glyph.right <= bounds.right) {
    return false;
  }
  const gap = getHorizontalGap(glyph, bounds) / digitHeight;
  return (
    gap < 0 ||
    (gap < MAX_SMALL_GLYPH_GAP && getHeight(glyph) < MAX_SMALL_GLYPH_HEIGHT * digitHeight)
  );
}

/** The pixels that the steepest gradient of the band would need to cross the band's whole range. */
function measureSharpestEdge({ values, width, digitBounds }: NumberPatch, topRow: number): number {
  const profile = Array.from({ length: getWidth(digitBounds) }, (_, column) => {
    const index = topRow * width + digitBounds.left + column;
    return (values[index] ?? 0) + (values[index + width] ?? 0) + (values[index + 2 * width] ?? 0);
  });
  const gradients = profile
    .slice(GRADIENT_SPAN)
    .map((value, index) => Math.abs(value - (profile[index] ?? 0)) / GRADIENT_SPAN);
  return (Math.max(...profile) - Math.min(...profile)) / Math.max(...gradients);
}
