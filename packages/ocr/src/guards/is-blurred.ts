import { getHeight, getWidth } from "../image/bounds";
import { getMedian } from "../image/statistics";
import type { NumberLayout, NumberPatch } from "../layout/number-layout";
import { isDigit } from "../recognition/line-character";

// The width of an edge, in digit heights. Blur erases separators and small cents long before
// digits, so a number whose separator is still legible tolerates more of it.
const MAX_EDGE_WIDTH = 0.17;
const MAX_EDGE_WIDTH_WITH_SEPARATOR = 0.22;

// Sensor noise would pass for sharp edges, so rows are summed and gradients span two pixels.
const ROWS_PER_BAND = 3;
const GRADIENT_SPAN = 2;

/** True when the edges of the digits are wide relative to their height, whatever the contrast. */
export function isBlurred({ patch, characters }: NumberLayout): boolean {
  const { digitBounds } = patch;
  const bandCount = Math.floor(getHeight(digitBounds) / ROWS_PER_BAND);
  const edgeWidths = Array.from({ length: bandCount }, (_, index) =>
    measureSharpestEdge(patch, digitBounds.top + index * ROWS_PER_BAND),
  );
  const edgeWidth = getMedian(edgeWidths) / getHeight(digitBounds);
  return edgeWidth > (characters.every(isDigit) ? MAX_EDGE_WIDTH : MAX_EDGE_WIDTH_WITH_SEPARATOR);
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
