import { getCenterX, getHeight } from "../image/bounds";
import {
  getDigitConfidence,
  getText,
  isDigit,
  type Reading,
  setDefect,
} from "../recognition/line-character";
import { isPriceWord } from "./find-prices";
import type { Suffix } from "./read-suffixes";

/** How far the model may place a character from its glyph, in heights of the suffix. */
const POSITION_TOLERANCE = 0.4;

/** How far a digit may extend to the right of its x, in digit heights. */
const MAX_DIGIT_EXTENT = 0.55;

// What the line's reading may hold in the place of small digits.
const MISREAD_CENTS = /[\d°"”]/;
const TRAILING_NOISE = /[:·*'°"” -]*$/;

/** In old-style numerals 0, 1 and 2 are shorter than the other digits, so 300 looks like 3⁰⁰. */
const OLD_STYLE_ENDING = /(?<![.,]\d*)[3-9][0-2]{2}$/;
const MIN_OLD_STYLE_HEIGHT = 0.7;

/** Corrects a reading of a whole line with the separate readings of its suffixes. */
export function applySuffixes(line: Reading, suffixes: readonly Suffix[]): Reading {
  const smallDigits = suffixes.find(({ kind }) => kind === "smallDigits");
  const unreadable = suffixes.find(({ kind }) => kind === "unreadable");
  const priceWord = suffixes.find(({ kind }) => kind === "priceWord");

  // A suffix that was read explains what the glyph classifier took for unread small digits.
  let reading = smallDigits || priceWord ? setDefect(line, null) : line;
  if (smallDigits) {
    reading = insertSmallDigits(reading, smallDigits);
  } else if (unreadable && !isCoveredByLine(unreadable, line)) {
    reading = setDefect(line, "partlyRead");
  }
  return priceWord ? appendPriceWord(reading, priceWord.reading) : reading;
}

function insertSmallDigits(line: Reading, suffix: Suffix): Reading {
  const { left, right } = suffix.bounds;
  const tolerance = POSITION_TOLERANCE * getHeight(suffix.bounds);
  const before = line.filter(({ x, isSmall }) => x < left - (isSmall ? tolerance : 0));
  const after = line.filter(
    ({ x, text }) => x > right + (MISREAD_CENTS.test(text) ? tolerance : 0),
  );
  const replacedDigits = line.slice(before.length, line.length - after.length).filter(isDigit);

  const integerPart = before.slice(0, getText(before).search(TRAILING_NOISE));
  const digits = selectSmallDigits(suffix.reading, replacedDigits);
  const reading = [
    ...integerPart.map((character) => ({ ...character, isSmall: false })),
    ...digits.map((character) => ({ ...character, isSmall: isDigit(character) })),
    ...after,
  ];
  const mayBeOldStyle =
    suffix.relativeHeight >= MIN_OLD_STYLE_HEIGHT &&
    OLD_STYLE_ENDING.test(getText([...integerPart, ...digits]));
  // The line may have placed the first small digit just before the suffix: 7⁰⁰ must not be 70⁰⁰.
  const borderDigits = before.filter(
    (character) => isDigit(character) && character.x > left - tolerance,
  );
  const mayRepeatDigit =
    borderDigits.length > 0 && getText([...borderDigits, ...replacedDigits]) === getText(digits);
  return setDefect(reading, mayBeOldStyle || mayRepeatDigit ? "partlyRead" : null);
}

/** The line may have read more digits, or read them better: zeros alone look like the letter O. */
function selectSmallDigits(suffixReading: Reading, lineDigits: Reading): Reading {
  const suffixDigits = suffixReading.filter(({ text }) => !/[., ]/.test(text));
  if (lineDigits.length > suffixDigits.length && lineDigits.every(({ isSmall }) => isSmall)) {
    return lineDigits;
  }
  const isSameText = getText(suffixDigits).replace(/o/gi, "0") === getText(lineDigits);
  const suffixConfidence = suffixDigits.every(isDigit) ? getDigitConfidence(suffixDigits) : 0;
  return isSameText && getDigitConfidence(lineDigits) > suffixConfidence
    ? lineDigits
    : suffixDigits;
}

/** True when the suffix is a fragment of a digit of `line`, or `line` has other text in its place. */
function isCoveredByLine({ bounds, relativeHeight }: Suffix, line: Reading): boolean {
  const digitExtent = (MAX_DIGIT_EXTENT * getHeight(bounds)) / relativeHeight;
  return line.some((character) =>
    isDigit(character)
      ? character.x + digitExtent > bounds.right
      : Math.abs(character.x - getCenterX(bounds)) < digitExtent &&
        /[A-Za-z\p{Sc}]/u.test(character.text),
  );
}

/** A longer ending stays as it is: the "k" that was read alone may be the start of "kg". */
function appendPriceWord(line: Reading, word: Reading): Reading {
  const numberPart = line.slice(0, getText(line).search(/\D*$/));
  const ending = getText(line.slice(numberPart.length)).trim();
  return ending.length > word.length || isPriceWord(ending) ? line : [...numberPart, ...word];
}
