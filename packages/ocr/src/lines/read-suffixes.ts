import { type Bounds, getCenterY, getHeight } from "../image/bounds";
import type { NumberLayout } from "../layout/number-layout";
import { getText, type Reading } from "../recognition/line-character";
import { type Crop, type LineSource, readCharacters } from "../recognition/read-characters";
import { isPriceWord } from "./find-prices";

// Narrow, to keep the preceding digit and any word underneath out of the crop.
const SIDE_MARGIN = 0.06;
const MAX_VERTICAL_MARGIN = 0.3;

/** Gives each character of a short text enough time steps. */
const MIN_STRETCH = 1.2;

/** In digit heights: how far the center of raised text is above the center of the digits. */
const MIN_RAISE = 0.1;
const MIN_LETTER_CONFIDENCE = 0.7;

const SMALL_DIGITS = /^[., ]*(\d ?[\dOo]|[Oo]\d)(?![Oo]\p{L})/u;
const LETTERS = /^(?![Oo]+$)[\p{L}%/. ]+$/u;

/** Smaller text beside a number. "unreadable" is raised like cents, but is not digits or letters. */
export type Suffix = {
  kind: "smallDigits" | "priceWord" | "unreadable";
  bounds: Bounds;
  /** A fraction of the height of the full-size digits. */
  relativeHeight: number;
  reading: Reading;
};

/**
 * Reads each of `suffixBounds` on its own, because small text is often lost at the scale of its
 * line. Returns the first suffix of each kind.
 */
export async function readSuffixes(
  source: LineSource,
  layout: NumberLayout,
  suffixBounds: readonly Bounds[],
  { margins, stretch }: Crop,
): Promise<Suffix[]> {
  const crop = {
    margins: { x: SIDE_MARGIN, y: Math.min(MAX_VERTICAL_MARGIN, margins.y) },
    stretch: Math.max(MIN_STRETCH, stretch),
  };
  const suffixes: Suffix[] = [];
  for (const bounds of suffixBounds) {
    const reading = await readCharacters(source, bounds, crop);
    const kind = classifySuffix(reading, bounds, layout);
    if (kind !== null && !suffixes.some((suffix) => suffix.kind === kind)) {
      const relativeHeight = getHeight(bounds) / layout.digitHeight;
      suffixes.push({ kind, bounds, relativeHeight, reading });
    }
  }
  return suffixes;
}

function classifySuffix(
  reading: Reading,
  bounds: Bounds,
  layout: NumberLayout,
): Suffix["kind"] | null {
  const text = getText(reading);
  if (getCenterY(bounds) > layout.bounds.bottom) {
    // A barcode under the number can pass for a sign, so only a Latin word counts.
    return isPriceWord(text) && /^[a-z]{2}/i.test(text) ? "priceWord" : null;
  }
  if (SMALL_DIGITS.test(text)) {
    return "smallDigits";
  }
  if (isPriceWord(text)) {
    return "priceWord";
  }
  const isOtherWord =
    LETTERS.test(text) && reading.every(({ confidence }) => confidence >= MIN_LETTER_CONFIDENCE);
  const raise = (getCenterY(layout.bounds) - getCenterY(bounds)) / layout.digitHeight;
  return raise >= MIN_RAISE && !isOtherWord ? "unreadable" : null;
}
