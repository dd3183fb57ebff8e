import type { Rectangle } from "../recognition/geometry";
import type { CharacterDefect, TextLine } from "../recognition/text-recognizer";
import { isCenterInside } from "./box-geometry";
import { findCandidates } from "./find-candidates";
import { findDominantCandidate } from "./find-dominant-candidate";
import type { PriceCandidate } from "./price-candidate";
import type { PriceReading, RejectionReason } from "./price-reading";

const MIN_DIGIT_CONFIDENCE = 0.8;

/** Over all lines. More text than this is a page, not a price, and is rejected unparsed. */
const MAX_TEXT_LENGTH = 2000;

const DEFECT_REASONS: Record<CharacterDefect, RejectionReason> = {
  blurred: "blurred",
  cutOff: "cutOff",
  struckThrough: "noPrice",
  unreadSmallDigits: "lowConfidence",
};

export type SelectPriceInput = {
  lines: TextLine[];
  /** In the coordinates of `lines`. */
  framingBox: Rectangle;
  sourceCurrency: string;
};

function findRecognitionFault(
  { digits, box }: PriceCandidate,
  framingBox: Rectangle,
): RejectionReason | null {
  const defect = digits.find((digit) => digit.defect !== null)?.defect;
  if (defect) {
    return DEFECT_REASONS[defect];
  }
  if (!isCenterInside(box, framingBox)) {
    return "cutOff";
  }
  return digits.every((digit) => digit.confidence >= MIN_DIGIT_CONFIDENCE) ? null : "lowConfidence";
}

/**
 * Reads the price that `framingBox` is aimed at. The candidate is selected before it is checked,
 * so an unreadable dominant number causes a rejection and never yields to a smaller one.
 */
export function selectPrice({ lines, framingBox, sourceCurrency }: SelectPriceInput): PriceReading {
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
  const reason = findRecognitionFault(selectedCandidate, framingBox);
  return reason ? { status: "rejected", reason } : selectedCandidate.reading;
}
