import { MULTIPLIERS } from "./multipliers";
import { isSeparator, isUnit, type Token } from "./tokenize-line";

type Continuation = { text: string; tokenCount: number };

export const FRACTION_SUFFIX = /[.,]\d{1,2}$/;

/** The text to append to the number `left` when the number `right` may continue it. */
function getContinuationText(left: string, separator: string, right: string): string | null {
  // "118 ,99", "118, 99" and "15. 500" have a stray space; "100, 200" and "1. 500" may be lists.
  const isDottedGroup = separator === "." && left.length > 1;
  if (/^[.,]/.test(right) || isDottedGroup || (separator && /^(0|\d\d$)/.test(right))) {
    return separator + right;
  }
  const mayBeFraction = /^\d{1,2}$/.test(right);
  const mayBeGroup =
    /^\d{3}(?!\d)/.test(right) &&
    (/^\d{1,3}$/.test(left) || separator !== "" || right.startsWith("0"));
  return mayBeFraction || mayBeGroup ? `${separator} ${right}` : null;
}

/** "Rp 500 250 ml", "Paket 2 25K": the suffix of the second number shows that it stands alone. */
function areSeparateNumbers(
  prefix: Token | undefined,
  left: Token,
  suffix: Token | undefined,
): boolean {
  if (MULTIPLIERS.has(suffix?.text ?? "")) {
    return left.text.length === 1 && prefix?.kind === "word" && !prefix.mark;
  }
  return isUnit(suffix) && (prefix?.mark !== undefined || /\D/.test(left.text));
}

function findContinuation(tokens: Token[], index: number): Continuation | null {
  const [left, next] = [tokens[index], tokens[index + 1]];
  const separator = next && isSeparator(next) ? next.text : "";
  const tokenCount = separator ? 2 : 1;
  const right = tokens[index + tokenCount];
  if (left?.kind !== "number" || right?.kind !== "number" || FRACTION_SUFFIX.test(left.text)) {
    return null;
  }
  const isColumnGap = !separator && right.startIndex - left.endIndex > 1;
  const isSeparate =
    isColumnGap || areSeparateNumbers(tokens[index - 1], left, tokens[index + tokenCount + 1]);
  if (isSeparate && !/^0\d/.test(right.text)) {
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
