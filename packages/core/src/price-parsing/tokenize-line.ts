import { type CurrencyMark, findCurrencyMark, MARK_TEXTS } from "./currency-marks";
import { MULTIPLIERS, UNSUPPORTED_MULTIPLIERS } from "./multipliers";
import { normalizePriceText, SUPERSCRIPT_DIGITS } from "./normalize-price-text";
import * as vocabulary from "./vocabulary";

type TokenKind = "number" | "smallDigits" | "word" | "symbol";

export type Token = {
  kind: TokenKind;
  /** Normalized by `normalizePriceText`. */
  text: string;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  mark: CurrencyMark | undefined;
};

const THAI_LETTER = /[\u0e01-\u0e3a\u0e40-\u0e4e]/;

const KNOWN_WORDS = [
  MARK_TEXTS,
  MULTIPLIERS.keys(),
  UNSUPPORTED_MULTIPLIERS,
  ...Object.values(vocabulary),
]
  .flatMap((words) => [...words])
  .filter((word) => word.length > 1)
  .sort((first, second) => second.length - first.length);

/** Thai has no spaces between words, so known words are matched inside a run of letters. */
const THAI_WORDS = KNOWN_WORDS.filter((word) => THAI_LETTER.test(word));

/** Words that contain punctuation, such as "r$". The menu phrase "must try" holds no TRY. */
const COMPOUND_WORDS = [...KNOWN_WORDS.filter((word) => /[^\p{L}\p{M}]/u.test(word)), "must try"];

/** Tried in order. A CJK character is a symbol: the recognizer emits one for unknown glyphs. */
const TOKEN_PATTERNS: [TokenKind, RegExp][] = [
  ["number", /\d+(?:[.,']\d+)*/y],
  ["number", /(?<=^|[ \p{Sc}])[.,]\d+(?:[.,']\d+)*/uy],
  ["smallDigits", new RegExp(`[${SUPERSCRIPT_DIGITS}]+`, "y")],
  ["word", /(?:(?![\u0e00-\u0e7f\u3000-\ud7ff])[\p{L}\p{M}])+/uy],
];

function findThaiWord(text: string, index: number): string | undefined {
  return THAI_WORDS.find((word) => text.startsWith(word, index));
}

function readUnknownThaiWord(text: string, startIndex: number): string {
  let endIndex = startIndex + 1;
  while (THAI_LETTER.test(text.charAt(endIndex)) && !findThaiWord(text, endIndex)) {
    endIndex += 1;
  }
  return text.slice(startIndex, endIndex);
}

function findCompoundWord(text: string, index: number): string | undefined {
  return COMPOUND_WORDS.find(
    (word) => text.startsWith(word, index) && !/[a-z]/.test(text.charAt(index + word.length)),
  );
}

function readToken(text: string, index: number): Pick<Token, "kind" | "text"> {
  if (THAI_LETTER.test(text.charAt(index))) {
    return { kind: "word", text: findThaiWord(text, index) ?? readUnknownThaiWord(text, index) };
  }
  const compoundWord = findCompoundWord(text, index);
  if (compoundWord) {
    return { kind: "word", text: compoundWord };
  }
  for (const [kind, pattern] of TOKEN_PATTERNS) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) {
      return { kind, text: match[0] };
    }
  }
  return { kind: "symbol", text: text.charAt(index) };
}

/** Splits `lineText` in one pass. Spaces produce no token. */
export function tokenizeLine(lineText: string, sourceCurrency: string): Token[] {
  const text = normalizePriceText(lineText);
  const tokens: Token[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    if (text[startIndex] === " ") {
      startIndex += 1;
      continue;
    }
    const token = readToken(text, startIndex);
    const endIndex = startIndex + token.text.length;
    tokens.push({
      ...token,
      startIndex,
      endIndex,
      mark: findCurrencyMark(token.text, sourceCurrency),
    });
    startIndex = endIndex;
  }
  return tokens;
}

/** True when no space separates `left` from `right`. */
export function areContiguous(left: Token | undefined, right: Token | undefined): boolean {
  return left !== undefined && left.endIndex === right?.startIndex;
}

export function isSeparator(token: Token | undefined): boolean {
  return token?.text === "." || token?.text === ",";
}

export function isTokenIn(token: Token | undefined, words: ReadonlySet<string>): boolean {
  return token !== undefined && words.has(token.text);
}

/** A mark takes precedence over a unit ("Ft" in Hungary), unless it is a single letter ("2 L"). */
export function isUnit(token: Token | undefined): boolean {
  if (token?.mark && token.text.length > 1) {
    return false;
  }
  return (
    token?.text === "%" ||
    isTokenIn(token, vocabulary.MEASUREMENT_UNITS) ||
    isTokenIn(token, vocabulary.COUNT_UNITS)
  );
}
