import { Decimal } from "@berapa/core/money/decimal";
import type { DisplayRate } from "@berapa/core/money/display-rate";
import { roundToMinorUnits } from "@berapa/core/money/money";
import type { Locale } from "./locale";

export type DecimalValue = string | Decimal;

export type NumberFormatters = {
  /** Localises the separators of `decimalText` and keeps its digits: "1299." gives "1,299.". */
  formatNumber(decimalText: string): string;
  /** "1,299.90" */
  formatAmount(amount: DecimalValue, currencyCode: string): string;
  /** "1,299.90 TRY", joined by a no-break space. */
  formatAmountWithCode(amount: DecimalValue, currencyCode: string): string;
  /** "20,000", "37.00" or "1.1623" */
  formatRate(rate: DecimalValue): string;
  /** "1 EUR = 20,000 IDR" */
  formatExchangeRate(displayRate: DisplayRate): string;
  /** "2.5" gives "2.5%", or "%2,5" in Turkish. */
  formatPercent(percent: DecimalValue): string;
};

export const NO_BREAK_SPACE = "\u00a0";

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const RATE_SIGNIFICANT_DIGIT_COUNT = 5;
const MIN_RATE_FRACTION_DIGIT_COUNT = 2;
const MIN_INTEGER_RATE = 1000;

export function groupDigits(integerDigits: string, groupSeparator: string): string {
  return integerDigits.replace(THOUSANDS_BOUNDARY, groupSeparator);
}

export function createNumberFormatters(locale: Locale): NumberFormatters {
  function formatNumber(decimalText: string): string {
    const [integerDigits = "", fractionDigits] = decimalText.split(".");
    const groupedDigits = groupDigits(integerDigits, locale.groupSeparator);
    if (fractionDigits === undefined) {
      return groupedDigits;
    }
    return `${groupedDigits}${locale.decimalSeparator}${fractionDigits}`;
  }

  function formatAmount(amount: DecimalValue, currencyCode: string): string {
    return formatNumber(roundToMinorUnits(new Decimal(amount), currencyCode));
  }

  function formatAmountWithCode(amount: DecimalValue, currencyCode: string): string {
    return `${formatAmount(amount, currencyCode)}${NO_BREAK_SPACE}${currencyCode}`;
  }

  function formatRate(rate: DecimalValue): string {
    const exactRate = new Decimal(rate);
    const roundedRate = exactRate.toSignificantDigits(RATE_SIGNIFICANT_DIGIT_COUNT);
    if (roundedRate.greaterThanOrEqualTo(MIN_INTEGER_RATE)) {
      return formatNumber(exactRate.toFixed(0));
    }
    const fractionDigitCount = Math.max(roundedRate.decimalPlaces(), MIN_RATE_FRACTION_DIGIT_COUNT);
    return formatNumber(roundedRate.toFixed(fractionDigitCount));
  }

  function formatExchangeRate({ baseCurrency, quoteCurrency, rate }: DisplayRate): string {
    return `1 ${baseCurrency} = ${formatRate(rate)} ${quoteCurrency}`;
  }

  function formatPercent(percent: DecimalValue): string {
    const digits = formatNumber(new Decimal(percent).toFixed());
    return locale.languageCode === "tr" ? `%${digits}` : `${digits}%`;
  }

  return {
    formatNumber,
    formatAmount,
    formatAmountWithCode,
    formatRate,
    formatExchangeRate,
    formatPercent,
  };
}
