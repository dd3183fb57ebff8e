import { getMinorUnitCount } from "../currencies/currency-table";
import { MARK_TEXTS } from "./currency-marks";
import { FRACTION_SUFFIX } from "./join-numbers";
import { MULTIPLIERS, UNSUPPORTED_MULTIPLIERS } from "./multipliers";
import {
  getContiguousPrefix,
  getContiguousSuffix,
  hasPriceFormat,
  type PriceExpression,
} from "./price-expression";
import { areContiguous, isSeparator, isTokenIn, isUnit, type Token } from "./tokenize-line";
import { PRICE_WORDS } from "./vocabulary";

/** Characters that a recognizer confuses with digits. */
const DIGIT_LOOKALIKES = /^[oilsbzgqdоз|!?]+$/;

const SINGLE_LETTER = /^[a-z]$/;
/** Latin, Greek and Cyrillic, where a space is expected between a word and a number. */
const SPACED_SCRIPT = /^[a-z\u00c0-\u052f]/;

function isUnknownWord(token: Token | undefined): boolean {
  return token?.kind === "word" && !isTokenIn(token, PRICE_WORDS);
}

/** "l5.000", "O,99", "T.810", "A4". A formatted price may follow a word: "TOTAL25.000". */
function hasLetterPrefix(expression: PriceExpression): boolean {
  const prefix = getContiguousPrefix(expression);
  if (!prefix || expression.tokens[0]?.kind !== "number") {
    return false;
  }
  if (isSeparator(prefix)) {
    const word = expression.before[1]?.text ?? "";
    return DIGIT_LOOKALIKES.test(word) || SINGLE_LETTER.test(word);
  }
  const isCode = isUnknownWord(prefix) && SPACED_SCRIPT.test(prefix.text);
  const isInsideNumber =
    expression.before[1]?.kind === "number" &&
    areContiguous(expression.before[1], prefix) &&
    !isUnit(prefix);
  return (
    DIGIT_LOOKALIKES.test(prefix.text) || isInsideNumber || (isCode && !hasPriceFormat(expression))
  );
}

/** "B.810": a one-letter mark before a separator may be a misread leading digit. */
function hasLetterMarkBeforeSeparator({ tokens }: PriceExpression): boolean {
  const [first, second] = tokens;
  return /^[a-z][.,](?![a-z])/.test(`${first?.text}${second?.text}`);
}

/** "15.0O0", "15.OOO", "7UP". */
function hasLetterSuffix(expression: PriceExpression): boolean {
  const suffix = getContiguousSuffix(expression);
  if (!suffix || expression.tokens.at(-1)?.kind !== "number") {
    return false;
  }
  if (isSeparator(suffix)) {
    return DIGIT_LOOKALIKES.test(expression.after[1]?.text ?? "");
  }
  return suffix.text === "|" || (isUnknownWord(suffix) && SPACED_SCRIPT.test(suffix.text));
}

/** "Rp 2 M"; "25,-K"; "500 K" where K is the currency; a Thai multiplier inside a longer word. */
function hasUncertainMultiplier(expression: PriceExpression): boolean {
  const { tokens, after, multiplier } = expression;
  const lastToken = tokens.at(-1);
  if (multiplier === 1) {
    const isUnsupported =
      lastToken?.kind === "number" && isTokenIn(after[0], UNSUPPORTED_MULTIPLIERS);
    return isUnsupported || MULTIPLIERS.has(after[0]?.text ?? "");
  }
  if (!lastToken || !MULTIPLIERS.has(lastToken.text)) {
    return false;
  }
  return lastToken.mark !== undefined || isUnknownWord(getContiguousSuffix(expression));
}

/** "Rp 13 Rlbu": a word after an implausibly small amount is probably a misread multiplier. */
function hasMisreadMultiplier({ tokens, marks, after }: PriceExpression): boolean {
  const isZeroDecimal = marks[0]?.currencyCodes.every((code) => getMinorUnitCount(code) === 0);
  const isBelowThousand = /^\d{1,3}([.,]\d{1,2})?$/.test(tokens.at(-1)?.text ?? "");
  return isZeroDecimal === true && isBelowThousand && isUnknownWord(after[0]);
}

/** "2 bin 500", "770 руб 59", "2 THB 120": the second number may be part of the amount. */
function hasTrailingNumber({ after, numberText, multiplier }: PriceExpression): boolean {
  const [next, afterNext] = after;
  if (after.some((token) => token.kind === "smallDigits") && next?.kind !== "number") {
    return true;
  }
  if (!next || !/^\d+$/.test(next.text) || isUnit(afterNext) || afterNext?.mark) {
    return false;
  }
  const hasFraction = FRACTION_SUFFIX.test(numberText);
  return multiplier > 1 || (!hasFraction && (next.text.length === 2 || /^\d+$/.test(numberText)));
}

/** "49," and "15.": the digits after the separator are missing, or the number is a list index. */
function hasTrailingSeparator(expression: PriceExpression): boolean {
  const isInteger = /^\d{1,3}$/.test(expression.tokens.at(-1)?.text ?? "");
  return isInteger && isSeparator(getContiguousSuffix(expression));
}

/** "3 Ausgaben", "1) Soto", "1,000 pcs": the number counts or indexes what follows. */
function isProbableCount(expression: PriceExpression): boolean {
  const { after, marks, hasWholeEnding } = expression;
  if (hasPriceFormat(expression)) {
    return marks.length === 0 && !hasWholeEnding && after[0]?.kind === "word" && isUnit(after[0]);
  }
  return isUnknownWord(/^[-)']$/.test(after[0]?.text ?? "") ? after[1] : after[0]);
}

/** "CUP 15" or "KD 1.250" under another source currency: either a word or a mark. */
function hasUncertainMark({ before, after, marks }: PriceExpression): boolean {
  const [word, ...otherWords] = [...before, ...after].filter((token) => token.kind === "word");
  if (!word || otherWords.length > 0 || marks.length > 0) {
    return false;
  }
  return !word.mark && word.text.length > 1 && MARK_TEXTS.has(word.text);
}

const AMBIGUITY_RULES = [
  hasLetterPrefix,
  hasLetterMarkBeforeSeparator,
  hasLetterSuffix,
  hasUncertainMultiplier,
  hasMisreadMultiplier,
  hasTrailingNumber,
  hasTrailingSeparator,
  isProbableCount,
  hasUncertainMark,
];

/** True when the text around the number leaves its amount or its currency in doubt. */
export function isAmbiguous(expression: PriceExpression): boolean {
  return AMBIGUITY_RULES.some((isMatch) => isMatch(expression));
}
