import currencies from "./currencies.generated.json";
import minorUnits from "./minor-units.generated.json";
import regionCurrencies from "./region-currencies.generated.json";

const DEFAULT_MINOR_UNIT_COUNT = 2;
const MAX_DISPLAY_SYMBOL_LENGTH = 3;

type SeparatorStyle = { groupMark: string; decimalMark: string };

type CurrencyRecord = { symbols: string[]; separatorStyles: string[] };

const CURRENCIES = new Map<string, CurrencyRecord>(Object.entries(currencies));
const MINOR_UNIT_COUNTS = new Map<string, number>(Object.entries(minorUnits));
const REGION_CURRENCIES = new Map<string, string[]>(Object.entries(regionCurrencies));

/** ISO 4217 codes of current legal tender, in alphabetical order. */
export const CURRENCY_CODES: readonly string[] = [...CURRENCIES.keys()];

export function isCurrentCurrency(currencyCode: string): boolean {
  return CURRENCIES.has(currencyCode);
}

/** Accepts retired and unknown codes, because a stored entry must always render. */
export function getMinorUnitCount(currencyCode: string): number {
  return MINOR_UNIT_COUNTS.get(currencyCode) ?? DEFAULT_MINOR_UNIT_COUNT;
}

/** Local symbols first, then the international one: "$", "A$". */
export function getCurrencySymbols(currencyCode: string): readonly string[] {
  return CURRENCIES.get(currencyCode)?.symbols ?? [];
}

/** The local symbol, or `currencyCode` when there is none of at most three characters. */
export function getCurrencySymbol(currencyCode: string): string {
  const symbols = getCurrencySymbols(currencyCode);
  return symbols.find((symbol) => symbol.length <= MAX_DISPLAY_SYMBOL_LENGTH) ?? currencyCode;
}

export function getSeparatorStyles(currencyCode: string): SeparatorStyle[] {
  const styles = CURRENCIES.get(currencyCode)?.separatorStyles ?? [];
  return styles.map((style) => ({ groupMark: style.charAt(0), decimalMark: style.charAt(1) }));
}

/** The primary legal tender of an ISO 3166 region. */
export function getRegionCurrency(regionCode: string): string | null {
  return REGION_CURRENCIES.get(regionCode.toUpperCase())?.[0] ?? null;
}

/** Codes of the regions where `currencyCode` is legal tender. */
export function getCurrencyRegions(currencyCode: string): string[] {
  return [...REGION_CURRENCIES]
    .filter(([, currencyCodes]) => currencyCodes.includes(currencyCode))
    .map(([regionCode]) => regionCode);
}
