import type { RateSet } from "../rates/rate-set";
import { type ConversionTerms, createMarketTerms } from "./conversion-terms";
import { Decimal } from "./decimal";
import { type Money, roundToMinorUnits } from "./money";

/** `sourceUnits` buy `targetUnits`. A ratio defers the division, so a half is rounded exactly. */
type ExchangeRatio = { sourceUnits: Decimal; targetUnits: Decimal };

/** An amount is null when a rate that it needs is missing. */
type ConvertedAmounts = { homeAmount: string | null; usdAmount: string | null };

const IDENTITY_RATIO: ExchangeRatio = { sourceUnits: new Decimal(1), targetUnits: new Decimal(1) };

function getMarketRatio(
  sourceCurrency: string,
  targetCurrency: string,
  marketRates: Record<string, number>,
): ExchangeRatio | null {
  if (sourceCurrency === targetCurrency) {
    return IDENTITY_RATIO;
  }
  const sourceRate = sourceCurrency === "EUR" ? 1 : marketRates[sourceCurrency];
  const targetRate = targetCurrency === "EUR" ? 1 : marketRates[targetCurrency];
  if (sourceRate === undefined || targetRate === undefined) {
    return null;
  }
  return { sourceUnits: new Decimal(sourceRate), targetUnits: new Decimal(targetRate) };
}

/** The rate from the source currency to `targetCurrency`, before any card fee. */
export function getExchangeRatio(
  terms: ConversionTerms,
  targetCurrency: string,
): ExchangeRatio | null {
  const { sourceCurrency, customRate, marketRates } = terms;
  if (customRate === null || sourceCurrency === targetCurrency) {
    return getMarketRatio(sourceCurrency, targetCurrency, marketRates);
  }
  const marketRatio = getMarketRatio(customRate.paidCurrency, targetCurrency, marketRates);
  if (marketRatio === null) {
    return null;
  }
  return {
    sourceUnits: marketRatio.sourceUnits.times(customRate.receivedAmount),
    targetUnits: marketRatio.targetUnits.times(customRate.paidAmount),
  };
}

function convertToCurrency(
  amount: Decimal,
  terms: ConversionTerms,
  targetCurrency: string,
): string | null {
  const ratio = getExchangeRatio(terms, targetCurrency);
  if (ratio === null) {
    return null;
  }
  const feePercent = terms.sourceCurrency === targetCurrency ? null : terms.cardFeePercent;
  const chargedAmount =
    feePercent === null ? amount : amount.plus(amount.times(feePercent).dividedBy(100));
  const targetAmount = chargedAmount.times(ratio.targetUnits).dividedBy(ratio.sourceUnits);
  return roundToMinorUnits(targetAmount, targetCurrency);
}

/** Converts `sourceAmount` × `quantity`, rounding once per target currency. */
export function convertAmount(
  sourceAmount: string,
  quantity: number,
  terms: ConversionTerms,
): ConvertedAmounts {
  const totalAmount = new Decimal(sourceAmount).times(quantity);
  return {
    homeAmount: convertToCurrency(totalAmount, terms, terms.homeCurrency),
    usdAmount: convertToCurrency(totalAmount, terms, "USD"),
  };
}

/** Returns null when `rateSet` lacks either currency. */
export function convertAtMarketRate(
  money: Money,
  targetCurrency: string,
  rateSet: RateSet | null,
): string | null {
  const terms = createMarketTerms(money.currencyCode, targetCurrency, rateSet);
  return convertToCurrency(new Decimal(money.amount), terms, targetCurrency);
}
