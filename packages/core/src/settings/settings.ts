import { z } from "zod";
import { getRegionCurrency } from "../currencies/currency-table";
import { customRateSchema } from "../money/conversion-terms";
import { currencyCodeSchema, positiveAmountSchema } from "../money/money";
import { LANGUAGE_CODES } from "./language";

const MAX_RECENT_CURRENCY_COUNT = 4;
const FALLBACK_CURRENCY = "USD";

export const APPEARANCES = ["system", "light", "dark"] as const;

export type Appearance = (typeof APPEARANCES)[number];

export const settingsSchema = z.object({
  homeCurrency: currencyCodeSchema,
  sourceCurrency: currencyCodeSchema,
  /** Most recent first. */
  recentCurrencies: z.array(currencyCodeSchema).max(MAX_RECENT_CURRENCY_COUNT),
  showUsd: z.boolean(),
  /** Limits are in `homeCurrency`. They share its record, so one write changes them together. */
  dailyLimit: positiveAmountSchema.nullable(),
  weeklyLimit: positiveAmountSchema.nullable(),
  monthlyLimit: positiveAmountSchema.nullable(),
  /** By source currency code. */
  customRates: z.record(currencyCodeSchema, customRateSchema),
  cardFeePercent: positiveAmountSchema.nullable(),
  language: z.enum(["system", ...LANGUAGE_CODES]),
  appearance: z.enum(APPEARANCES),
  diagnosticsOptIn: z.boolean(),
  onboarded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(regionCode: string | null): Settings {
  const regionCurrency = regionCode === null ? null : getRegionCurrency(regionCode);
  const currencyCode = regionCurrency ?? FALLBACK_CURRENCY;
  return {
    homeCurrency: currencyCode,
    sourceCurrency: currencyCode,
    recentCurrencies: [],
    showUsd: true,
    dailyLimit: null,
    weeklyLimit: null,
    monthlyLimit: null,
    customRates: {},
    cardFeePercent: null,
    language: "system",
    appearance: "system",
    diagnosticsOptIn: true,
    onboarded: false,
  };
}

export function addRecentCurrency(recentCurrencies: string[], currencyCode: string): string[] {
  return [...new Set([currencyCode, ...recentCurrencies])].slice(0, MAX_RECENT_CURRENCY_COUNT);
}
