import { findMaximum } from "@berapa/core/price-selection/find-maximum";
import { type Bounds, getHeight, getWidth } from "../image/bounds";
import { findComponents } from "../image/find-components";
import { closeGaps, getQuantile } from "../image/statistics";
import {
  findMatches,
  getFullSizeDigits,
  type LineCharacter,
  SEPARATED_GROUP,
} from "../recognition/line-character";
import type { NumberLayout, NumberPatch } from "./number-layout";

const MIN_COLUMN_VALUE = 0.4;

// In digit heights.
const SEPARATOR_FREE_HEIGHT = 0.6;
const MAX_DIGIT_WIDTH = 0.7;
/** The foot of a 1 lies below the measured rows. */
const FOOT_SERIF_WIDTH = 0.1;
const MIN_EXCESS_GAP = 0.22;
const NARROWEST_NORMAL_GAP = 0.08;
/** Stands in for the other gaps of a number that has only two digits. */
const WIDEST_NORMAL_GAP = 0.26;

/** The share of its missing width by which a narrow digit, such as 1, is widened on each side. */
const NARROW_DIGIT_PADDING = 0.4;
const USUAL_WIDTH_QUANTILE = 0.75;

/** A skipped gap is about as wide as the gap around a separator that was read. */
const MIN_SEPARATOR_GAP_RATIO = 0.7;

type Gap = { x: number; width: number };

/** From the previous full-size digit to `digit`. */
type Step = { digit: LineCharacter; gapWidth: number; hasSeparator: boolean };

/**
 * Returns a digit that was read as adjacent to the previous one but stands clearly apart from it:
 * the model skipped a decimal mark (152.00 as 15200) or a space (2 15.000 as 215.000).
 */
export function findDigitAfterUnreadGap(layout: NumberLayout): LineCharacter | undefined {
  const { characters } = layout;
  const steps = measureSteps(layout).sort((first, second) => second.gapWidth - first.gapWidth);
  const [widest, secondWidest] = steps.filter(({ hasSeparator }) => !hasSeparator);
  if (!widest || findMatches(characters, SEPARATED_GROUP).flat().includes(widest.digit)) {
    return undefined;
  }
  // Widely spaced digits have wide spaces too.
  const normalGap = Math.max(NARROWEST_NORMAL_GAP, secondWidest?.gapWidth ?? WIDEST_NORMAL_GAP);
  const separatorGap = steps.find(({ hasSeparator }) => hasSeparator)?.gapWidth ?? 0;
  const minUnreadGap = Math.max(
    normalGap + MIN_EXCESS_GAP,
    2 * normalGap,
    MIN_SEPARATOR_GAP_RATIO * separatorGap,
  );
  return widest.gapWidth >= minUnreadGap ? widest.digit : undefined;
}

function measureSteps(layout: NumberLayout): Step[] {
  const { characters } = layout;
  const gaps = findGaps(layout);
  return getFullSizeDigits(characters).flatMap((digit, index, digits) => {
    const previous = digits[index - 1];
    if (previous === undefined) {
      return [];
    }
    const hasSeparator = characters.indexOf(digit) - characters.indexOf(previous) > 1;
    const serifWidth = previous.text === "1" ? FOOT_SERIF_WIDTH : 0;
    const gapWidth = getNearestGapWidth(gaps, previous.x, digit.x) - serifWidth;
    return [{ digit, hasSeparator, gapWidth }];
  });
}

/** 0 when the digits at `leftX` and `rightX` touch. */
function getNearestGapWidth(gaps: readonly Gap[], leftX: number, rightX: number): number {
  const gapsBetween = gaps.filter(({ x }) => x > leftX && x < rightX);
  return findMaximum(gapsBetween, ({ x }) => -Math.abs(x - (leftX + rightX) / 2))?.width ?? 0;
}

/** `x` is in local coordinates and `width` in digit heights. */
function findGaps({ patch, bounds }: NumberLayout): Gap[] {
  const height = getHeight(patch.digitBounds);
  const columns = findDigitColumns(patch);
  const usualWidth = Math.min(
    MAX_DIGIT_WIDTH * height,
    getQuantile(columns.map(getWidth), USUAL_WIDTH_QUANTILE),
  );
  const getPadding = (column: Bounds): number =>
    NARROW_DIGIT_PADDING * Math.max(0, usualWidth - getWidth(column));

  return columns.flatMap((column, index) => {
    const next = columns[index + 1];
    if (next === undefined) {
      return [];
    }
    const position = (column.right + next.left) / 2 / getWidth(patch.digitBounds);
    const width = next.left - column.right - getPadding(column) - getPadding(next);
    return [{ x: bounds.left + position * getWidth(bounds), width: width / height }];
  });
}

/** The runs of columns that hold part of a digit, in the upper rows, which no separator reaches. */
function findDigitColumns({ values, width, digitBounds }: NumberPatch): Bounds[] {
  const { left, top } = digitBounds;
  const bottom = top + SEPARATOR_FREE_HEIGHT * getHeight(digitBounds);
  const columnMaxima = Array.from({ length: getWidth(digitBounds) }, (_, column) => {
    let maximum = 0;
    for (let y = top; y < bottom; y++) {
      maximum = Math.max(maximum, values[y * width + left + column] ?? 0);
    }
    return maximum;
  });
  return findComponents(
    { values: closeGaps(columnMaxima), width: columnMaxima.length, height: 1 },
    MIN_COLUMN_VALUE,
  );
}
