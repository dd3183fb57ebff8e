import { normalizeSearchText } from "../text/normalize-search-text";

/** Indexed by digit. The parser's notation for small digits, as in 49⁹⁰. */
export const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

/** Thai, Lao, Myanmar, Khmer, Arabic, Persian, Devanagari and Bengali. */
const ZERO_CODE_POINTS = [0x0e50, 0x0ed0, 0x1040, 0x17e0, 0x0660, 0x06f0, 0x0966, 0x09e6];

const PUNCTUATION_VARIANTS = {
  "-": "‐‑‒–—―−﹣",
  "'": "’‘`´ʼ",
  ".": "٫。",
  ",": "٬،‚、",
  "~": "〜",
  x: "×",
  " ": "\u200b\u200e\u200f\u2060",
};

const REPLACEMENTS = new Map<string, string>([
  ...ZERO_CODE_POINTS.flatMap((zero) =>
    [..."0123456789"].map((digit, value) => [String.fromCharCode(zero + value), digit] as const),
  ),
  ...Object.entries(PUNCTUATION_VARIANTS).flatMap(([replacement, variants]) =>
    [...variants].map((variant) => [variant, replacement] as const),
  ),
  // NFKC would turn these into full-size digits.
  ...[...SUPERSCRIPT_DIGITS].map((digit) => [digit, digit] as const),
]);

function foldCharacter(character: string): string {
  const folded = normalizeSearchText(character.normalize("NFKC")) || " ";
  return folded.length === 1 ? folded : character;
}

/** Folds case, accents, digit scripts and punctuation. Every character keeps its index. */
export function normalizePriceText(text: string): string {
  return text
    .replace(/[^ -~]/g, (character) => REPLACEMENTS.get(character) ?? foldCharacter(character))
    .toLowerCase();
}

/** Splits a whitespace-separated list into words in the form that tokens have. */
export function parseWordList(wordList: string): string[] {
  return wordList.trim().split(/\s+/).map(normalizePriceText);
}
