import type { TextCharacter } from "@berapa/core/recognition/text-recognizer";

/** `x` is the character's approximate center, in the local coordinates of its line's region. */
export type LineCharacter = Omit<TextCharacter, "box"> & { x: number };

/** The characters of one line, from left to right. */
export type Reading = readonly LineCharacter[];

/** The decimals or the thousands after a separator. */
export const SEPARATED_GROUP = /(?<=\d[.,，])\d{1,3}(?!\d)/g;

export function isDigit({ text }: LineCharacter): boolean {
  return /^\d$/.test(text);
}

export function getText(reading: Reading): string {
  return reading.map((character) => character.text).join("");
}

export function getFullSizeDigits(reading: Reading): LineCharacter[] {
  return reading.filter((character) => isDigit(character) && !character.isSmall);
}

/** The lowest confidence of a digit; 0 when there is no digit. */
export function getDigitConfidence(reading: Reading): number {
  const confidences = reading.filter(isDigit).map((digit) => digit.confidence);
  return confidences.length === 0 ? 0 : Math.min(...confidences);
}

/** Returns the characters of each match of the global `pattern`. */
export function findMatches(reading: Reading, pattern: RegExp): Reading[] {
  return [...getText(reading).matchAll(pattern)].map((match) =>
    reading.slice(match.index, match.index + match[0].length),
  );
}

/** Returns each run of digits, with its separators. */
export function findNumbers(reading: Reading): Reading[] {
  return findMatches(reading, /(^[.,，])?\d+([.,，]\d+)*/g).filter(
    (number) => getFullSizeDigits(number).length > 0,
  );
}

export function clearConfidence(character: LineCharacter): LineCharacter {
  return { ...character, confidence: 0 };
}

export function setDefect(reading: Reading, defect: LineCharacter["defect"]): Reading {
  return reading.map((character) => ({ ...character, defect }));
}
