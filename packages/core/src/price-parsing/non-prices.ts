import { getMinorUnitCount } from "../currencies/currency-table";
import { FRACTION_SUFFIX } from "./join-numbers";
import {
  getContiguousPrefix,
  getContiguousSuffix,
  getLabel,
  hasPriceAffix,
  hasPriceFormat,
  type PriceExpression,
} from "./price-expression";
import { areContiguous, isTokenIn, isUnit } from "./tokenize-line";
import {
  COUNT_UNITS,
  IDENTIFIER_LABELS,
  MEASUREMENT_UNITS,
  SIZE_LABELS,
  TIME_LABELS,
} from "./vocabulary";

/** A longer number without an affix or a separator is a barcode, phone or article number. */
const MAX_PLAIN_DIGIT_COUNT = 6;
const MAX_ZERO_DECIMAL_PLAIN_DIGIT_COUNT = 7;

const DOTTED_DATE = /^(\d{1,2}\.\d{1,2}\.(\d{2}|\d{4})|\d{4}\.\d{1,2}\.\d{1,2})$/;
const TIME_OF_DAY = /^([01]?\d|2[0-4])(\.[0-5]\d)?$/;

function isPlainInteger(expression: PriceExpression): boolean {
  return (
    !hasPriceAffix(expression) &&
    expression.smallDigits === "" &&
    /^[\d ]+$/.test(expression.numberText)
  );
}

/** Turkish puts the sign first, so in "79,90 %20" and "20% 79,90" it belongs to the 20. */
function isPercentage(expression: PriceExpression): boolean {
  const { before, after, tokens } = expression;
  const hasSuffix =
    after[0]?.text === "%" &&
    tokens.at(-1)?.kind === "number" &&
    (getContiguousSuffix(expression) !== undefined ||
      !areContiguous(after[0], after[1]) ||
      after[1]?.kind !== "number");
  const hasPrefix =
    before[0]?.text === "%" &&
    !hasPriceAffix(expression) &&
    (before[1]?.kind !== "number" ||
      (getContiguousPrefix(expression) !== undefined && !hasPriceFormat(expression)));
  return hasSuffix || hasPrefix;
}

function isQuantity(expression: PriceExpression): boolean {
  const { after, marks, hasWholeEnding, multiplier } = expression;
  // Turkish attaches the pack size with an apostrophe: "6'lı".
  const unit = after[0]?.text === "'" ? after[1] : after[0];
  if (!isUnit(unit) || marks.length > 0 || hasWholeEnding || multiplier > 1) {
    return false;
  }
  // In "S 50 M 60" and "cup 40 bottle 60" the words name variants, and the numbers are prices.
  const label = getLabel(expression);
  if (
    [SIZE_LABELS, COUNT_UNITS].some((words) => isTokenIn(label, words) && isTokenIn(unit, words))
  ) {
    return false;
  }
  return (
    isTokenIn(unit, MEASUREMENT_UNITS) ||
    (isTokenIn(unit, COUNT_UNITS) && !hasPriceFormat(expression))
  );
}

/** A dash after a name, as in "Es teh - 5.000", is punctuation. Receipts add an asterisk. */
function hasLeadingMinus(expression: PriceExpression): boolean {
  const [dash, beforeDash] = expression.before.filter((token) => token.text !== "*");
  if (dash?.text !== "-") {
    return false;
  }
  if (!beforeDash || beforeDash.mark || /^[(:=]$/.test(beforeDash.text)) {
    return true;
  }
  const isHyphen = areContiguous(beforeDash, dash) && beforeDash.text !== ".";
  return getContiguousPrefix(expression) !== undefined && !isHyphen;
}

/** Receipts print a discount as "10,00-" or "(5.000)". */
function hasAccountingMinus(expression: PriceExpression): boolean {
  const { tokens, after } = expression;
  const suffix = getContiguousSuffix(expression)?.text;
  if (suffix === "-") {
    return after[1]?.kind !== "number" && FRACTION_SUFFIX.test(tokens.at(-1)?.text ?? "");
  }
  return (
    suffix === ")" && getContiguousPrefix(expression)?.text === "(" && !hasPriceAffix(expression)
  );
}

function isDateOrTime(expression: PriceExpression): boolean {
  const { numberText, before, after } = expression;
  const isHour =
    after[0]?.text === ":" && after[1]?.kind === "number" && areContiguous(after[0], after[1]);
  const isMinute = getContiguousPrefix(expression)?.text === ":" && before[1]?.kind === "number";
  const isLabelledTime =
    isTokenIn(getLabel(expression), TIME_LABELS) && TIME_OF_DAY.test(numberText);
  return (
    isHour ||
    isMinute ||
    (!hasPriceAffix(expression) && (isLabelledTime || DOTTED_DATE.test(numberText)))
  );
}

function isIdentifier(expression: PriceExpression, sourceCurrency: string): boolean {
  const { numberText, before } = expression;
  // "000" is the remainder of a price, and stays a candidate so that it causes a rejection.
  if (/^0\d/.test(numberText) && /[1-9]/.test(numberText) && !hasPriceAffix(expression)) {
    return true;
  }
  if (!isPlainInteger(expression)) {
    return false;
  }
  const isGrouped = /^\d{1,3}( \d{3})+$/.test(numberText);
  const maxDigitCount =
    isGrouped || getMinorUnitCount(sourceCurrency) === 0
      ? MAX_ZERO_DECIMAL_PLAIN_DIGIT_COUNT
      : MAX_PLAIN_DIGIT_COUNT;
  const isCodeSuffix =
    /^[-/_]$/.test(getContiguousPrefix(expression)?.text ?? "") && before[1]?.kind === "word";
  return (
    isCodeSuffix ||
    isTokenIn(getLabel(expression), IDENTIFIER_LABELS) ||
    numberText.replaceAll(" ", "").length > maxDigitCount
  );
}

/** True for the later parts of "(021) 555 1234", "05/2027" and "08.00-22.00". */
function isContinuationOf(previous: PriceExpression, expression: PriceExpression): boolean {
  const [first, second] = expression.before;
  const previousEnd = previous.tokens.at(-1);
  if (isPlainInteger(expression)) {
    return first === previousEnd || (second === previousEnd && first?.kind === "symbol");
  }
  const isTime = TIME_OF_DAY.test(expression.numberText) && !hasPriceAffix(expression);
  return isTime && second === previousEnd && first?.text === "-";
}

export type NonPriceKind = "quantity" | "identifier" | "negative";

/** For each expression of a line, why it is not a price, or null when it may be one. */
export function classifyNonPrices(
  expressions: PriceExpression[],
  sourceCurrency: string,
): (NonPriceKind | null)[] {
  let lastIdentifier: PriceExpression | undefined;
  return expressions.map((expression) => {
    if (isPercentage(expression) || isQuantity(expression)) {
      return "quantity";
    }
    const isContinuation = lastIdentifier && isContinuationOf(lastIdentifier, expression);
    if (isContinuation || isDateOrTime(expression) || isIdentifier(expression, sourceCurrency)) {
      lastIdentifier = expression;
      return "identifier";
    }
    return hasLeadingMinus(expression) || hasAccountingMinus(expression) ? "negative" : null;
  });
}
