import { isUnit, type Token } from "./tokenize-line";

type Continuation = { text: string; tokenCount: number };

const SHORT_INTEGER = /^\d{1,3}$/;
const THREE_DIGIT_START = /^\d{3}(?!\d)/;
const TWO_DIGITS = /^\d{2}$/;
const FRACTION_END = /[.,]\d{1,2}$/;

export function isSeparator(token: Token | undefined): token is Token & { text: "." | "," } {
  return token?.text === "." || token?.text === ",";
}

/** The text to append to the number `left` when `right` continues it, after an optional separator. */
function getContinuationText(left: string, separator: string, right: string): string | null {
  if (FRACTION_END.test(left)) {
    return null;
  }
  if (/^[.,]/.test(right)) {
    return separator + right;
  }
  // "15. 000" is one number, but "100, 200" may be a list: the space remains and invalidates it.
  if (separator && (TWO_DIGITS.test(right) || right.startsWith("0"))) {
    return separator + right;
  }
  const isGroup =
    THREE_DIGIT_START.test(right) &&
    (SHORT_INTEGER.test(left) || separator !== "" || right.startsWith("0"));
  return isGroup || TWO_DIGITS.test(right) || (separator && right.length === 1)
    ? `${separator} ${right}`
    : null;
}

function findContinuation(tokens: Token[], index: number): Continuation | null {
  const [left, next] = [tokens[index], tokens[index + 1]];
  const separator = isSeparator(next) ? next.text : "";
  const tokenCount = separator ? 2 : 1;
  const right = tokens[index + tokenCount];
  if (left?.kind !== "number" || right?.kind !== "number") {
    return null;
  }
  // Several spaces separate columns.
  if (!separator && right.startIndex - left.endIndex > 1) {
    return null;
  }
  const isLeftComplete = tokens[index - 1]?.mark !== undefined || /\D/.test(left.text);
  if (isLeftComplete && isUnit(tokens[index + tokenCount + 1]) && !right.text.startsWith("0")) {
    return null;
  }
  const text = getContinuationText(left.text, separator, right.text);
  return text === null ? null : { text, tokenCount };
}

/**
 * Merges number tokens that a space may have split: "1 299,00", "118, 99". Doubtful pairs such as
 * "299 90" are merged too, so that they are rejected as a whole and neither part becomes a price.
 */
export function joinNumbers(tokens: Token[]): Token[] {
  const joinedTokens: Token[] = [];
  let lastIndex = -1;
  for (const [index, token] of tokens.entries()) {
    if (index <= lastIndex) {
      continue;
    }
    lastIndex = index;
    let { text } = token;
    let continuation = findContinuation(tokens, lastIndex);
    while (continuation) {
      text += continuation.text;
      lastIndex += continuation.tokenCount;
      continuation = findContinuation(tokens, lastIndex);
    }
    joinedTokens.push({ ...token, text, endIndex: (tokens[lastIndex] ?? token).endIndex });
  }
  return joinedTokens;
}
