import { type Bounds, getCenterY, getHeight } from "../image/bounds";
import type { NumberLayout } from "../layout/number-layout";
import { getText, type Reading } from "../recognition/line-character";
import { type Crop, type LineSource, readCharacters } from "../recognition/read-characters";
import { isPriceWord } from "./find-prices";

/** Narrow side margins keep the preceding digit out of the crop. */
const SUFFIX_CROP: Crop = { margins: { x: 0.06, y: 0.2 }, stretch: 1 };
const REREAD_STRETCH = 1.2;

/** In digit heights: how far the center of raised text is above the center of the digits. */
const MIN_RAISE = 0.1;
const MIN_LETTER_CONFIDENCE = 0.7;

const SMALL_DIGITS = /^[., ]*\d ?[\dOo]/;
const LETTERS = /^(?![Oo]+$)[^\d°]+$/;

/** Smaller text beside a number. "unreadable" is raised like cents, but is not digits or letters. */
export type Suffix = {
  kind: "smallDigits" | "priceWord" | "unreadable";
  bounds: Bounds;
  /** A fraction of the height of the full-size digits. */
  relativeHeight: number;
  reading: Reading;
};

/** Reads each of `suffixBounds` on its own: at the scale of its line, small text is often lost. */
export async function readSuffixes(
  source: LineSource,
  layout: NumberLayout,
  suffixBounds: readonly Bounds[],
): Promise<Suffix[]> {
  const suffixes: Suffix[] = [];
  for (const bounds of suffixBounds) {
    const reading = await readCharacters(source, bounds, SUFFIX_CROP);
    const kind = classifySuffix(reading, bounds, layout);
    if (kind !== null && !suffixes.some((suffix) => suffix.kind === kind)) {
      suffixes.push({
        kind,
        bounds,
        relativeHeight: getHeight(bounds) / layout.digitHeight,
        reading,
      });
    }
  }
  return suffixes;
}

/** Reads `suffixes` again, with a crop that varies as `lineCrop` does. */
export async function rereadSuffixes(
  source: LineSource,
  suffixes: readonly Suffix[],
  lineCrop: Crop,
): Promise<Suffix[]> {
  const crop = {
    margins: { x: SUFFIX_CROP.margins.x, y: lineCrop.margins.y },
    stretch: REREAD_STRETCH * lineCrop.stretch,
  };
  const newSuffixes: Suffix[] = [];
  for (const suffix of suffixes) {
    const reading =
      suffix.kind === "unreadable" ? [] : await readCharacters(source, suffix.bounds, crop);
    newSuffixes.push({ ...suffix, reading });
  }
  return newSuffixes;
}

function classifySuffix(
  reading: Reading,
  bounds: Bounds,
  layout: NumberLayout,
): Suffix["kind"] | null {
  const text = getText(reading);
  const isBelow = getCenterY(bounds) > layout.bounds.bottom;
  if (SMALL_DIGITS.test(text) && !isBelow) {
    return "smallDigits";
  }
  if (isPriceWord(text) && (text.length > 1 || !isBelow)) {
    return "priceWord";
  }
  if (
    LETTERS.test(text) &&
    reading.every(({ confidence }) => confidence >= MIN_LETTER_CONFIDENCE)
  ) {
    return null;
  }
  const raise = (getCenterY(layout.bounds) - getCenterY(bounds)) / layout.digitHeight;
  return raise >= MIN_RAISE ? "unreadable" : null;
}
