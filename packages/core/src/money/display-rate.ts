import type { RateSet } from "../rates/rate-set";
import { type ConversionTerms, createMarketTerms } from "./conversion-terms";
import { getExchangeRatio } from "./convert-amount";

const DISPLAY_RATE_DECIMAL_PLACES = 6;

/** 1 `baseCurrency` = `rate` `quoteCurrency`. */
export type DisplayRate = { baseCurrency: string; quoteCurrency: string; rate: string };

/** The source-to-home rate in the direction that is at least 1; null when there is none to show. */
export function getDisplayRate(terms: ConversionTerms): DisplayRate | null {
  const { sourceCurrency, homeCurrency } = terms;
  const ratio = getExchangeRatio(terms, homeCurrency);
  if (ratio === null || sourceCurrency === homeCurrency) {
    return null;
  }
  const source = { currencyCode: sourceCurrency, units: ratio.sourceUnits };
  const home = { currencyCode: homeCurrency, units: ratio.targetUnits };
  const [base, quote] = source.units.greaterThanOrEqualTo(home.units)
    ? [home, source]
    : [source, home];
  const rate = quote.units.dividedBy(base.units).toDecimalPlaces(DISPLAY_RATE_DECIMAL_PLACES);
  return {
    baseCurrency: base.currencyCode,
    quoteCurrency: quote.currencyCode,
    rate: rate.toFixed(),
  };
}

export function getMarketDisplayRate(
  sourceCurrency: string,
  homeCurrency: string,
  rateSet: RateSet | null,
): DisplayRate | null {
  return getDisplayRate(createMarketTerms(sourceCurrency, homeCurrency, rateSet));
}
