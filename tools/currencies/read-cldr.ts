import { createRequire } from "node:module";

// The path of a CLDR file depends on the locale, so the files cannot be imported statically.
const require = createRequire(import.meta.url);

type CurrencyPeriod = { _to?: string; _tender?: string };

type CurrencyData = {
  fractions: Record<string, { _digits: string }>;
  region: Record<string, Record<string, CurrencyPeriod>[]>;
};

type CurrencyLabels = {
  displayName?: string;
  "displayName-count-one"?: string;
  symbol?: string;
  "symbol-alt-narrow"?: string;
};

type NumberSymbols = {
  group: string;
  decimal: string;
  currencyGroup?: string;
  currencyDecimal?: string;
};

const currencyData: CurrencyData = require("cldr-core/supplemental/currencyData.json").supplemental
  .currencyData;
const likelySubtags: Record<string, string> = require("cldr-core/supplemental/likelySubtags.json")
  .supplemental.likelySubtags;
const availableLocales: string[] = require("cldr-core/availableLocales.json").availableLocales.full;

/** Current legal tender by region code, the primary currency first. */
export function readRegionCurrencies(): Map<string, string[]> {
  const regionCurrencies = new Map<string, string[]>();
  for (const [regionCode, history] of Object.entries(currencyData.region)) {
    const currencyCodes = history
      .flatMap((periods) => Object.entries(periods))
      .filter(([, period]) => period._to === undefined && period._tender !== "false")
      .map(([currencyCode]) => currencyCode);
    if (currencyCodes.length > 0) {
      regionCurrencies.set(regionCode, currencyCodes);
    }
  }
  return regionCurrencies;
}

/** Minor unit counts that differ from the default, by current or retired currency code. */
export function readMinorUnitCounts(): [string, number][] {
  const { fractions } = currencyData;
  return Object.entries(fractions)
    .filter(([, fraction]) => fraction._digits !== fractions.DEFAULT?._digits)
    .map(([currencyCode, fraction]) => [currencyCode, Number(fraction._digits)]);
}

export function getDefaultLocale(regionCode: string): string {
  const [language, script] = (likelySubtags[`und-${regionCode}`] ?? "en-Latn").split("-");
  const locales = [
    `${language}-${script}-${regionCode}`,
    `${language}-${regionCode}`,
    `${language}-${script}`,
    `${language}`,
    `en-${regionCode}`,
  ];
  return locales.find((locale) => availableLocales.includes(locale)) ?? "en";
}

export function readCurrencyLabels(currencyCode: string, locale: string): CurrencyLabels {
  const { numbers } = require(`cldr-numbers-full/main/${locale}/currencies.json`).main[locale];
  return numbers.currencies[currencyCode] ?? {};
}

export function readNumberSymbols(locale: string): NumberSymbols {
  const { numbers } = require(`cldr-numbers-full/main/${locale}/numbers.json`).main[locale];
  return numbers["symbols-numberSystem-latn"];
}

/** The standard name, then its alternatives: "Türkiye", "Turkey". */
export function readRegionNames(regionCode: string, locale: string): string[] {
  const { territories } = require(`cldr-localenames-full/main/${locale}/territories.json`).main[
    locale
  ].localeDisplayNames;
  const keys = [regionCode, `${regionCode}-alt-short`, `${regionCode}-alt-variant`];
  return [...new Set<string>(keys.flatMap((key) => territories[key] ?? []))];
}
