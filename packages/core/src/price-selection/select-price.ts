import { getCurrencySymbols } from "../currencies/currency-table";
import { hasPriceFormat } from "../price-parsing/price-expression";
import { isSecondaryPrice } from "../price-parsing/secondary-prices";
import type { Rectangle } from "../recognition/geometry";
import type { CharacterDefect, TextLine } from "../recognition/text-recognizer";
import { isCenterInside } from "./box-geometry";
import { findCandidates, isConfidentMark } from "./find-candidates";
import { findDominantCandidate, getDigitHeight } from "./find-dominant-candidate";
import type { PriceCandidate } from "./price-candidate";
import type { PriceReading, RejectionReason } from "./price-reading";

export const MIN_DIGIT_CONFIDENCE = 0.8;

/** A fraction of the height of the framing box. */
const MAX_SMALL_PRINT_HEIGHT = 0.08;
/** A fraction of the height of the tallest text in the framing box. */
const MAX_SMALL_PRINT_RATIO = 0.45;

/** Over all lines. More text than this is a page, not a price, and is rejected unparsed. */
const MAX_TEXT_LENGTH = 2000;

const DEFECT_REASONS: Record<CharacterDefect, RejectionReason> = {
  blurred: "blurred",
  cutOff: "cutOff",
  struckThrough: "noPrice",
  partlyRead: "lowConfidence",
};

export type SelectPriceInput = {
  lines: TextLine[];
  /** In the coordinates of `lines`. */
  framingBox: Rectangle;
  sourceCurrency: string;
};

function findRecognitionFault(
  candidate: PriceCandidate,
  input: SelectPriceInput,
): RejectionReason | null {
  const { framingBox, sourceCurrency } = input;
  const { digits, box } = candidate;
  const defect = digits.find((digit) => digit.defect !== null)?.defect;
  if (defect) {
    return DEFECT_REASONS[defect];
  }
  if (!isCenterInside(box, framingBox)) {
    return "cutOff";
  }
  const isUncertain =
    digits.some((digit) => digit.confidence < MIN_DIGIT_CONFIDENCE) ||
    hasUncertainCurrency(candidate, sourceCurrency) ||
    lacksIntegerPart(candidate, sourceCurrency);
  if (isUncertain) {
    return "lowConfidence";
  }
  return isSmallPrint(candidate, input) ? "noPrice" : null;
}

/** A mark that agrees with `sourceCurrency` changes nothing, so its confidence does not matter. */
function hasUncertainCurrency(
  { line, expression, reading }: PriceCandidate,
  sourceCurrency: string,
): boolean {
  if (reading.status === "rejected" || reading.currencyCode === sourceCurrency) {
    return false;
  }
  return expression.tokens.some((token) => token.mark && !isConfidentMark(line, token));
}

/** Only dollar prices are printed as a bare ".58". Elsewhere, the digits before it were missed. */
function lacksIntegerPart({ expression }: PriceCandidate, sourceCurrency: string): boolean {
  const isBareFraction = /^[.,]/.test(expression.numberText) && expression.marks.length === 0;
  return isBareFraction && !getCurrencySymbols(sourceCurrency).includes("$");
}

/** A tiny plain number or unit price is selected only when the main price was not recognized. */
function isSmallPrint(candidate: PriceCandidate, { lines, framingBox }: SelectPriceInput): boolean {
  const { expression } = candidate;
  const digitHeight = getDigitHeight(candidate);
  const isTiny = digitHeight < MAX_SMALL_PRINT_HEIGHT * framingBox.height;
  if (hasPriceFormat(expression)) {
    return isTiny && isSecondaryPrice(expression);
  }
  const characters = lines.flatMap((line) => line.characters);
  return (
    isTiny ||
    characters.some(
      ({ box }) =>
        digitHeight < MAX_SMALL_PRINT_RATIO * box.height && isCenterInside(box, framingBox),
    )
  );
}

/**
 * Reads the price that `framingBox` is aimed at. The candidate is selected before it is checked,
 * so an unreadable dominant number causes a rejection and never yields to a smaller one.
 */
export function selectPrice(input: SelectPriceInput): PriceReading {
  const { lines, framingBox, sourceCurrency } = input;
  const textLength = lines.reduce((length, line) => length + line.text.length, 0);
  const candidates =
    textLength > MAX_TEXT_LENGTH ? [] : findCandidates(lines, framingBox, sourceCurrency);
  if (candidates.length === 0) {
    return { status: "rejected", reason: "noPrice" };
  }
  const selectedCandidate = findDominantCandidate(candidates, framingBox);
  if (!selectedCandidate) {
    return { status: "rejected", reason: "multiplePrices" };
  }
  const reason = findRecognitionFault(selectedCandidate, input);
  return reason ? { status: "rejected", reason } : selectedCandidate.reading;
}
