import type { Random } from "../../tags/drawing/random";
import { createDistractorSpans } from "./distractor-spans";
import type { GetFont } from "./font-families";
import { createLineSpans, type LabelledSpan } from "./line-spans";

export type LineSet = {
  name: string;
  createSpans(getFont: GetFont, random: Random): LabelledSpan[];
  /** A fraction of the crop's height. */
  minDigitHeightRatio: number;
  /** Fractions of the crop's height. Each line takes one. */
  maxPaddingRatios: number[];
  /** A fraction of the smallest glyph's height. */
  maxBlurRatio: number;
  isWorn: boolean;
};

const LOOSE_LINES: LineSet = {
  name: "loose",
  createSpans: createLineSpans,
  minDigitHeightRatio: 0.44,
  maxPaddingRatios: [0.3, 1],
  maxBlurRatio: 0.08,
  isWorn: false,
};

const WORN_LINES: LineSet = {
  ...LOOSE_LINES,
  name: "worn",
  minDigitHeightRatio: 0.58,
  maxPaddingRatios: [0.15, 0.3, 0.8],
  isWorn: true,
};

const DISTRACTOR_LINES: LineSet = {
  ...WORN_LINES,
  name: "distractor",
  createSpans: createDistractorSpans,
  maxBlurRatio: 0.14,
};

export const LINE_SETS = [LOOSE_LINES, WORN_LINES, DISTRACTOR_LINES];
