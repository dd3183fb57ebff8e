import type { PriceExpression } from "@berapa/core/price-parsing/price-expression";
import { findMaximum } from "@berapa/core/price-selection/find-maximum";
import { MIN_DIGIT_CONFIDENCE } from "@berapa/core/price-selection/select-price";
import { getMean, getSum } from "../image/statistics";
import {
  clearConfidence,
  getDigitConfidence,
  getText,
  isDigit,
  type LineCharacter,
  type Reading,
} from "../recognition/line-character";
import { findPrices } from "./find-prices";

/** Two readings that agree at this mean confidence need no third. */
const SUFFICIENT_CONFIDENCE = 0.92;
/** The summed confidence by which an amount must lead. Above 1, so one reading is never enough. */
const MIN_LEAD = 1.2;
/** The weight of a reading without a price, against every amount. */
const NO_PRICE_CONFIDENCE = 0.4;
const MIN_CONFIRMING_SIGN_CONFIDENCE = 0.85;

/** One mark as both the group and the decimal mark: "2.080.00". */
const CONFUSED_SEPARATORS = /([.,])\d{3}\1\d{2}$/;

/** What one reading says. `amounts` and `marks` are keys for comparison. */
type Vote = {
  reading: Reading;
  amounts: string;
  marks: string;
  isValid: boolean;
  confidence: number;
};

/**
 * Calls `readers` in order until the readings of the line agree, and returns the best one.
 * An amount or a currency mark on which they do not agree is returned with confidence 0.
 */
export async function confirmReading(
  firstReading: Reading,
  readers: readonly (() => Promise<Reading>)[],
): Promise<Reading> {
  const votes = [createVote(firstReading)];
  for (const readAgain of readers) {
    const vote = createVote(await readAgain());
    const isRepeated = votes.some((earlierVote) => isConfidentRepetition(vote, earlierVote));
    votes.push(vote);
    if (isRepeated && isLeading(vote, votes)) {
      break;
    }
  }

  const selectedVote = selectVote(votes);
  if (selectedVote === undefined || votes.some((vote) => revealsOmission(vote, selectedVote))) {
    // The price stays in the line, so that it causes a rejection and no smaller number wins.
    return (votes.find(({ amounts }) => amounts !== "")?.reading ?? firstReading).map(
      clearConfidence,
    );
  }
  if (selectedVote.marks === "" || hasConfirmedMarks(selectedVote, votes)) {
    return selectedVote.reading;
  }
  return selectedVote.reading.map((character) =>
    isDigit(character) ? character : clearConfidence(character),
  );
}

function createVote(reading: Reading): Vote {
  const prices = findPrices(reading);
  const expressions = prices.map(({ expression }) => expression);
  return {
    reading,
    amounts: expressions.map(getAmountKey).join(),
    marks: expressions.flatMap(({ marks }) => marks.map((mark) => mark.text)).join(),
    isValid: prices.every(
      ({ status, expression }) =>
        status === "valid" && !CONFUSED_SEPARATORS.test(expression.numberText),
    ),
    confidence: prices.length === 0 ? NO_PRICE_CONFIDENCE : getDigitConfidence(reading),
  };
}

/** A dot, a comma and a change of digit size are equivalent: the model often confuses them. */
function getAmountKey({
  numberText,
  smallDigits,
  minorUnitDigits,
  multiplier,
}: PriceExpression): string {
  return [numberText, smallDigits, minorUnitDigits, multiplier].join(".").replace(/\D+/g, ".");
}

function isConfidentRepetition(first: Vote, second: Vote): boolean {
  return (
    first.amounts === second.amounts &&
    first.marks === second.marks &&
    first.isValid === second.isValid &&
    getMean([first.confidence, second.confidence]) >= SUFFICIENT_CONFIDENCE
  );
}

function isLeading(vote: Vote, votes: readonly Vote[]): boolean {
  const getSupport = ({ amounts }: Vote): number =>
    getSum(votes.filter((other) => other.amounts === amounts).map((other) => other.confidence));
  const opposingSupports = votes.filter(({ amounts }) => amounts !== vote.amounts).map(getSupport);
  return getSupport(vote) - Math.max(0, ...opposingSupports) >= MIN_LEAD;
}

/** Of the votes for the leading amount, one that saw a defect or a mark beats one that missed it. */
function selectVote(votes: readonly Vote[]): Vote | undefined {
  const leadingVotes = votes.filter((vote) => isLeading(vote, votes));
  // A single valid reading may only have missed the text that makes the others ambiguous.
  const validVotes = leadingVotes.filter(({ isValid }) => isValid);
  const maxLength = Math.max(...leadingVotes.map(countGlyphs));
  const isLineValid =
    validVotes.length >= 2 || validVotes.some((vote) => countGlyphs(vote) === maxLength);
  const preferences: ((vote: Vote) => boolean)[] = [
    ({ confidence }) => confidence >= MIN_DIGIT_CONFIDENCE,
    ({ reading }) => reading.some(({ defect }) => defect !== null),
    (vote) => hasConfirmedMarks(vote, votes),
    ({ isValid }) => isValid === isLineValid,
    ({ marks }) => marks !== "",
  ];
  const preferredVotes = preferences.reduce(
    (remaining, isPreferred) =>
      remaining.some(isPreferred) ? remaining.filter(isPreferred) : remaining,
    leadingVotes,
  );
  return findMaximum(preferredVotes, ({ confidence }) => confidence);
}

function countGlyphs({ reading }: Vote): number {
  return reading.filter(({ text }) => text !== " ").length;
}

function hasConfirmedMarks(vote: Vote, votes: readonly Vote[]): boolean {
  const markedVotes = votes.filter(({ marks }) => marks !== "");
  const confidentVotes = markedVotes.filter(({ reading }) => !reading.some(isWeakSign));
  return confidentVotes.length >= 2 && markedVotes.every(({ marks }) => marks === vote.marks);
}

function isWeakSign({ text, confidence }: LineCharacter): boolean {
  return /\p{Sc}/u.test(text) && confidence < MIN_CONFIRMING_SIGN_CONFIDENCE;
}

/** The model skips a separator, a space or a "k" far more often than it invents one. */
function revealsOmission(vote: Vote, selectedVote: Vote): boolean {
  const getDigits = ({ reading }: Vote): string => getText(reading.filter(isDigit));
  return (
    vote.isValid &&
    vote.confidence >= SUFFICIENT_CONFIDENCE &&
    getDigits(vote) === getDigits(selectedVote) &&
    vote.amounts.length > selectedVote.amounts.length
  );
}
