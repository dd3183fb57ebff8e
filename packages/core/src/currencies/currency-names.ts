import type { LanguageCode } from "../settings/language";
import currencyNames from "./currency-names.generated.json";
import regionNames from "./region-names.generated.json";

const CURRENCY_NAMES = new Map<string, Record<LanguageCode, string>>(Object.entries(currencyNames));
const REGION_NAMES = new Map<string, Record<LanguageCode, string[]>>(Object.entries(regionNames));

/** Returns `currencyCode` for a retired or unknown currency. */
export function getCurrencyName(currencyCode: string, languageCode: LanguageCode): string {
  return CURRENCY_NAMES.get(currencyCode)?.[languageCode] ?? currencyCode;
}

/** "Thai baht · THB" */
export function getCurrencyLabel(currencyCode: string, languageCode: LanguageCode): string {
  return `${getCurrencyName(currencyCode, languageCode)} · ${currencyCode}`;
}

/** The standard name, then its alternatives: "Türkiye", "Turkey". */
export function getRegionNames(regionCode: string, languageCode: LanguageCode): readonly string[] {
  return REGION_NAMES.get(regionCode)?.[languageCode] ?? [];
}

/** Returns `regionCode` for an unknown region. */
export function getRegionName(regionCode: string, languageCode: LanguageCode): string {
  return getRegionNames(regionCode, languageCode)[0] ?? regionCode;
}
