import { FRACTION_SUFFIX } from "./join-numbers";
import { MULTIPLIERS } from "./multipliers";
import { parseWordList, SUPERSCRIPT_DIGITS } from "./normalize-price-text";
import type { PriceExpression } from "./price-expression";
import { areContiguous, isSeparator, isUnit, type Token } from "./tokenize-line";

/** Rules inspect at most this many tokens on each side, which keeps parsing linear. */
const CONTEXT_TOKEN_COUNT = 3;

const WHOLE_AMOUNT_ENDINGS = [".-", ",-", "-.", "/-", ":-", ",=", ".=", "/="];

/** Between two numbers, these marks belong to the second. */
const PREFIX_MARKS = parseWordList("Rp IDR RM Rs R$ US$ S$ $ £ ¥ ₹ ₱ ₩");

/** `index` is the position of the first token that no expression has consumed. */
type Cursor = { tokens: Token[]; index: number };

function peekToken(cursor: Cursor, offset = 0): Token | undefined {
  return cursor.tokens[cursor.index + offset];
}

/** The index of the first mark in "Rp 5", "Rp.: 5" or "CAD $5"; otherwise `numberIndex`. */
function findStartIndex(cursor: Cursor, numberIndex: number): number {
  const isPrefixMark = (index: number): boolean =>
    index >= cursor.index && cursor.tokens[index]?.mark?.isMinorUnit === false;
  let markIndex = numberIndex - 1;
  while (
    markIndex > numberIndex - CONTEXT_TOKEN_COUNT &&
    /^[.,:*]$/.test(cursor.tokens[markIndex]?.text ?? "")
  ) {
    markIndex -= 1;
  }
  if (!isPrefixMark(markIndex)) {
    return numberIndex;
  }
  return isPrefixMark(markIndex - 1) && cursor.tokens[markIndex]?.text === "$"
    ? markIndex - 1
    : markIndex;
}

function readSmallDigits(cursor: Cursor): string {
  const offset = isSeparator(peekToken(cursor)) || peekToken(cursor)?.mark ? 1 : 0;
  const token = peekToken(cursor, offset);
  if (token?.kind !== "smallDigits") {
    return "";
  }
  cursor.index += offset + 1;
  return [...token.text].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit)).join("");
}

/** Ascending multipliers combine: "พันล้าน" is a thousand million. */
function readMultiplier(cursor: Cursor, accumulatedFactor = 1): number {
  const factor = MULTIPLIERS.get(peekToken(cursor)?.text ?? "") ?? 1;
  if (factor <= accumulatedFactor) {
    return accumulatedFactor;
  }
  cursor.index += 1;
  return readMultiplier(cursor, accumulatedFactor * factor);
}

function readWholeEnding(cursor: Cursor): boolean {
  const ending = `${peekToken(cursor)?.text}${peekToken(cursor, 1)?.text}`;
  const isWholeEnding = WHOLE_AMOUNT_ENDINGS.includes(ending);
  cursor.index += isWholeEnding ? ending.length : 0;
  return isWholeEnding;
}

/** Decides the owner of a mark between two numbers, as in "2 Rp 15.000" and "35 TL 45 TL". */
function isMarkOfNextNumber(cursor: Cursor, hasPrefixMark: boolean): boolean {
  const nextOffset = peekToken(cursor, 1)?.text === "." ? 2 : 1;
  const [previous, mark, next, afterNext] = [-1, 0, nextOffset, nextOffset + 1].map((offset) =>
    peekToken(cursor, offset),
  );
  if (!previous || !mark || mark.mark?.isMinorUnit || next?.kind !== "number") {
    return false;
  }
  if (areContiguous(previous, mark) !== areContiguous(mark, next)) {
    return areContiguous(mark, next);
  }
  if (hasPrefixMark || PREFIX_MARKS.includes(mark.text)) {
    return true;
  }
  const isNextComplete = afterNext?.mark !== undefined || isUnit(afterNext);
  return !isNextComplete && /^\d+$/.test(previous.text) && /\D/.test(next.text);
}

function skipSuffixMark(cursor: Cursor, hasPrefixMark: boolean): void {
  const token = peekToken(cursor);
  if (!token?.mark || isUnit(token) || isMarkOfNextNumber(cursor, hasPrefixMark)) {
    return;
  }
  const hasAbbreviationDot = token.kind === "word" && peekToken(cursor, 1)?.text === ".";
  cursor.index += hasAbbreviationDot ? 2 : 1;
}

function readMinorUnitDigits(cursor: Cursor): string {
  const [majorDigits, majorMark, digits, suffix] = [-2, -1, 0, 1].map((offset) =>
    peekToken(cursor, offset),
  );
  if (!digits || !/^\d{1,2}$/.test(digits.text)) {
    return "";
  }
  if (suffix?.mark?.isMinorUnit && !majorMark?.mark?.isMinorUnit) {
    cursor.index += 2;
    return digits.text.padStart(2, "0");
  }
  const isSignDecimalMark =
    majorMark?.kind === "symbol" &&
    majorMark.mark?.isMinorUnit === false &&
    areContiguous(majorDigits, majorMark);
  if (isSignDecimalMark && digits.text.length === 2 && (!suffix || /^[*/]$/.test(suffix.text))) {
    cursor.index += 1;
    return digits.text;
  }
  return "";
}

function readExpression(cursor: Cursor, numberIndex: number, numberText: string): PriceExpression {
  const startIndex = findStartIndex(cursor, numberIndex);
  cursor.index = numberIndex + 1;
  const smallDigits = readSmallDigits(cursor);
  const multiplier = readMultiplier(cursor);
  const hasWholeEnding = readWholeEnding(cursor);
  skipSuffixMark(cursor, startIndex < numberIndex);
  const minorUnitDigits = FRACTION_SUFFIX.test(numberText) ? "" : readMinorUnitDigits(cursor);

  const tokens = cursor.tokens.slice(startIndex, cursor.index);
  return {
    numberText,
    smallDigits,
    minorUnitDigits,
    multiplier,
    hasWholeEnding,
    marks: tokens.flatMap((token) => token.mark ?? []),
    tokens,
    before: cursor.tokens
      .slice(Math.max(0, startIndex - CONTEXT_TOKEN_COUNT), startIndex)
      .reverse(),
    after: cursor.tokens.slice(cursor.index, cursor.index + CONTEXT_TOKEN_COUNT),
  };
}

/** Reads `[mark] number [small digits] [multiplier] [ending] [mark] [minor units]` at each number. */
export function readExpressions(tokens: Token[]): PriceExpression[] {
  const cursor: Cursor = { tokens, index: 0 };
  const expressions: PriceExpression[] = [];
  for (const [index, token] of tokens.entries()) {
    if (token.kind === "number" && index >= cursor.index) {
      expressions.push(readExpression(cursor, index, token.text));
    }
  }
  return expressions;
}
