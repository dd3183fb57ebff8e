import { getMinorUnitCount } from "../currencies/currency-table";
import { Decimal } from "../money/decimal";
import { parseSeparators } from "./parse-separators";
import type { PriceExpression } from "./price-expression";
import { isUnitPrice } from "./secondary-prices";

const MINOR_UNITS_PER_UNIT = 100;
const THOUSANDS_DIGIT_COUNT = 3;

/** Small or detached digits are minor units (49⁹⁰), or thousands without minor units (20⁰⁰⁰). */
function appendDigits(integer: string, digits: string, minorUnitCount: number): string | null {
  if (integer.includes(".")) {
    return null;
  }
  if (digits.length === minorUnitCount) {
    return `${integer}.${digits}`;
  }
  if (minorUnitCount > 0) {
    return null;
  }
  if (digits.length === THOUSANDS_DIGIT_COUNT) {
    return integer + digits;
  }
  // 15.000⁰⁰ has zero cents, but 15⁰⁰ may be 15⁰⁰⁰ with one digit unread.
  return digits === "00" && integer.length > THOUSANDS_DIGIT_COUNT ? integer : null;
}

/** True when a mark shows that "15 500" is one number, not a quantity followed by a price. */
function allowsSpaceGroups(
  { tokens, marks, multiplier }: PriceExpression,
  minorUnitCount: number,
): boolean {
  const hasPrefixMark = tokens[0]?.mark !== undefined;
  return hasPrefixMark || (marks.length > 0 && multiplier === 1 && minorUnitCount === 0);
}

function parseDigits(expression: PriceExpression, currencyCode: string): string | null {
  const minorUnitCount = getMinorUnitCount(currencyCode);
  const appendedDigits = expression.smallDigits + expression.minorUnitDigits;
  const decimalText = parseSeparators(expression.numberText, {
    currencyCode,
    hasMultiplier: expression.multiplier > 1,
    allowsSpaceGroups: allowsSpaceGroups(expression, minorUnitCount),
    isWholeAmount: expression.hasWholeEnding || appendedDigits !== "",
    isUnitPrice: isUnitPrice(expression),
  });
  if (decimalText === null || appendedDigits === "") {
    return decimalText;
  }
  return expression.multiplier > 1
    ? null
    : appendDigits(decimalText, appendedDigits, minorUnitCount);
}

/** The amount in major units; null when the format is not valid for `currencyCode`. */
export function computeAmount(expression: PriceExpression, currencyCode: string): Decimal | null {
  const decimalText = parseDigits(expression, currencyCode);
  if (decimalText === null) {
    return null;
  }
  const amount = new Decimal(decimalText).times(expression.multiplier);
  const isInMinorUnits =
    expression.minorUnitDigits === "" && expression.marks.some((mark) => mark.isMinorUnit);
  if (!isInMinorUnits) {
    return amount;
  }
  // ".99¢" is usually meant as 99¢.
  return amount.isInteger() ? amount.dividedBy(MINOR_UNITS_PER_UNIT) : null;
}
