import { Decimal } from "@berapa/core/money/decimal";

export type KeypadKey =
  | "0"
  | "1"
  | "2"
  | "3"
  | "4"
  | "5"
  | "6"
  | "7"
  | "8"
  | "9"
  | "000"
  | "decimal"
  | "backspace"
  | "clear";

type AmountConstraints = { fractionDigitCount: number; maxAmount: string };

/**
 * Returns the next input text, or `inputText` when `key` would violate `constraints`. Input text has
 * ASCII digits and a dot in every locale, and can be incomplete: "", "0." or "1299.9".
 */
export function applyKeypadKey(
  inputText: string,
  key: KeypadKey,
  constraints: AmountConstraints,
): string {
  if (key === "clear") {
    return "";
  }
  if (key === "backspace") {
    return inputText.slice(0, -1);
  }
  if (key === "decimal") {
    const acceptsSeparator = constraints.fractionDigitCount > 0 && !inputText.includes(".");
    return acceptsSeparator ? `${inputText || "0"}.` : inputText;
  }
  const nextText = `${inputText}${key}`.replace(/^0+(?=\d)/, "");
  const isValid =
    countFractionDigits(nextText) <= constraints.fractionDigitCount &&
    new Decimal(nextText).lessThanOrEqualTo(constraints.maxAmount);
  return isValid ? nextText : inputText;
}

/** Returns a positive decimal string, or null when `inputText` is empty or zero. */
export function parseAmountInput(inputText: string): string | null {
  const amount = new Decimal(inputText || 0);
  return amount.isZero() ? null : amount.toFixed();
}

/** Drops trailing fraction zeros, which would block further digits: "50.00" gives "50". */
export function createAmountInput(amount: string | null): string {
  return amount === null ? "" : new Decimal(amount).toFixed();
}

/** Rounds `inputText` only when it has more than `fractionDigitCount` fraction digits. */
export function limitFractionDigits(inputText: string, fractionDigitCount: number): string {
  const hasExcessFraction =
    fractionDigitCount === 0
      ? inputText.includes(".")
      : countFractionDigits(inputText) > fractionDigitCount;
  return hasExcessFraction ? new Decimal(inputText).toFixed(fractionDigitCount) : inputText;
}

function countFractionDigits(inputText: string): number {
  return inputText.split(".")[1]?.length ?? 0;
}
