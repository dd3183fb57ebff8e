import { getHeight, getWidth } from "../image/bounds";
import type { NumberPatch } from "../layout/number-layout";

/** A stroke may be thinner or paler than the digits. */
const MIN_STROKE_VALUE = 0.3;
/** The pixels at each end of the number that the stroke need not reach. */
const END_TOLERANCE = 3;

// In digit heights.
const MAX_CENTER_OFFSET = 0.15;
const STROKE_CLEARANCE = 0.14;

// Touching bold digits also form an unbroken band, but never one with background on both sides.
const MAX_BACKGROUND_TO_STROKE_RATIO = 0.4;
const MIN_ISOLATED_FRACTION = 0.2;

/** True when one straight, thin, unbroken stroke crosses the middle of the number at any slope. */
export function isStruckThrough(patch: NumberPatch): boolean {
  const height = getHeight(patch.digitBounds);
  // A single digit may have a diagonal of its own.
  if (getWidth(patch.digitBounds) < height) {
    return false;
  }
  const middleY = patch.digitBounds.top + height / 2;
  for (let offset = -MAX_CENTER_OFFSET * height; offset <= MAX_CENTER_OFFSET * height; offset++) {
    for (let halfRise = -height / 2; halfRise <= height / 2; halfRise++) {
      if (hasStroke(patch, middleY + offset - halfRise, middleY + offset + halfRise)) {
        return true;
      }
    }
  }
  return false;
}

function hasStroke(
  { values, width, digitBounds }: NumberPatch,
  startY: number,
  endY: number,
): boolean {
  const length = getWidth(digitBounds);
  const clearanceOffset = Math.round(STROKE_CLEARANCE * getHeight(digitBounds)) * width;
  let isolatedCount = 0;
  for (let column = END_TOLERANCE; column < length - END_TOLERANCE; column++) {
    const y = Math.floor(startY + ((endY - startY) * column) / length);
    const index = y * width + digitBounds.left + column;
    const strokeValue = Math.max(values[index] ?? 0, values[index + width] ?? 0);
    if (strokeValue < MIN_STROKE_VALUE) {
      return false;
    }
    const sideValue = Math.max(
      values[index - clearanceOffset] ?? 0,
      values[index + clearanceOffset] ?? 0,
    );
    if (sideValue < MAX_BACKGROUND_TO_STROKE_RATIO * strokeValue) {
      isolatedCount++;
    }
  }
  return isolatedCount >= MIN_ISOLATED_FRACTION * length;
}
