import { getHeight, mapBounds } from "../image/bounds";
import { hasForeground } from "../layout/extract-foreground";
import type { NumberLayout } from "../layout/number-layout";
import { getFullSizeDigits } from "../recognition/line-character";

// In heights of the number.
const MAX_DIGIT_EXTENT = 0.45;
const END_WIDTH = 0.28;
const LOWER_PART_HEIGHT = 0.45;

/** True when an integer ends in a raised shape that is joined to it: cents smeared by blur. */
export function hasMergedCents({ characters, bounds, patch }: NumberLayout): boolean {
  const digits = getFullSizeDigits(characters);
  const lastDigit = digits.at(-1);
  // A 7 ends in a raised bar of its own.
  if (lastDigit === undefined || lastDigit.text === "7" || digits.length < characters.length) {
    return false;
  }
  const { right, bottom } = patch.digitBounds;
  const height = getHeight(patch.digitBounds);
  const lowerEnd = {
    left: right - END_WIDTH * height,
    top: bottom - LOWER_PART_HEIGHT * height,
    right,
    bottom,
  };
  const isTooLong = bounds.right - lastDigit.x > MAX_DIGIT_EXTENT * getHeight(bounds);
  return isTooLong && !hasForeground(patch, mapBounds(lowerEnd, Math.round));
}
