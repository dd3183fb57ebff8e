import type { LanguageCode } from "../settings/language";
import { normalizeSearchText } from "../text/normalize-search-text";
import { getCurrencyName, getRegionNames } from "./currency-names";
import { CURRENCY_CODES, getCurrencyRegions, getCurrencySymbol } from "./currency-table";

/** Every field except `currencyCode` is normalized. */
type SearchRecord = { currencyCode: string; code: string; symbol: string; names: string[] };

/** Best match first. */
const MATCHERS: ((record: SearchRecord, query: string) => boolean)[] = [
  ({ code }, query) => code === query,
  ({ names }, query) => names.includes(query),
  ({ code }, query) => code.startsWith(query),
  ({ names }, query) => names.some((name) => name.startsWith(query)),
  ({ symbol }, query) => symbol === query,
  ({ names }, query) => names.some((name) => name.includes(` ${query}`)),
  ({ names }, query) => query.split(" ").every((word) => names.some((name) => name.includes(word))),
];

// Normalizing and collating every name is too slow to repeat on each keystroke.
const searchIndexCache = new Map<LanguageCode, SearchRecord[]>();

function createSearchRecord(currencyCode: string, languageCode: LanguageCode): SearchRecord {
  const regionCodes = getCurrencyRegions(currencyCode);
  const names = [...new Set<LanguageCode>([languageCode, "en"])].flatMap((language) => [
    getCurrencyName(currencyCode, language),
    ...regionCodes.flatMap((regionCode) => getRegionNames(regionCode, language)),
  ]);
  return {
    currencyCode,
    code: normalizeSearchText(currencyCode),
    symbol: normalizeSearchText(getCurrencySymbol(currencyCode)),
    names: names.map(normalizeSearchText),
  };
}

function createSearchIndex(languageCode: LanguageCode): SearchRecord[] {
  const collator = new Intl.Collator(languageCode);
  return [...CURRENCY_CODES]
    .sort((first, second) =>
      collator.compare(getCurrencyName(first, languageCode), getCurrencyName(second, languageCode)),
    )
    .map((currencyCode) => createSearchRecord(currencyCode, languageCode));
}

/**
 * Currency codes that match by code, symbol, name or country, in `languageCode` or English.
 * Best match first, then by name; an empty `query` matches every currency.
 */
export function searchCurrencies(query: string, languageCode: LanguageCode): string[] {
  const searchIndex = searchIndexCache.get(languageCode) ?? createSearchIndex(languageCode);
  searchIndexCache.set(languageCode, searchIndex);

  const normalizedQuery = normalizeSearchText(query);
  const matches = MATCHERS.flatMap((isMatch) =>
    searchIndex.filter((record) => isMatch(record, normalizedQuery)),
  );
  return [...new Set(matches.map((record) => record.currencyCode))];
}
