import { isSecondaryPrice } from "@berapa/core/price-parsing/secondary-prices";
import { isCenterInside } from "@berapa/core/price-selection/box-geometry";
import { findCandidates } from "@berapa/core/price-selection/find-candidates";
import { getWeightedHeight } from "@berapa/core/price-selection/find-dominant-candidate";
import type { PriceCandidate } from "@berapa/core/price-selection/price-candidate";
import type { Frame, TextLine } from "@berapa/core/recognition/text-recognizer";
import { detectRegions } from "./detection/detect-regions";
import { mergeRegions } from "./detection/merge-regions";
import { getBoundingBox, type Region } from "./image/region";
import { ASSUMED_SOURCE_CURRENCY } from "./lines/find-prices";
import { readLine } from "./lines/read-line";
import type { Models } from "./runtime/models";

// The longest side of the detector's input, in pixels.
const FIRST_DETECTION_SIDE = 320;
const SECOND_DETECTION_SIDE = 448;

/** A region lower than this fraction of a price's digits holds no text that could compete. */
const MIN_COMPETING_HEIGHT = 0.9;
/** The summed width of the lines to read, each in its own height. More than this is a page. */
const MAX_TEXT_LENGTH = 100;
const MIN_MAIN_PRICE_DIGIT_COUNT = 3;
/** A region this many times as wide as a known line holds more text than it. */
const MIN_WIDER_REGION_RATIO = 1.2;

/**
 * Returns the lines of `frame` that can affect which price is selected. The detector sometimes
 * misses a short or decorated price, so without a clear result it runs again at another scale.
 */
export async function recognizeLines(models: Models, frame: Frame): Promise<TextLine[]> {
  const lines = await readCompetingLines(models, frame, FIRST_DETECTION_SIDE, []);
  if (lines === null || findFrameCandidates(lines, frame).some(isLikelyMainPrice)) {
    return lines ?? [];
  }
  return (await readCompetingLines(models, frame, SECOND_DETECTION_SIDE, lines)) ?? [];
}

/**
 * Adds lines to `knownLines`, tallest first, until the rest are too small to be the price.
 * Returns null for a page of text: it would take seconds, and a part of it could mislead.
 */
async function readCompetingLines(
  models: Models,
  frame: Frame,
  detectionSide: number,
  knownLines: TextLine[],
): Promise<TextLine[] | null> {
  const regions = mergeRegions(await detectRegions(models.runDetection, frame, detectionSide));
  const newRegions = regions.filter(
    (region) => !knownLines.some((line) => isSameText(region, line)),
  );

  const lines = [...knownLines];
  let priceHeight = getMaxPriceHeight(knownLines, frame);
  let textLength = 0;
  for (const region of newRegions) {
    if (region.height < MIN_COMPETING_HEIGHT * priceHeight) {
      break;
    }
    textLength += region.width / region.height;
    if (textLength > MAX_TEXT_LENGTH) {
      return null;
    }
    const otherRegions = regions.filter((other) => other !== region);
    const line = await readLine({ models, frame, region }, otherRegions);
    lines.push(line);
    priceHeight = Math.max(priceHeight, getMaxPriceHeight([line], frame));
  }
  return lines;
}

function findFrameCandidates(lines: TextLine[], { framingBox }: Frame): PriceCandidate[] {
  return findCandidates(lines, framingBox, ASSUMED_SOURCE_CURRENCY);
}

function getMaxPriceHeight(lines: TextLine[], frame: Frame): number {
  return Math.max(0, ...findFrameCandidates(lines, frame).map(getWeightedHeight));
}

function isLikelyMainPrice({ expression, digits }: PriceCandidate): boolean {
  return (
    (digits.length >= MIN_MAIN_PRICE_DIGIT_COUNT || expression.multiplier > 1) &&
    !isSecondaryPrice(expression) &&
    digits.every(({ defect }) => defect !== "struckThrough")
  );
}

/** A wider region around a word may include its number: "8 ribu" after "ribu". */
function isSameText(region: Region, line: TextLine): boolean {
  const box = getBoundingBox(region);
  const mayAddNumber =
    !/\d/.test(line.text) && box.width >= MIN_WIDER_REGION_RATIO * line.box.width;
  return isCenterInside(box, line.box) && !mayAddNumber;
}
