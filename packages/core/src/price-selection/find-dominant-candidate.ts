import { FRACTION_SUFFIX } from "../price-parsing/join-numbers";
import { hasPriceFormat } from "../price-parsing/price-expression";
import { isSecondaryPrice } from "../price-parsing/secondary-prices";
import { isTokenIn } from "../price-parsing/tokenize-line";
import { PRICE_WORDS } from "../price-parsing/vocabulary";
import type { Rectangle } from "../recognition/geometry";
import { getCenterOffset } from "./box-geometry";
import { findMaximum } from "./find-maximum";
import type { PriceCandidate } from "./price-candidate";

/** Digits are clearly taller from this ratio. */
const CLEAR_HEIGHT_RATIO = 1.25;
/** Perspective can make one of two equal prices taller by up to this ratio. */
const MAX_PERSPECTIVE_RATIO = 1.4;
/** Clearly less central: offset ≥ the other offset × ratio + margin, in halves of the framing box. */
const CLEAR_OFFSET_RATIO = 2;
const CLEAR_OFFSET_MARGIN = 0.35;
/** Height weights. Both are below 1 / CLEAR_HEIGHT_RATIO, so a regular price of equal size wins. */
const SECONDARY_PRICE_WEIGHT = 0.7;
const STRUCK_THROUGH_WEIGHT = 0.5;
/** A plain number within this ratio of a formatted price may be a price whose mark is missing. */
const SIMILAR_MAGNITUDE_RATIO = 2;

export function getDigitHeight({ digits }: PriceCandidate): number {
  return Math.max(...digits.map((digit) => digit.box.height));
}

function isStruckThrough({ digits }: PriceCandidate): boolean {
  return digits.some((digit) => digit.defect === "struckThrough");
}

export function getWeightedHeight(candidate: PriceCandidate): number {
  if (isStruckThrough(candidate)) {
    return getDigitHeight(candidate) * STRUCK_THROUGH_WEIGHT;
  }
  return (
    getDigitHeight(candidate) *
    (isSecondaryPrice(candidate.expression) ? SECONDARY_PRICE_WEIGHT : 1)
  );
}

function isClearlyTaller(candidate: PriceCandidate, other: PriceCandidate): boolean {
  return getDigitHeight(candidate) >= getDigitHeight(other) * CLEAR_HEIGHT_RATIO;
}

function getCenterDistance({ box }: PriceCandidate, framingBox: Rectangle): number {
  const offset = getCenterOffset(box, framingBox);
  return offset.x + offset.y;
}

/** The position within one line depends on the length of its words, so it decides nothing. */
function isClearlyMoreCentral(
  candidate: PriceCandidate,
  other: PriceCandidate,
  framingBox: Rectangle,
): boolean {
  const offset = getCenterOffset(candidate.box, framingBox);
  const otherOffset = getCenterOffset(other.box, framingBox);
  // Compare along the axis that separates the two: prices in one column differ only by row.
  const axis = Math.abs(otherOffset.x - offset.x) > Math.abs(otherOffset.y - offset.y) ? "x" : "y";
  const minOtherOffset = offset[axis] * CLEAR_OFFSET_RATIO + CLEAR_OFFSET_MARGIN;
  return candidate.line !== other.line && otherOffset[axis] >= minOtherOffset;
}

/** Two numbers without an amount count as equal: either one rejects with its own reason. */
function haveEqualValue(
  { reading: first }: PriceCandidate,
  { reading: second }: PriceCandidate,
): boolean {
  if (first.status === "rejected" || second.status === "rejected") {
    return first.status === second.status;
  }
  return first.amount === second.amount && first.currencyCode === second.currencyCode;
}

/** The integer part as printed, without the multiplier. */
function getMagnitude({ expression }: PriceCandidate): number {
  return Number(expression.numberText.replace(FRACTION_SUFFIX, "").replace(/\D/g, ""));
}

