import { z } from "zod";
import type { RateSet } from "../rates/rate-set";
import { currencyCodeSchema, positiveAmountSchema } from "./money";

/** "I paid `paidAmount` `paidCurrency` and got `receivedAmount`" of the source currency. */
export const customRateSchema = z.object({
  paidCurrency: currencyCodeSchema,
  paidAmount: positiveAmountSchema,
  receivedAmount: positiveAmountSchema,
});

export type CustomRate = z.infer<typeof customRateSchema>;

/** Everything that a conversion depends on. An entry stores it, so history is reproducible. */
export const conversionTermsSchema = z.object({
  sourceCurrency: currencyCodeSchema,
  homeCurrency: currencyCodeSchema,
  /** Null when no rate set existed. */
  rateDate: z.iso.date().nullable(),
  /** Units per 1 EUR of each currency involved that had a rate. */
  marketRates: z.record(currencyCodeSchema, z.number().positive()),
  customRate: customRateSchema.nullable(),
  cardFeePercent: positiveAmountSchema.nullable(),
});

export type ConversionTerms = z.infer<typeof conversionTermsSchema>;

/** The settings and rates that apply to a new conversion. */
export type ConversionContext = {
  homeCurrency: string;
  /** By source currency code. */
  customRates: Record<string, CustomRate>;
  cardFeePercent: string | null;
  rateSet: RateSet | null;
};

/** Returns the part of `rateSet` that a conversion under `terms` reads. */
export function selectMarketRates(
  terms: Pick<ConversionTerms, "sourceCurrency" | "homeCurrency" | "customRate">,
  rateSet: Pick<RateSet, "date" | "rates"> | null,
): Pick<ConversionTerms, "rateDate" | "marketRates"> {
  const currencyCodes = [terms.sourceCurrency, terms.homeCurrency, "USD"];
  if (terms.customRate !== null) {
    currencyCodes.push(terms.customRate.paidCurrency);
  }
  const marketRates: Record<string, number> = {};
  for (const currencyCode of currencyCodes) {
    const rate = rateSet?.rates[currencyCode];
    if (rate !== undefined) {
      marketRates[currencyCode] = rate;
    }
  }
  return { rateDate: rateSet?.date ?? null, marketRates };
}

export function createConversionTerms(
  sourceCurrency: string,
  context: ConversionContext,
): ConversionTerms {
  const { homeCurrency } = context;
  const isForeignCurrency = sourceCurrency !== homeCurrency;
  const customRate = isForeignCurrency ? (context.customRates[sourceCurrency] ?? null) : null;
  // A custom rate is the price of exchanged cash, so no card fee is paid on top of it.
  const cardFeePercent = isForeignCurrency && customRate === null ? context.cardFeePercent : null;
  const terms = { sourceCurrency, homeCurrency, customRate, cardFeePercent };
  return { ...terms, ...selectMarketRates(terms, context.rateSet) };
}

/** Terms at the market rate, with no custom rate and no card fee. */
export function createMarketTerms(
  sourceCurrency: string,
  homeCurrency: string,
  rateSet: RateSet | null,
): ConversionTerms {
  return createConversionTerms(sourceCurrency, {
    homeCurrency,
    customRates: {},
    cardFeePercent: null,
    rateSet,
  });
}