/** True for a plain number, such as a quantity or an article number, beside a formatted `price`. */
function isIncidentalTo(candidate: PriceCandidate, price: PriceCandidate): boolean {
  if (hasPriceFormat(candidate.expression) || isClearlyTaller(candidate, price)) {
    return false;
  }
  const magnitudes = [getMagnitude(candidate), getMagnitude(price)];
  return (
    candidate.digits.length === 1 ||
    Math.max(...magnitudes) > Math.min(...magnitudes) * SIMILAR_MAGNITUDE_RATIO
  );
}

/** True for a plain number after a name, such as the heading "Paket 2". */
function isPartOfName({ expression }: PriceCandidate): boolean {
  const [previous] = expression.before;
  return (
    !hasPriceFormat(expression) && previous?.kind === "word" && !isTokenIn(previous, PRICE_WORDS)
  );
}

/** The candidates that no other candidate clearly exceeds in weighted height. */
function filterTallest(candidates: PriceCandidate[]): PriceCandidate[] {
  const maxHeight = Math.max(...candidates.map(getWeightedHeight));
  return candidates.filter(
    (candidate) => getWeightedHeight(candidate) * CLEAR_HEIGHT_RATIO > maxHeight,
  );
}

/** True when `other` lost on format or weight alone, although the framing box is centred on it. */
function isOutrankedTarget(
  other: PriceCandidate,
  selected: PriceCandidate,
  framingBox: Rectangle,
): boolean {
  const mayBePrice =
    other.reading.status === "accepted" && other.digits.length > 1 && !isStruckThrough(other);
  return (
    mayBePrice &&
    !isClearlyTaller(selected, other) &&
    isClearlyMoreCentral(other, selected, framingBox)
  );
}

/** True for a plain number that has a formatted price to its right, as on a row of a receipt. */
function isInItemColumn(
  { expression, box }: PriceCandidate,
  candidates: PriceCandidate[],
): boolean {
  return (
    !hasPriceFormat(expression) &&
    candidates.some(
      (price) =>
        hasPriceFormat(price.expression) &&
        price.box.x > box.x &&
        Math.abs(price.box.y - box.y) < box.height / 2,
    )
  );
}

/** True when `other` is nearer to the center and may look smaller only through perspective. */
function isPossibleTarget(
  other: PriceCandidate,
  selected: PriceCandidate,
  framingBox: Rectangle,
): boolean {
  return (
    other.reading.status === "accepted" &&
    hasPriceFormat(other.expression) === hasPriceFormat(selected.expression) &&
    getWeightedHeight(other) * MAX_PERSPECTIVE_RATIO > getWeightedHeight(selected) &&
    getCenterDistance(other, framingBox) < getCenterDistance(selected, framingBox)
  );
}

/** Selects by digit height, then by centrality. Returns null for a tie between different values. */
export function findDominantCandidate(
  candidates: PriceCandidate[],
  framingBox: Rectangle,
): PriceCandidate | null {
  const formattedPrice = findMaximum(
    candidates.filter(({ expression }) => hasPriceFormat(expression)),
    getWeightedHeight,
  );
  const tallestCandidates = filterTallest(
    candidates.filter((candidate) => !formattedPrice || !isIncidentalTo(candidate, formattedPrice)),
  );
  const selected = findMaximum(
    tallestCandidates,
    (candidate) => -getCenterDistance(candidate, framingBox),
  );
  if (!selected) {
    return null;
  }
  const tiedCandidates = [
    ...tallestCandidates.filter((other) => !isClearlyMoreCentral(selected, other, framingBox)),
    ...candidates.filter(
      (other) =>
        isOutrankedTarget(other, selected, framingBox) && !isInItemColumn(other, candidates),
    ),
    ...candidates.filter((other) => isPossibleTarget(other, selected, framingBox)),
    ...(formattedPrice && isPartOfName(selected) ? [formattedPrice] : []),
  ];
  return tiedCandidates.every((other) => haveEqualValue(selected, other)) ? selected : null;
}
